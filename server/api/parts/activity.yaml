paths:
  /transactions:
    get:
      operationId: listTransactions
      tags: [transactions]
      summary: List the account's transactions, newest first
      parameters:
        - name: query
          in: query
          description: Matches the counterparty, the note or the amount, ignoring case and accents. `%` and `_` are literal.
          schema: { type: string, maxLength: 100 }
        - name: direction
          in: query
          schema: { $ref: '#/components/schemas/TransactionDirection' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
        - name: month
          in: query
          schema: { $ref: '#/components/schemas/Month' }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, maxLength: 64 }
        - name: limit
          in: query
          description: The page size, 30 when omitted.
          schema: { type: integer, minimum: 1, maximum: 100 }
      responses:
        '200':
          description: One page of transactions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/merchant-summary:
    get:
      operationId: getMerchantSummary
      tags: [transactions]
      summary: Get the total spent at a transaction's merchant in the transaction's month
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The total, net of refunds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantSummary' }
        default: { $ref: '#/components/responses/Error' }
  /budget:
    get:
      operationId: getBudget
      tags: [budget]
      summary: Get a month's spending against its budgets and against the previous month
      parameters:
        - name: month
          in: query
          description: The current month when omitted.
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: The month's spending and budgets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Budget' }
        default: { $ref: '#/components/responses/Error' }
  /budget/limits/{scope}:
    parameters:
      - name: scope
        in: path
        required: true
        schema: { $ref: '#/components/schemas/BudgetScope' }
    put:
      operationId: setBudgetLimit
      tags: [budget]
      summary: Set a monthly budget from the current month on
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BudgetLimitRequest' }
      responses:
        '204':
          description: The budget is set. Earlier months keep theirs.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeBudgetLimit
      tags: [budget]
      summary: Remove a monthly budget from the current month on
      responses:
        '204':
          description: The budget is removed. Earlier months keep theirs.
        default: { $ref: '#/components/responses/Error' }
  /statements:
    get:
      operationId: listStatements
      tags: [statements]
      summary: List the months that have a statement, newest first
      responses:
        '200':
          description: Every month since the account was opened.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementList' }
        default: { $ref: '#/components/responses/Error' }
  /statements/{month}:
    get:
      operationId: getStatement
      tags: [statements]
      summary: Download a month's statement
      parameters:
        - name: month
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: format
          in: query
          description: PDF when omitted.
          schema: { $ref: '#/components/schemas/StatementFormat' }
      responses:
        '200':
          description: The statement. The PDF is in the member's language.
          content:
            application/pdf:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /account-details:
    get:
      operationId: getAccountDetailsDocument
      tags: [statements]
      summary: Download a PDF that confirms the holder and the account number
      responses:
        '200':
          description: The document, in the member's language.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Register the push token of this session's device
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204':
          description: The token replaces the session's previous one, and no other session keeps it.
        default: { $ref: '#/components/responses/Error' }
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notifications]
      summary: Get which optional push notifications the member receives
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateNotificationPreferences
      tags: [notifications]
      summary: Turn optional push notifications on or off
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferencesChange' }
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - invalid_cursor
        - unknown_month
        - invalid_budget_amount
    TransactionDirection:
      type: string
      enum: [in, out]
    TransactionPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        nextCursor: { type: string, description: Omitted on the last page. }
    MerchantSummary:
      type: object
      required: [month, totalMinor, paymentCount]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        totalMinor: { type: integer, format: int64 }
        paymentCount: { type: integer }
    BudgetScope:
      type: string
      description: All spending, or one spending category.
      enum: [overall, groceries, eating_out, transport, shopping, bills, health, leisure, travel, cash, transfers, fees, other]
    BudgetLimitRequest:
      type: object
      additionalProperties: false
      required: [amountMinor]
      properties:
        amountMinor: { type: integer, format: int64, example: 50000, description: From 100 to 100000000. }
    BudgetProgress:
      type: object
      required: [limitMinor, remainingMinor, status]
      properties:
        limitMinor: { type: integer, format: int64 }
        remainingMinor: { type: integer, format: int64, description: Negative when spending exceeds the budget. }
        dailyAllowanceMinor: { type: integer, format: int64, description: 'What is left per remaining day, rounded down. Only in the current month.' }
        status: { type: string, enum: [within_limit, near_limit, limit_reached], description: '`near_limit` starts at 80% and `limit_reached` at 100%.' }
    BudgetCategory:
      type: object
      required: [category, spentMinor]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        spentMinor: { type: integer, format: int64 }
        progress: { $ref: '#/components/schemas/BudgetProgress' }
    Budget:
      type: object
      required: [month, currency, dayCount, spentMinor, cumulativeMinor, previousCumulativeMinor, categories]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        previousMonth: { $ref: '#/components/schemas/Month' }
        nextMonth: { $ref: '#/components/schemas/Month' }
        currency: { $ref: '#/components/schemas/Currency' }
        dayCount: { type: integer, description: The number of days in the month. }
        remainingDayCount: { type: integer, description: 'The days left, today included. Only in the current month.' }
        spentMinor: { type: integer, format: int64 }
        progress: { $ref: '#/components/schemas/BudgetProgress' }
        cumulativeMinor:
          type: array
          description: The running total at the end of each day, up to today.
          items: { type: integer, format: int64 }
        previousCumulativeMinor:
          type: array
          description: The same for the previous month. Empty in the account's first month.
          items: { type: integer, format: int64 }
        categories:
          type: array
          description: The categories with spending or a budget, largest total first.
          items: { $ref: '#/components/schemas/BudgetCategory' }
    StatementFormat:
      type: string
      enum: [pdf, csv]
    StatementSummary:
      type: object
      required: [month, closingBalanceMinor, isFinal]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        closingBalanceMinor: { type: integer, format: int64 }
        isFinal: { type: boolean, description: False for the current month. }
    StatementList:
      type: object
      required: [currency, items]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        items:
          type: array
          items: { $ref: '#/components/schemas/StatementSummary' }
    PushTokenRequest:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[A-Za-z0-9_:.-]+$', maxLength: 1024, example: 0f744707bebcf74f }
    PushTopic:
      type: string
      description: The `topic` in a push's data. Its `targetId` is a challenge ID for `three_d_secure`, and a transaction ID for a topic that reports one.
      enum: [three_d_secure, card_payment, cash_withdrawal, card_refund, card_shipped, money_received, identity_decision, budget_alert]
    NotificationPreferences:
      type: object
      required: [cardPayments, moneyReceived, budgetAlerts]
      properties:
        cardPayments: { type: boolean }
        moneyReceived: { type: boolean }
        budgetAlerts: { type: boolean }
    NotificationPreferencesChange:
      type: object
      additionalProperties: false
      properties:
        cardPayments: { type: boolean }
        moneyReceived: { type: boolean }
        budgetAlerts: { type: boolean }
    LiveEvent:
      type: object
      description: A message from the WebSocket at `GET /events`. docs/notifications.md describes the protocol.
      required: [type]
      properties:
        type:
          type: string
          enum: [ready, account_changed, transfer_changed, challenge_changed, cards_changed, user_changed]
        id: { type: string, format: uuid, description: The transfer or challenge that changed. }
