openapi: 3.0.3
info:
  title: Florin API
  version: 1.0.0
  description: The API of the Florin app and the webhooks that the banking partner calls. Amounts are integers in minor units.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report whether PostgreSQL and Redis are reachable
      security: []
      responses:
        '200':
          description: The server is ready for traffic.
        default: { $ref: '#/components/responses/Error' }
  /livez:
    get:
      operationId: getLiveness
      tags: [operations]
      summary: Report that the process serves requests
      security: []
      responses:
        '200':
          description: The process is running.
        default: { $ref: '#/components/responses/Error' }
  /home:
    get:
      operationId: getHome
      tags: [account]
      summary: Get everything that the Home screen shows
      responses:
        '200':
          description: The account, this month's usage and spending, and the latest transactions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Error' }
  /service-info:
    get:
      operationId: getServiceInfo
      tags: [account]
      summary: Get the operator's legal name, support contact and terms address
      security: []
      responses:
        '200':
          description: The operator's details.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServiceInfo' }
        default: { $ref: '#/components/responses/Error' }
  /limits:
    get:
      operationId: getLimits
      tags: [account]
      summary: Get the member's fees and this month's remaining limits
      responses:
        '200':
          description: Fees and limits in the account currency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Limits' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}:
    get:
      operationId: getTransaction
      tags: [transactions]
      summary: Get one transaction
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/category:
    patch:
      operationId: updateTransactionCategory
      tags: [transactions]
      summary: Change the category of a transaction
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryChange' }
      responses:
        '200':
          description: The updated transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: '#/components/responses/Error' }
  /top-ups:
    post:
      operationId: createTopUp
      tags: [top-ups]
      summary: Charge a debit card and credit the account once the partner confirms the charge
      description: A declined charge is a `failed` top-up, not an error. The same key and amount return the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TopUpRequest' }
      responses:
        '200':
          description: The top-up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopUp' }
        default: { $ref: '#/components/responses/Error' }
  /top-ups/{idempotencyKey}:
    get:
      operationId: getTopUp
      tags: [top-ups]
      summary: Get a top-up by the key that it was requested with
      parameters:
        - name: idempotencyKey
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The top-up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopUp' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/charges:
    post:
      operationId: receiveChargeResult
      tags: [webhooks]
      summary: Report the final result of a debit-card charge
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChargeResultEvent' }
      responses:
        '204':
          description: The result is recorded. A repeated delivery changes nothing.
        default: { $ref: '#/components/responses/Error' }
  /webhooks/bank-credits:
    post:
      operationId: receiveBankCredit
      tags: [webhooks]
      summary: Report an incoming bank transfer
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BankCreditEvent' }
      responses:
        '200':
          description: Whether the money was credited. A repeated delivery returns the first outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankCreditResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
    confirmation:
      type: apiKey
      in: header
      name: X-Confirmation
      description: '`<code|biometric>:<nonce>:<base64 signature>` over `<METHOD>\n<path and query>\n<nonce>\n<hex SHA-256 of the body>`.'
    partnerSignature:
      type: apiKey
      in: header
      name: X-Partner-Signature
      description: '`<Unix seconds>:<hex HMAC-SHA256>` over `<Unix seconds>\n<path>\n<body>`. The timestamp must be within 5 minutes.'
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical detail for developers. The app shows its own text for the code. }
        field: { type: string, description: The request field that caused the error. }
        retryAt: { type: string, format: date-time, description: When the request is allowed again. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - confirmation_required
        - invalid_signature
        - not_found
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - idempotency_conflict
        - insufficient_funds
        - account_frozen
        - account_closed
        - amount_below_minimum
        - amount_above_maximum
        - monthly_limit_exceeded
        - invalid_card_number
        - debit_card_expired
    Currency:
      type: string
      enum: [EUR, GBP]
    Month:
      type: string
      description: A UTC month.
      pattern: '^\d{4}-(0[1-9]|1[0-2])$'
      maxLength: 7
      example: 2027-01
    Category:
      type: string
      enum: [groceries, eating_out, transport, shopping, bills, health, leisure, travel, cash, transfers, fees, income, other]
    PlanName:
      type: string
      enum: [free, premium]
    Account:
      type: object
      required: [id, userId, holderName, currency, balanceMinor, owedMinor, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        holderName: { type: string }
        iban: { type: string }
        bic: { type: string }
        sortCode: { type: string }
        accountNumber: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        balanceMinor: { type: integer, format: int64, description: What the member can spend. }
        owedMinor: { type: integer, format: int64, description: The part of a card clearing that the balance did not cover. }
        status: { type: string, enum: [active, frozen, closing, closed] }
        createdAt: { type: string, format: date-time }
    Transaction:
      type: object
      required: [id, accountId, kind, amountMinor, feeMinor, currency, counterparty, category, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        kind: { type: string, enum: [card, atm, topup, p2p_in, p2p_out, bank_out, bank_in, phone, world, fee, plan] }
        amountMinor: { type: integer, format: int64, description: Signed and without the fee. The balance changes by `amountMinor - feeMinor`. }
        feeMinor: { type: integer, format: int64 }
        currency: { $ref: '#/components/schemas/Currency' }
        counterparty: { type: string }
        note: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { type: string, enum: [pending, completed, failed, reversed] }
        failureReason: { type: string }
        transferId: { type: string, format: uuid }
        cardId: { type: string, format: uuid }
        refundedTransactionId: { type: string, format: uuid, description: The purchase that this refund belongs to. }
        originalAmountMinor: { type: integer, format: int64, description: The unsigned amount in `originalCurrency`. }
        originalCurrency: { type: string }
        originalExponent: { type: integer, description: The ISO 4217 exponent of `originalCurrency`. }
        createdAt: { type: string, format: date-time }
    CategoryChange:
      type: object
      additionalProperties: false
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        alwaysForMerchant: { type: boolean, description: Also use the category for later card payments to this merchant. }
    CategoryTotal:
      type: object
      required: [category, amountMinor]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        amountMinor: { type: integer, format: int64 }
    Spending:
      type: object
      required: [month, totalMinor, categories]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        totalMinor: { type: integer, format: int64 }
        categories:
          type: array
          description: Largest first. A total is negative when refunds exceed the month's purchases.
          items: { $ref: '#/components/schemas/CategoryTotal' }
    Usage:
      type: object
      required: [plan, freeTransfersUsed, freeTransfersLimit, freeAtmWithdrawalsUsed, freeAtmWithdrawalsLimit]
      properties:
        plan: { $ref: '#/components/schemas/PlanName' }
        freeTransfersUsed: { type: integer }
        freeTransfersLimit: { type: integer }
        freeAtmWithdrawalsUsed: { type: integer }
        freeAtmWithdrawalsLimit: { type: integer }
    Home:
      type: object
      required: [account, usage, spending, recentTransactions, serverTime]
      properties:
        account: { $ref: '#/components/schemas/Account' }
        usage: { $ref: '#/components/schemas/Usage' }
        spending: { $ref: '#/components/schemas/Spending' }
        recentTransactions:
          type: array
          items: { $ref: '#/components/schemas/Transaction' }
        serverTime: { type: string, format: date-time }
    ServiceInfo:
      type: object
      required: [legalName, supportEmail, termsUrl]
      properties:
        legalName: { type: string }
        supportEmail: { type: string }
        termsUrl: { type: string }
    AmountLimit:
      type: object
      required: [minimumMinor, maximumMinor, monthlyMinor, remainingMinor]
      properties:
        minimumMinor: { type: integer, format: int64 }
        maximumMinor: { type: integer, format: int64 }
        monthlyMinor: { type: integer, format: int64 }
        remainingMinor: { type: integer, format: int64 }
    Fees:
      type: object
      required: [memberTransferMinor, atmWithdrawalMinor, physicalCardMinor, worldMinimumMinor, worldBasisPoints]
      properties:
        memberTransferMinor: { type: integer, format: int64 }
        atmWithdrawalMinor: { type: integer, format: int64 }
        physicalCardMinor: { type: integer, format: int64 }
        worldMinimumMinor: { type: integer, format: int64 }
        worldBasisPoints: { type: integer, format: int64 }
    Limits:
      type: object
      required: [currency, transfers, topUps, usage, fees, resetsAt]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        transfers: { $ref: '#/components/schemas/AmountLimit' }
        topUps: { $ref: '#/components/schemas/AmountLimit' }
        usage: { $ref: '#/components/schemas/Usage' }
        fees: { $ref: '#/components/schemas/Fees' }
        resetsAt: { type: string, format: date-time }
    DebitCard:
      type: object
      additionalProperties: false
      required: [number, expiry, cvv]
      properties:
        number: { type: string, pattern: '^\d{13,19}$', maxLength: 19, example: '4242424242424242' }
        expiry: { type: string, pattern: '^(0[1-9]|1[0-2])/\d{2}$', maxLength: 5, example: 12/39 }
        cvv: { type: string, pattern: '^\d{3,4}$', maxLength: 4, example: '123' }
    TopUpRequest:
      type: object
      additionalProperties: false
      required: [idempotencyKey, amountMinor, card]
      properties:
        idempotencyKey: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        card: { $ref: '#/components/schemas/DebitCard' }
    TopUp:
      type: object
      required: [id, transactionId, amountMinor, currency, cardLast4, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        transactionId: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        currency: { $ref: '#/components/schemas/Currency' }
        cardLast4: { type: string }
        status: { type: string, enum: [pending, completed, failed] }
        failureReason: { type: string, enum: [card_declined, not_charged] }
        createdAt: { type: string, format: date-time }
    ChargeResultEvent:
      type: object
      required: [chargeId, status]
      properties:
        chargeId: { type: string, format: uuid }
        status: { type: string, enum: [succeeded, declined] }
    BankCreditEvent:
      type: object
      required: [creditId, userId, amountMinor, currency, senderName]
      properties:
        creditId: { type: string, minLength: 1, maxLength: 64, description: The partner's unique ID of the credit. }
        userId: { type: string, format: uuid, description: The ID that the account number was issued for. }
        amountMinor: { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
        currency: { $ref: '#/components/schemas/Currency' }
        senderName: { type: string, minLength: 1, maxLength: 140 }
        reference: { type: string, maxLength: 140 }
    BankCreditResult:
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [credited, return_to_sender] }
