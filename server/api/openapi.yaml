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
            schema:
              { $ref: '#/components/schemas/NotificationPreferencesChange' }
      responses:
        '200':
          description: The updated preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Error' }
  /cards:
    get:
      operationId: listCards
      tags: [cards]
      summary: Get the latest virtual and physical card
      responses:
        '200':
          description: The cards, virtual first, and the terms that apply to them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardList' }
        default: { $ref: '#/components/responses/Error' }
  /cards/physical:
    post:
      operationId: orderPhysicalCard
      tags: [cards]
      summary: Order a physical card and debit its fee
      security:
        - { bearerAuth: [], confirmation: [] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhysicalCardOrder' }
      responses:
        '200':
          description: The ordered card. The same key and address return the first result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}:
    patch:
      operationId: updateCardControls
      tags: [cards]
      summary: Change the monthly limit or the payment switches
      description: Raising the limit or enabling a switch needs a confirmation.
      security:
        - { bearerAuth: [], confirmation: [] }
        - { bearerAuth: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardControlsChange' }
      responses:
        '200':
          description: The updated card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/reveal:
    post:
      operationId: revealCard
      tags: [cards]
      summary: Get the full number and CVV from the partner
      security:
        - { bearerAuth: [], confirmation: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The card data. It must not be stored or logged.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardDetails' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/freeze:
    post:
      operationId: freezeCard
      tags: [cards]
      summary: Decline new payments until the card is unfrozen
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The frozen card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/unfreeze:
    post:
      operationId: unfreezeCard
      tags: [cards]
      summary: Accept payments again
      security:
        - { bearerAuth: [], confirmation: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The active card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/replacement:
    post:
      operationId: replaceVirtualCard
      tags: [cards]
      summary: Cancel a virtual card and issue a new one with the same controls
      security:
        - { bearerAuth: [], confirmation: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The new card. A repeated call returns the same card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/activation:
    post:
      operationId: activateCard
      tags: [cards]
      summary: Activate a physical card and set its PIN
      security:
        - { bearerAuth: [], confirmation: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardActivation' }
      responses:
        '200':
          description: The active card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/pin:
    put:
      operationId: changeCardPin
      tags: [cards]
      summary: Change the PIN of an activated physical card
      security:
        - { bearerAuth: [], confirmation: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPinChange' }
      responses:
        '204':
          description: The partner has the new PIN.
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/loss:
    post:
      operationId: reportCardLost
      tags: [cards]
      summary: Block a physical card permanently
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The lost card.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Card' }
        default: { $ref: '#/components/responses/Error' }
  /transactions/{id}/card-payment:
    get:
      operationId: getCardPayment
      tags: [cards]
      summary: Get the card, hold and decline details of a card or ATM transaction
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The details.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPayment' }
        default: { $ref: '#/components/responses/Error' }
  /3ds:
    get:
      operationId: listPendingChallenges
      tags: [3-D Secure]
      summary: List the challenges that wait for a decision
      responses:
        '200':
          description: At most 20 challenges, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChallengeList' }
        default: { $ref: '#/components/responses/Error' }
  /3ds/{id}:
    get:
      operationId: getChallenge
      tags: [3-D Secure]
      summary: Get one challenge
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /3ds/{id}/decision:
    post:
      operationId: decideChallenge
      tags: [3-D Secure]
      summary: Approve or decline a challenge
      description: Approving needs a confirmation.
      security:
        - { bearerAuth: [], confirmation: [] }
        - { bearerAuth: [] }
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeDecision' }
      responses:
        '200':
          description: The challenge with its final result, which is the earlier one if it already had a result or has expired.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-authorizations:
    post:
      operationId: receiveCardAuthorization
      tags: [webhooks]
      summary: Ask whether a card payment may proceed, and hold its amount
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPaymentEvent' }
      responses:
        '200':
          description: The decision. A repeated delivery returns the recorded decision.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPaymentDecision' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-challenges:
    post:
      operationId: receiveCardChallenge
      tags: [webhooks]
      summary: Ask the member to approve an online payment with 3-D Secure
      description: The member's approval also authorizes the payment. The result is reported with the partner API's `reportChallengeResult`.
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPaymentEvent' }
      responses:
        '200':
          description: A challenge, or an immediate decline. A repeated delivery returns the current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardPaymentDecision' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-clearings:
    post:
      operationId: receiveCardClearing
      tags: [webhooks]
      summary: Report the final amount of a card payment
      description: A payment clears once, with or without a hold. A further partial clearing uses a new `paymentId`.
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPaymentEvent' }
      responses:
        '204':
          description: The payment is settled. A repeated delivery changes nothing.
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-reversals:
    post:
      operationId: receiveCardReversal
      tags: [webhooks]
      summary: Report that the merchant cancelled a card payment
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPaymentEvent' }
      responses:
        '204':
          description: The hold is released. A cleared payment does not change.
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-refunds:
    post:
      operationId: receiveCardRefund
      tags: [webhooks]
      summary: Report a refund of a card payment
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardRefundEvent' }
      responses:
        '204':
          description: The refund is credited. A repeated delivery changes nothing.
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-shipments:
    post:
      operationId: receiveCardShipment
      tags: [webhooks]
      summary: Report the delivery progress of a physical card
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardShipmentEvent' }
      responses:
        '204':
          description: The progress is recorded. An earlier step that arrives late does not move the status back.
        default: { $ref: '#/components/responses/Error' }
  /signup:
    post:
      operationId: signUp
      tags: [auth]
      summary: Start a sign-up and send the SMS code
      description: The user is created when the last code is verified. The reply is the same whether or not the contacts belong to an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /signin:
    post:
      operationId: signIn
      tags: [auth]
      summary: Check the password and send the SMS code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /otp/verify:
    post:
      operationId: verifyOtp
      tags: [auth]
      summary: Check the code of the current step
      description: A correct code sends the code of the next step, or completes the purpose of the verification.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerifyRequest' }
      responses:
        '200':
          description: The next step, or the outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationResult' }
        default: { $ref: '#/components/responses/Error' }
  /otp/resend:
    post:
      operationId: resendOtp
      tags: [auth]
      summary: Replace the code of the current step and send it
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpResendRequest' }
      responses:
        '200':
          description: The current step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /otp/destination:
    put:
      operationId: changeOtpDestination
      tags: [auth]
      summary: Correct the phone number or e-mail address that a sign-up is verifying
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpDestinationRequest' }
      responses:
        '200':
          description: The current step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /tokens/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Exchange a refresh token for a new pair
      description: The previous refresh token works once more, in case its reply was lost. Any other reuse revokes the session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /signout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the session of an access token
      description: The token may have expired, so that the app can report a sign-out that happened offline.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignOutRequest' }
      responses:
        '204':
          description: The token identifies no session any more. An invalid token gets the same reply.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys:
    post:
      operationId: registerConfirmationKeys
      tags: [confirmation-keys]
      summary: Register the session's first confirmation keys
      description: Repeating the request with the same code key changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/KeyRegistration' }
      responses:
        '204':
          description: The keys are registered.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/enrollment:
    post:
      operationId: startEnrollment
      tags: [confirmation-keys]
      summary: Send an SMS code that replaces an expired enrollment token
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/code:
    put:
      operationId: changeCodeKey
      tags: [confirmation-keys]
      summary: Replace the code key
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeKeyChange' }
      responses:
        '204':
          description: The key is replaced.
        default: { $ref: '#/components/responses/Error' }
  /confirmation-keys/biometric:
    put:
      operationId: setBiometricKey
      tags: [confirmation-keys]
      summary: Add or replace the biometric key
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BiometricKeyChange' }
      responses:
        '204':
          description: The key is registered.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeBiometricKey
      tags: [confirmation-keys]
      summary: Remove the biometric key
      security: [{ bearerAuth: [], confirmation: [] }]
      responses:
        '204':
          description: The key is removed.
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      tags: [profile]
      summary: Get the signed-in user and their onboarding state
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/language:
    put:
      operationId: changeLanguage
      tags: [profile]
      summary: Set the language of e-mail, SMS and push texts
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LanguageChange' }
      responses:
        '204':
          description: The language is stored.
        default: { $ref: '#/components/responses/Error' }
  /me/address:
    put:
      operationId: changeAddress
      tags: [profile]
      summary: Change the home address within the country of residence
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeAddress' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /me/email:
    post:
      operationId: startEmailChange
      tags: [profile]
      summary: Send a code to a new e-mail address
      description: The address changes when the code is verified.
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChange' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    post:
      operationId: startPhoneChange
      tags: [profile]
      summary: Send a code to a new mobile number
      description: The number changes when the code is verified.
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneChange' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      tags: [profile]
      summary: Change the password and revoke every other session
      security: [{ bearerAuth: [], confirmation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Error' }
  /devices:
    get:
      operationId: listDevices
      tags: [profile]
      summary: List the signed-in devices
      responses:
        '200':
          description: The devices, latest activity first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Error' }
  /devices/{id}:
    delete:
      operationId: signOutDevice
      tags: [profile]
      summary: Revoke the session of a device
      security: [{ bearerAuth: [], confirmation: [] }]
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /recovery/password:
    post:
      operationId: startPasswordReset
      tags: [recovery]
      summary: Send the e-mail code of a password reset
      description: The reply is the same whether or not the address belongs to an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '200':
          description: The first step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: resetPassword
      tags: [recovery]
      summary: Set a new password, revoke every session and open a new one
      description: Sensitive actions are refused for the next 24 hours.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionGrant' }
        default: { $ref: '#/components/responses/Error' }
  /recovery/lost-phone:
    post:
      operationId: reportLostPhone
      tags: [recovery]
      summary: Check the password and send the e-mail code of a lost-phone report
      description: Verifying the code freezes the cards and revokes every session. It grants no access.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LostPhoneRequest' }
      responses:
        '200':
          description: The only step of the verification.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Verification' }
        default: { $ref: '#/components/responses/Error' }
  /kyc:
    post:
      operationId: submitIdentityCheck
      tags: [onboarding]
      summary: Submit personal details, a photo of an identity document and a selfie
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/IdentityCheckForm' }
      responses:
        '200':
          description: The user, with `kycStatus` pending.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Error' }
  /plan:
    get:
      operationId: getPlan
      tags: [plans]
      summary: Get the member's subscription, the Premium prices and what each plan includes
      responses:
        '200':
          description: The subscription and the offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanOverview' }
        default: { $ref: '#/components/responses/Error' }
  /plan/receipts:
    post:
      operationId: submitReceipt
      tags: [plans]
      summary: Verify a store receipt and update the subscription from it
      description: Serves a purchase, a cancellation and a restore alike. Submitting a receipt again adds no time.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptSubmission' }
      responses:
        '200':
          description: The updated subscription and the offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlanOverview' }
        default: { $ref: '#/components/responses/Error' }
  /referrals:
    get:
      operationId: getReferrals
      tags: [referrals]
      summary: Get the user's referral code and the people who signed up with it
      responses:
        '200':
          description: The code, the 200 newest referrals and the total reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReferralOverview' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: attachReferralCode
      tags: [referrals]
      summary: Attach an inviter's code after sign-up, until identity approval
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferralCodeAttachment' }
      responses:
        '204':
          description: The code is attached. Attaching the same code again changes nothing.
        default: { $ref: '#/components/responses/Error' }
  /data-export:
    get:
      operationId: exportUserData
      tags: [offboarding]
      summary: Export the personal data that is stored about the user
      security:
        - { bearerAuth: [], confirmation: [] }
      responses:
        '200':
          description: The data, by section.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Error' }
  /closure:
    get:
      operationId: getClosure
      tags: [offboarding]
      summary: Get the progress of closing the account, and what blocks a deletion
      responses:
        '200':
          description: The state of the closure.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Closure' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: closeAccount
      tags: [offboarding]
      summary: Close the account and pay out the remainder
      description: Call it again with another beneficiary after a failed payout.
      security:
        - { bearerAuth: [], confirmation: [] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClosureRequest' }
      responses:
        '200':
          description: The state of the closure.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Closure' }
        default: { $ref: '#/components/responses/Error' }
  /deletion:
    post:
      operationId: requestDeletion
      tags: [offboarding]
      summary: Close the empty account and schedule the erasure of the user's data
      description: A member must confirm. A prospect has no security code yet and needs only the access token.
      security:
        - { bearerAuth: [], confirmation: [] }
        - { bearerAuth: [] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionRequest' }
      responses:
        '200':
          description: The recorded request. A repeated request returns the first result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deletion' }
        default: { $ref: '#/components/responses/Error' }
  /members/search:
    post:
      operationId: findMember
      tags: [transfers]
      summary: Find a member by exact phone number or e-mail address
      description: A POST keeps the contact out of URLs and logs. A national number is read in the caller's country of residence.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberSearch' }
      responses:
        '200':
          description: The member, as a payee.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payee' }
        default: { $ref: '#/components/responses/Error' }
  /payees/recent:
    get:
      operationId: listRecentPayees
      tags: [transfers]
      summary: List the payees of the latest transfers, newest first
      responses:
        '200':
          description: At most 12 distinct payees.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayeeList' }
        default: { $ref: '#/components/responses/Error' }
  /beneficiaries:
    get:
      operationId: listBeneficiaries
      tags: [transfers]
      summary: List the saved bank accounts by name
      responses:
        '200':
          description: At most 200 beneficiaries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BeneficiaryList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBeneficiary
      tags: [transfers]
      summary: Save a bank account
      description: Saving the same bank account again updates its name.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BeneficiaryRequest' }
      responses:
        '200':
          description: The normalized beneficiary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Beneficiary' }
        default: { $ref: '#/components/responses/Error' }
  /beneficiaries/{id}:
    delete:
      operationId: deleteBeneficiary
      tags: [transfers]
      summary: Delete a saved bank account
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204':
          description: The beneficiary is deleted. Transfers to it keep their copy of its details.
        default: { $ref: '#/components/responses/Error' }
  /beneficiaries/{id}/name-check:
    post:
      operationId: checkBeneficiaryName
      tags: [transfers]
      summary: Compare the saved name with the name of the account holder
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NameCheck' }
        default: { $ref: '#/components/responses/Error' }
  /phone-offers/search:
    post:
      operationId: listPhoneOffers
      tags: [transfers]
      summary: List the top-up offers of a mobile number's operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneOfferSearch' }
      responses:
        '200':
          description: The operator and its offers, priced in the account currency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhoneOfferList' }
        default: { $ref: '#/components/responses/Error' }
  /fx/destination:
    get:
      operationId: getDestination
      tags: [transfers]
      summary: Get the bank fields and the currencies of a World destination
      parameters:
        - name: country
          in: query
          required: true
          schema: { $ref: '#/components/schemas/DestinationCountry' }
      responses:
        '200':
          description: The destination.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Destination' }
        default: { $ref: '#/components/responses/Error' }
  /fx/quote:
    get:
      operationId: createQuote
      tags: [transfers]
      summary: Price a World transfer and hold the price for 60 seconds
      parameters:
        - name: amountMinor
          in: query
          required: true
          schema: { type: integer, format: int64, example: 10000 }
        - name: receiveCurrency
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CurrencyCode' }
        - name: country
          in: query
          required: true
          schema: { $ref: '#/components/schemas/DestinationCountry' }
      responses:
        '200':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /transfers/drafts:
    post:
      operationId: createTransferDraft
      tags: [transfers]
      summary: Fix the payee, amount and fee of a transfer for review
      description: A draft moves no money. It expires after 120 seconds, or with its quote when it converts a currency.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferDraftRequest' }
      responses:
        '200':
          description: The draft, with `review`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transfer' }
        default: { $ref: '#/components/responses/Error' }
  /transfers:
    post:
      operationId: submitTransfer
      tags: [transfers]
      summary: Submit a draft
      description: The same request returns the same transfer and moves no more money. After a timeout, poll `GET /transfers/{id}`.
      security:
        - { bearerAuth: [], confirmation: [] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferSubmission' }
      responses:
        '200':
          description: The transfer, `completed` or `submitted`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transfer' }
        default: { $ref: '#/components/responses/Error' }
  /transfers/{id}:
    get:
      operationId: getTransfer
      tags: [transfers]
      summary: Get a transfer that the member sent or drafted
      description: An expired draft is `failed` with the reason `not_sent`, and can no longer be submitted.
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transfer' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/payouts:
    post:
      operationId: receivePayoutResult
      tags: [webhooks]
      summary: Report the result of a bank payout, World payout or phone top-up
      security:
        - partnerSignature: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutResultEvent' }
      responses:
        '204':
          description: The result is recorded. A repeated or superseded delivery changes nothing.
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
        message:
          {
            type: string,
            description: Technical detail for developers. The app shows its own text for the code.,
          }
        field:
          {
            type: string,
            description: The request field that caused the error.,
          }
        retryAt:
          {
            type: string,
            format: date-time,
            description: When the request is allowed again.,
          }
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
        - invalid_cursor
        - unknown_month
        - invalid_budget_amount
        - card_status_conflict
        - card_limit_out_of_range
        - physical_card_exists
        - card_digits_mismatch
        - card_activation_locked
        - card_pin_too_simple
        - country_not_eligible
        - invalid_email
        - invalid_phone
        - password_too_short
        - password_too_long
        - invalid_credentials
        - incorrect_password
        - otp_incorrect
        - otp_expired
        - otp_attempts_exceeded
        - otp_resend_too_soon
        - otp_limit_reached
        - verification_expired
        - email_in_use
        - phone_in_use
        - contact_unchanged
        - enrollment_expired
        - keys_already_registered
        - nonce_reused
        - temporarily_restricted
        - invalid_name
        - invalid_address
        - invalid_date_of_birth
        - under_minimum_age
        - document_country_mismatch
        - image_invalid
        - image_too_large
        - kyc_already_submitted
        - kyc_attempts_exceeded
        - billing_unavailable
        - invalid_receipt
        - receipt_expired
        - receipt_already_used
        - referral_code_invalid
        - self_referral
        - referral_already_attached
        - referral_window_closed
        - balance_not_zero
        - pending_items
        - amount_owed
        - payout_beneficiary_required
        - invalid_contact
        - member_not_found
        - self_transfer
        - recipient_unavailable
        - fee_changed
        - draft_expired
        - quote_expired
        - rates_unavailable
        - currency_not_supported
        - amount_not_above_fee
        - world_transfer_required
        - bank_transfer_required
        - unknown_country
        - invalid_payee_name
        - iban_invalid_characters
        - iban_unknown_country
        - iban_wrong_length
        - iban_wrong_checksum
        - iban_country_mismatch
        - invalid_bic
        - invalid_sort_code
        - invalid_bank_code
        - invalid_account_number
        - too_many_beneficiaries
        - note_too_long
        - note_invalid_characters
        - invalid_mobile_number
        - operator_not_supported
        - offer_unavailable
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
      enum:
        [
          groceries,
          eating_out,
          transport,
          shopping,
          bills,
          health,
          leisure,
          travel,
          cash,
          transfers,
          fees,
          income,
          other,
        ]
    PlanName:
      type: string
      enum: [free, premium]
    Account:
      type: object
      required:
        [
          id,
          userId,
          holderName,
          currency,
          balanceMinor,
          owedMinor,
          status,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        holderName: { type: string }
        iban: { type: string }
        bic: { type: string }
        sortCode: { type: string }
        accountNumber: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        balanceMinor:
          {
            type: integer,
            format: int64,
            description: What the member can spend.,
          }
        owedMinor:
          {
            type: integer,
            format: int64,
            description: The part of a card clearing that the balance did not cover.,
          }
        status: { type: string, enum: [active, frozen, closing, closed] }
        createdAt: { type: string, format: date-time }
    Transaction:
      type: object
      required:
        [
          id,
          accountId,
          kind,
          amountMinor,
          feeMinor,
          currency,
          counterparty,
          category,
          status,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        kind:
          {
            type: string,
            enum:
              [
                card,
                atm,
                topup,
                p2p_in,
                p2p_out,
                bank_out,
                bank_in,
                phone,
                world,
                fee,
                plan,
              ],
          }
        amountMinor:
          {
            type: integer,
            format: int64,
            description: Signed and without the fee. The balance changes by `amountMinor - feeMinor`.,
          }
        feeMinor: { type: integer, format: int64 }
        currency: { $ref: '#/components/schemas/Currency' }
        counterparty: { type: string }
        note: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { type: string, enum: [pending, completed, failed, reversed] }
        failureReason: { type: string }
        transferId: { type: string, format: uuid }
        cardId: { type: string, format: uuid }
        refundedTransactionId:
          {
            type: string,
            format: uuid,
            description: The purchase that this refund belongs to.,
          }
        originalAmountMinor:
          {
            type: integer,
            format: int64,
            description: The unsigned amount in `originalCurrency`.,
          }
        originalCurrency: { type: string }
        originalExponent:
          {
            type: integer,
            description: The ISO 4217 exponent of `originalCurrency`.,
          }
        createdAt: { type: string, format: date-time }
    CategoryChange:
      type: object
      additionalProperties: false
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        alwaysForMerchant:
          {
            type: boolean,
            description: Also use the category for later card payments to this merchant.,
          }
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
      required:
        [
          plan,
          freeTransfersUsed,
          freeTransfersLimit,
          freeAtmWithdrawalsUsed,
          freeAtmWithdrawalsLimit,
        ]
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
      required:
        [
          memberTransferMinor,
          atmWithdrawalMinor,
          physicalCardMinor,
          worldMinimumMinor,
          worldBasisPoints,
        ]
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
        number:
          {
            type: string,
            pattern: '^\d{13,19}$',
            maxLength: 19,
            example: '4242424242424242',
          }
        expiry:
          {
            type: string,
            pattern: '^(0[1-9]|1[0-2])/\d{2}$',
            maxLength: 5,
            example: 12/39,
          }
        cvv:
          { type: string, pattern: '^\d{3,4}$', maxLength: 4, example: '123' }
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
      required:
        [id, transactionId, amountMinor, currency, cardLast4, status, createdAt]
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
        creditId:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: The partner's unique ID of the credit.,
          }
        userId:
          {
            type: string,
            format: uuid,
            description: The ID that the account number was issued for.,
          }
        amountMinor:
          { type: integer, format: int64, minimum: 1, maximum: 100000000000 }
        currency: { $ref: '#/components/schemas/Currency' }
        senderName: { type: string, minLength: 1, maxLength: 140 }
        reference: { type: string, maxLength: 140 }
    BankCreditResult:
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [credited, return_to_sender] }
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
      enum:
        [
          overall,
          groceries,
          eating_out,
          transport,
          shopping,
          bills,
          health,
          leisure,
          travel,
          cash,
          transfers,
          fees,
          other,
        ]
    BudgetLimitRequest:
      type: object
      additionalProperties: false
      required: [amountMinor]
      properties:
        amountMinor:
          {
            type: integer,
            format: int64,
            example: 50000,
            description: From 100 to 100000000.,
          }
    BudgetProgress:
      type: object
      required: [limitMinor, remainingMinor, status]
      properties:
        limitMinor: { type: integer, format: int64 }
        remainingMinor:
          {
            type: integer,
            format: int64,
            description: Negative when spending exceeds the budget.,
          }
        dailyAllowanceMinor:
          {
            type: integer,
            format: int64,
            description: 'What is left per remaining day, rounded down. Only in the current month.',
          }
        status:
          {
            type: string,
            enum: [within_limit, near_limit, limit_reached],
            description: '`near_limit` starts at 80% and `limit_reached` at 100%.',
          }
    BudgetCategory:
      type: object
      required: [category, spentMinor]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        spentMinor: { type: integer, format: int64 }
        progress: { $ref: '#/components/schemas/BudgetProgress' }
    Budget:
      type: object
      required:
        [
          month,
          currency,
          dayCount,
          spentMinor,
          cumulativeMinor,
          previousCumulativeMinor,
          categories,
        ]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        previousMonth: { $ref: '#/components/schemas/Month' }
        nextMonth: { $ref: '#/components/schemas/Month' }
        currency: { $ref: '#/components/schemas/Currency' }
        dayCount:
          { type: integer, description: The number of days in the month. }
        remainingDayCount:
          {
            type: integer,
            description: 'The days left, today included. Only in the current month.',
          }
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
        token:
          {
            type: string,
            pattern: '^[A-Za-z0-9_:.-]+$',
            maxLength: 1024,
            example: 0f744707bebcf74f,
          }
    PushTopic:
      type: string
      description: The `topic` in a push's data. Its `targetId` is a challenge ID for `three_d_secure`, and a transaction ID for a topic that reports one.
      enum:
        [
          three_d_secure,
          card_payment,
          cash_withdrawal,
          card_refund,
          card_shipped,
          money_received,
          identity_decision,
          budget_alert,
        ]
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
          enum:
            [
              ready,
              account_changed,
              transfer_changed,
              challenge_changed,
              cards_changed,
              user_changed,
            ]
        id:
          {
            type: string,
            format: uuid,
            description: The transfer or challenge that changed.,
          }
    CardType:
      type: string
      enum: [virtual, physical]
    CardStatus:
      type: string
      description: '`inactive` is a delivered card before activation. `cancelled` is a replaced virtual card or a card of a closed account.'
      enum:
        [ordered, shipped, inactive, active, frozen, lost, expired, cancelled]
    Card:
      type: object
      required:
        [
          id,
          accountId,
          type,
          expiry,
          status,
          issuedAt,
          validUntil,
          limitMonthlyMinor,
          spentThisMonthMinor,
          onlineEnabled,
          atmEnabled,
          contactlessEnabled,
        ]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CardType' }
        last4:
          {
            type: string,
            description: 'Omitted until a physical card is activated, because activation asks for it.',
          }
        expiry: { type: string, description: MM/YY }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date }
        validUntil:
          {
            type: string,
            format: date,
            description: The last UTC day on which the card works.,
          }
        limitMonthlyMinor: { type: integer, format: int64 }
        spentThisMonthMinor:
          {
            type: integer,
            format: int64,
            description: 'Holds, purchases and ATM cash of this UTC month, without fees.',
          }
        onlineEnabled: { type: boolean }
        atmEnabled: { type: boolean }
        contactlessEnabled: { type: boolean }
        delivery: { $ref: '#/components/schemas/CardDelivery' }
    CardDelivery:
      type: object
      description: Present while a physical card is ordered, shipped or inactive.
      required: [address, expectedBy, remainingActivationAttempts]
      properties:
        address: { $ref: '#/components/schemas/HomeAddress' }
        expectedBy: { type: string, format: date }
        shippedAt: { type: string, format: date-time }
        deliveredAt: { type: string, format: date-time }
        remainingActivationAttempts: { type: integer }
    CardList:
      type: object
      required:
        [
          cards,
          holderName,
          currency,
          physicalCardFeeMinor,
          validityYears,
          minimumLimitMinor,
          maximumLimitMinor,
          limitResetsAt,
        ]
      properties:
        cards:
          type: array
          items: { $ref: '#/components/schemas/Card' }
        holderName: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        physicalCardFeeMinor: { type: integer, format: int64 }
        validityYears: { type: integer }
        minimumLimitMinor: { type: integer, format: int64 }
        maximumLimitMinor: { type: integer, format: int64 }
        limitResetsAt: { type: string, format: date-time }
    PhysicalCardOrder:
      type: object
      additionalProperties: false
      required: [idempotencyKey, address]
      properties:
        idempotencyKey: { type: string, format: uuid }
        address: { $ref: '#/components/schemas/HomeAddress' }
    CardControlsChange:
      type: object
      additionalProperties: false
      properties:
        limitMonthlyMinor: { type: integer, format: int64, example: 150000 }
        onlineEnabled: { type: boolean }
        atmEnabled: { type: boolean }
        contactlessEnabled: { type: boolean }
    CardDetails:
      type: object
      required: [number, expiry, cvv]
      properties:
        number: { type: string }
        expiry: { type: string, description: MM/YY }
        cvv: { type: string }
    CardActivation:
      type: object
      additionalProperties: false
      required: [last4, pin]
      properties:
        last4:
          { type: string, pattern: '^\d{4}$', maxLength: 4, example: '4821' }
        pin: { type: string, pattern: '^\d{4}$', maxLength: 4, example: '7294' }
    CardPinChange:
      type: object
      additionalProperties: false
      required: [pin]
      properties:
        pin: { type: string, pattern: '^\d{4}$', maxLength: 4, example: '7294' }
    CardSummary:
      type: object
      required: [id, type, status]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CardType' }
        status: { $ref: '#/components/schemas/CardStatus' }
        last4: { type: string }
    CardChannel:
      type: string
      enum: [chip, contactless, online, atm]
    CardDeclineReason:
      type: string
      description: Also the `failureReason` of a failed card or ATM transaction.
      enum:
        - account_frozen
        - account_closed
        - card_inactive
        - card_frozen
        - card_lost
        - card_expired
        - card_cancelled
        - online_disabled
        - atm_disabled
        - contactless_disabled
        - card_limit_exceeded
        - insufficient_funds
        - challenge_declined
        - challenge_expired
        - merchant_cancelled
    CardPayment:
      type: object
      required: [card, refundedMinor]
      properties:
        card: { $ref: '#/components/schemas/CardSummary' }
        channel: { $ref: '#/components/schemas/CardChannel' }
        holdReleasesAt:
          {
            type: string,
            format: date-time,
            description: Present while the amount is held.,
          }
        heldMinor:
          {
            type: integer,
            format: int64,
            description: 'The amount first held, when the payment cleared for another amount.',
          }
        declineReason: { $ref: '#/components/schemas/CardDeclineReason' }
        refundedMinor:
          {
            type: integer,
            format: int64,
            description: The sum of the refunds of this purchase.,
          }
    Challenge:
      type: object
      required:
        [
          id,
          cardId,
          card,
          merchant,
          amountMinor,
          currency,
          result,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        cardId: { type: string, format: uuid }
        card: { $ref: '#/components/schemas/CardSummary' }
        merchant: { type: string }
        amountMinor: { type: integer, format: int64 }
        currency: { $ref: '#/components/schemas/Currency' }
        originalAmountMinor: { type: integer, format: int64 }
        originalCurrency: { type: string }
        originalExponent: { type: integer }
        result: { type: string, enum: [pending, approved, declined, expired] }
        declineReason: { $ref: '#/components/schemas/CardDeclineReason' }
        transactionId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    ChallengeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Challenge' }
    ChallengeDecision:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: { type: string, enum: [approve, decline] }
    CardPaymentEvent:
      type: object
      description: Every event describes the whole payment, so the events of one payment can arrive in any order.
      required:
        [
          paymentId,
          userId,
          cardId,
          channel,
          amountMinor,
          currency,
          merchant,
          merchantCategoryCode,
        ]
      properties:
        paymentId:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: "The partner's ID of the payment, shared by all of its events.",
          }
        userId:
          {
            type: string,
            format: uuid,
            description: The ID that the card was issued for.,
          }
        cardId: { type: string, format: uuid }
        channel: { $ref: '#/components/schemas/CardChannel' }
        amountMinor:
          {
            type: integer,
            format: int64,
            minimum: 1,
            maximum: 100000000000,
            description: The amount of this event in the account currency.,
          }
        currency: { $ref: '#/components/schemas/Currency' }
        originalAmountMinor:
          {
            type: integer,
            format: int64,
            minimum: 1,
            maximum: 100000000000000,
            description: Given with `originalCurrency` for a foreign payment.,
          }
        originalCurrency:
          { type: string, pattern: '^[A-Z]{3}$', maxLength: 3, example: USD }
        merchant:
          {
            type: string,
            pattern: '\S',
            maxLength: 140,
            example: Marché Bastille,
          }
        merchantCategoryCode:
          { type: string, pattern: '^\d{4}$', maxLength: 4, example: '5411' }
    CardPaymentDecision:
      type: object
      required: [status, feeMinor]
      properties:
        status: { type: string, enum: [approved, declined, challenge] }
        feeMinor: { type: integer, format: int64 }
        declineReason: { $ref: '#/components/schemas/CardDeclineReason' }
        challengeId: { type: string, format: uuid }
    CardRefundEvent:
      type: object
      required: [refundId, payment]
      properties:
        refundId:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: The partner's unique ID of the refund.,
          }
        payment: { $ref: '#/components/schemas/CardPaymentEvent' }
    CardShipmentEvent:
      type: object
      required: [userId, cardId, status]
      properties:
        userId: { type: string, format: uuid }
        cardId: { type: string, format: uuid }
        status: { type: string, enum: [shipped, delivered] }
    Language:
      type: string
      enum: [en, fr]
    EmailInput:
      type: string
      description: Letter case and surrounding spaces are ignored.
      maxLength: 320
      example: camille@example.com
    PhoneInput:
      type: string
      description: A mobile number in international format, or in the national format of the country of residence.
      maxLength: 40
      example: '+33612345678'
    PasswordInput:
      type: string
      description: A password has at least 8 characters and at most 72 bytes.
      maxLength: 256
      example: a long passphrase
    DeviceId:
      type: string
      description: Stable per device.
      minLength: 1
      maxLength: 128
      example: 3f2a9c1e77b04d52
    DeviceName:
      type: string
      description: The model that the device list shows.
      maxLength: 80
      example: Pixel 9
    AuthToken:
      type: string
      maxLength: 1024
    CodeKey:
      type: string
      format: byte
      description: 32 bytes in base64.
      minLength: 44
      maxLength: 44
      example: AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=
    BiometricPublicKey:
      type: string
      description: An RSA public key of 2048 to 4096 bits, as base64 SPKI.
      maxLength: 1024
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [residenceCountry, email, phone, password, deviceId]
      properties:
        residenceCountry:
          { type: string, pattern: '^[A-Za-z]{2}$', maxLength: 2, example: FR }
        email: { $ref: '#/components/schemas/EmailInput' }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
        language: { $ref: '#/components/schemas/Language' }
        referralCode: { type: string, maxLength: 32 }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password, deviceId]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    Verification:
      type: object
      description: The current step of a sequence of one-time codes.
      required:
        [
          id,
          channel,
          destination,
          step,
          stepCount,
          expiresAt,
          resendAt,
          serverTime,
        ]
      properties:
        id: { type: string, format: uuid }
        channel: { type: string, enum: [sms, email] }
        destination:
          {
            type: string,
            description: Where the code went. A number that the caller did not enter is masked.,
          }
        step: { type: integer, description: Starts at 1. }
        stepCount: { type: integer }
        expiresAt: { type: string, format: date-time }
        resendAt: { type: string, format: date-time }
        serverTime: { type: string, format: date-time }
    OtpVerifyRequest:
      type: object
      additionalProperties: false
      required: [verificationId, code]
      properties:
        verificationId: { type: string, format: uuid }
        code:
          { type: string, pattern: '^\d{6}$', maxLength: 6, example: '482913' }
    OtpResendRequest:
      type: object
      additionalProperties: false
      required: [verificationId]
      properties:
        verificationId: { type: string, format: uuid }
    OtpDestinationRequest:
      type: object
      additionalProperties: false
      required: [verificationId, destination]
      properties:
        verificationId: { type: string, format: uuid }
        destination:
          {
            type: string,
            maxLength: 320,
            description: A mobile number in the SMS step and an e-mail address in the e-mail step.,
          }
    VerificationResult:
      type: object
      description: At most one property is present. A completed contact change or lost-phone report has none.
      properties:
        next: { $ref: '#/components/schemas/Verification' }
        session: { $ref: '#/components/schemas/SessionGrant' }
        enrollmentToken:
          { type: string, description: The outcome of an enrollment. }
        resetToken:
          {
            type: string,
            description: The outcome of a password reset. It works once within 15 minutes.,
          }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    SessionGrant:
      type: object
      required: [accessToken, refreshToken, enrollmentToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        enrollmentToken:
          {
            type: string,
            description: Allows the session's first key registration within 30 minutes.,
          }
        user: { $ref: '#/components/schemas/Me' }
    RefreshRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { $ref: '#/components/schemas/AuthToken' }
    SignOutRequest:
      type: object
      additionalProperties: false
      required: [accessToken]
      properties:
        accessToken: { $ref: '#/components/schemas/AuthToken' }
    KeyRegistration:
      type: object
      additionalProperties: false
      required: [enrollmentToken, codeKey]
      properties:
        enrollmentToken: { $ref: '#/components/schemas/AuthToken' }
        codeKey: { $ref: '#/components/schemas/CodeKey' }
        biometricPublicKey: { $ref: '#/components/schemas/BiometricPublicKey' }
    CodeKeyChange:
      type: object
      additionalProperties: false
      required: [codeKey]
      properties:
        codeKey: { $ref: '#/components/schemas/CodeKey' }
    BiometricKeyChange:
      type: object
      additionalProperties: false
      required: [biometricPublicKey]
      properties:
        biometricPublicKey: { $ref: '#/components/schemas/BiometricPublicKey' }
    HomeAddress:
      type: object
      additionalProperties: false
      required: [line1, city, postalCode]
      properties:
        line1: { type: string, maxLength: 100, example: 12 rue des Lilas }
        line2: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 60, example: Lyon }
        postalCode: { type: string, maxLength: 12, example: '69003' }
    KycRejectionReason:
      type: string
      enum:
        [
          document_unreadable,
          document_expired,
          document_not_accepted,
          selfie_mismatch,
          details_mismatch,
        ]
    Me:
      type: object
      required:
        [
          id,
          email,
          phone,
          residenceCountry,
          currency,
          language,
          kycStatus,
          kycAttemptsLeft,
          referralCode,
          hasCodeKey,
          hasBiometricKey,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        phone: { type: string, description: E.164. }
        residenceCountry: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        language: { $ref: '#/components/schemas/Language' }
        kycStatus: { type: string, enum: [none, pending, approved, rejected] }
        kycAttemptsLeft: { type: integer }
        kycRejectionReason: { $ref: '#/components/schemas/KycRejectionReason' }
        firstName: { type: string }
        lastName: { type: string }
        dateOfBirth: { type: string, format: date }
        address: { $ref: '#/components/schemas/HomeAddress' }
        referralCode: { type: string }
        referredBy: { type: string, format: uuid }
        hasCodeKey:
          {
            type: boolean,
            description: Whether this session has registered a code key.,
          }
        hasBiometricKey:
          {
            type: boolean,
            description: Whether this session has registered a biometric key.,
          }
        restrictedUntil:
          {
            type: string,
            format: date-time,
            description: Present while a password reset restricts sensitive actions.,
          }
        createdAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time }
    LanguageChange:
      type: object
      additionalProperties: false
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    EmailChange:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
    PhoneChange:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
    PasswordChange:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/PasswordInput' }
        newPassword: { $ref: '#/components/schemas/PasswordInput' }
    Device:
      type: object
      required: [id, isCurrent, signedInAt, lastActiveAt]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: The ID of the device's session.,
          }
        name: { type: string }
        isCurrent: { type: boolean }
        signedInAt: { type: string, format: date-time }
        lastActiveAt:
          {
            type: string,
            format: date-time,
            description: The latest token refresh.,
          }
    DeviceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Device' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        language: { $ref: '#/components/schemas/Language' }
    PasswordReset:
      type: object
      additionalProperties: false
      required: [resetToken, newPassword, deviceId]
      properties:
        resetToken: { $ref: '#/components/schemas/AuthToken' }
        newPassword: { $ref: '#/components/schemas/PasswordInput' }
        deviceId: { $ref: '#/components/schemas/DeviceId' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    LostPhoneRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/PasswordInput' }
    DocumentType:
      type: string
      enum: [passport, id_card, residence_permit]
    IdentityCheckForm:
      type: object
      additionalProperties: false
      required:
        [
          firstName,
          lastName,
          dateOfBirth,
          line1,
          city,
          postalCode,
          documentType,
          documentCountry,
          documentPhoto,
          selfie,
        ]
      properties:
        firstName: { type: string, maxLength: 60, example: Camille }
        lastName: { type: string, maxLength: 60, example: Martin }
        dateOfBirth:
          { type: string, format: date, maxLength: 10, example: '1990-05-17' }
        line1: { type: string, maxLength: 100, example: 12 rue des Lilas }
        line2: { type: string, maxLength: 100 }
        city: { type: string, maxLength: 60, example: Lyon }
        postalCode: { type: string, maxLength: 12, example: '69003' }
        documentType: { $ref: '#/components/schemas/DocumentType' }
        documentCountry: { type: string, maxLength: 2, example: FR }
        documentPhoto:
          {
            type: string,
            format: binary,
            description: JPEG or PNG of at most 10 MB and 50 megapixels.,
          }
        selfie:
          {
            type: string,
            format: binary,
            description: JPEG or PNG of at most 10 MB and 50 megapixels.,
          }
    Subscription:
      type: object
      required: [plan, willRenew, referralMonthsBanked, referralDaysBanked]
      properties:
        plan: { $ref: '#/components/schemas/PlanName' }
        period: { type: string, enum: [month, year, referral] }
        currentPeriodEnd:
          {
            type: string,
            format: date,
            description: The last UTC day of the current period.,
          }
        willRenew:
          {
            type: boolean,
            description: Whether the store charges again on `currentPeriodEnd`.,
          }
        referralMonthsBanked:
          {
            type: integer,
            description: Referral months that start when the store-billed period ends.,
          }
        referralDaysBanked:
          {
            type: integer,
            description: The days beyond whole months that were left of a referral period when the member subscribed.,
          }
    PlanAllowance:
      type: object
      required: [freeTransfers, freeAtmWithdrawals]
      properties:
        freeTransfers: { type: integer }
        freeAtmWithdrawals: { type: integer }
    PremiumPrices:
      type: object
      required: [monthlyMinor, yearlyMinor, yearlySavingMinor]
      properties:
        monthlyMinor: { type: integer, format: int64 }
        yearlyMinor: { type: integer, format: int64 }
        yearlySavingMinor: { type: integer, format: int64 }
    PlanOverview:
      type: object
      required:
        [
          subscription,
          usage,
          currency,
          prices,
          freeAllowance,
          premiumAllowance,
          physicalCardFeeMinor,
        ]
      properties:
        subscription: { $ref: '#/components/schemas/Subscription' }
        usage: { $ref: '#/components/schemas/Usage' }
        currency: { $ref: '#/components/schemas/Currency' }
        prices: { $ref: '#/components/schemas/PremiumPrices' }
        freeAllowance: { $ref: '#/components/schemas/PlanAllowance' }
        premiumAllowance: { $ref: '#/components/schemas/PlanAllowance' }
        physicalCardFeeMinor: { type: integer, format: int64 }
    ReceiptSubmission:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt:
          {
            type: string,
            minLength: 1,
            maxLength: 16384,
            pattern: '^[!-~]+$',
            example: receipt,
          }
    Referral:
      type: object
      required: [id, status, monthsEarned, createdAt]
      properties:
        id: { type: string, format: uuid }
        inviteeName:
          {
            type: string,
            description: First name and last initial. Absent before the identity check and after erasure.,
          }
        status: { type: string, enum: [signed_up, qualified, rewarded, void] }
        monthsEarned: { type: integer }
        createdAt: { type: string, format: date-time }
        rewardedAt: { type: string, format: date-time }
    ReferralOverview:
      type: object
      required:
        [referralCode, referrals, monthsEarned, monthsPerReferral, hasInviter]
      properties:
        referralCode: { type: string }
        referrals:
          type: array
          items: { $ref: '#/components/schemas/Referral' }
        monthsEarned: { type: integer }
        monthsPerReferral: { type: integer }
        hasInviter:
          {
            type: boolean,
            description: Whether the user has attached another member's code.,
          }
    ReferralCodeAttachment:
      type: object
      additionalProperties: false
      required: [referralCode]
      properties:
        referralCode:
          { type: string, minLength: 1, maxLength: 32, example: 7KQ4MX2P }
    DataExport:
      type: object
      required: [exportedAt, data]
      properties:
        exportedAt: { type: string, format: date-time }
        data: { type: object, additionalProperties: true }
    ClosureRequest:
      type: object
      additionalProperties: false
      properties:
        beneficiaryId:
          {
            type: string,
            format: uuid,
            description: The bank account for the remainder. Required when the balance is above zero.,
          }
    ClosurePayout:
      type: object
      required: [amountMinor, beneficiaryName, status]
      properties:
        amountMinor: { type: integer, format: int64 }
        beneficiaryName: { type: string }
        status: { type: string, enum: [pending, completed, failed] }
    Closure:
      type: object
      required:
        [
          step,
          currency,
          balanceMinor,
          owedMinor,
          payableMinor,
          hasPendingItems,
          retainedUntil,
        ]
      properties:
        step:
          type: string
          enum:
            [
              no_account,
              not_started,
              awaiting_pending_items,
              awaiting_repayment,
              awaiting_beneficiary,
              paying_out,
              closed,
            ]
        currency: { $ref: '#/components/schemas/Currency' }
        balanceMinor: { type: integer, format: int64 }
        owedMinor: { type: integer, format: int64 }
        payableMinor:
          {
            type: integer,
            format: int64,
            description: Money that reached the account after it closed. Support pays it out.,
          }
        hasPendingItems: { type: boolean }
        payout: { $ref: '#/components/schemas/ClosurePayout' }
        closedAt: { type: string, format: date-time }
        retainedUntil:
          {
            type: string,
            format: date,
            description: 'When identity and ledger records are purged. Until the account is closed, the date that closing today would give.',
          }
        deletion: { $ref: '#/components/schemas/Deletion' }
    DeletionRequest:
      type: object
      additionalProperties: false
    Deletion:
      type: object
      required: [deletionRequestedAt, erasureDate]
      properties:
        deletionRequestedAt: { type: string, format: date-time }
        erasureDate:
          {
            type: string,
            format: date,
            description: When everything that the law does not require is erased.,
          }
        retainedUntil:
          {
            type: string,
            format: date,
            description: 'When identity and ledger records are purged. Absent for a prospect, of whom nothing is kept.',
          }
    DestinationCountry:
      type: string
      description: An ISO 3166-1 alpha-2 code.
      pattern: '^[A-Z]{2}$'
      maxLength: 2
      example: US
    CurrencyCode:
      type: string
      description: An ISO 4217 code.
      pattern: '^[A-Z]{3}$'
      maxLength: 3
      example: USD
    TransferType:
      type: string
      enum: [member, bank, phone, world]
    MemberSearch:
      type: object
      additionalProperties: false
      required: [contact]
      properties:
        contact: { type: string, maxLength: 320, example: lea@example.com }
    Payee:
      type: object
      description: Has `recipientUserId`, `beneficiary` or `phoneNumber`, or none of them once the member or beneficiary is deleted.
      required: [type, name, receiveCurrency]
      properties:
        type: { $ref: '#/components/schemas/TransferType' }
        name:
          {
            type: string,
            description: "A member's first name and last initial, a beneficiary's name, or a mobile operator.",
          }
        receiveCurrency: { type: string }
        recipientUserId: { type: string, format: uuid }
        beneficiary: { $ref: '#/components/schemas/Beneficiary' }
        phoneNumber: { type: string }
    PayeeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Payee' }
    BeneficiaryRequest:
      type: object
      description: Takes `iban`, or the fields of the country's `accountFormat`. Case, spaces and hyphens in bank details are ignored.
      additionalProperties: false
      required: [name]
      properties:
        name: { type: string, maxLength: 200, example: Anna Weber }
        country: { $ref: '#/components/schemas/DestinationCountry' }
        iban: { type: string, maxLength: 100, example: DE89370400440532013000 }
        bic: { type: string, maxLength: 100 }
        sortCode: { type: string, maxLength: 100 }
        bankCode:
          {
            type: string,
            maxLength: 100,
            description: 'A routing number, transit number, BSB or IFSC.',
          }
        accountNumber: { type: string, maxLength: 100 }
    Beneficiary:
      type: object
      required:
        [
          id,
          userId,
          name,
          country,
          formattedAccount,
          transferType,
          referenceMaxLength,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string }
        country: { type: string }
        iban: { type: string }
        bic: { type: string }
        sortCode: { type: string }
        bankCode: { type: string }
        accountNumber: { type: string }
        formattedAccount:
          {
            type: string,
            description: 'The IBAN, or the bank code and account number, formatted for display.',
          }
        transferType: { $ref: '#/components/schemas/TransferType' }
        referenceMaxLength: { type: integer }
    BeneficiaryList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Beneficiary' }
    NameCheck:
      type: object
      required: [outcome]
      properties:
        outcome:
          { type: string, enum: [match, close_match, no_match, unavailable] }
        holderName: { type: string, description: Only for a close match. }
    PhoneOfferSearch:
      type: object
      additionalProperties: false
      required: [phoneNumber]
      properties:
        country: { $ref: '#/components/schemas/DestinationCountry' }
        phoneNumber:
          {
            type: string,
            maxLength: 40,
            example: '+33612345678',
            description: A national number needs `country`.,
          }
    PhoneOffer:
      type: object
      required:
        [id, priceMinor, receiveAmountMinor, receiveCurrency, receiveExponent]
      properties:
        id: { type: string }
        priceMinor: { type: integer, format: int64 }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
        receiveExponent: { type: integer }
    PhoneOfferList:
      type: object
      required: [phoneNumber, operatorName, currency, offers]
      properties:
        phoneNumber: { type: string, description: In E.164 format. }
        operatorName: { type: string }
        currency: { $ref: '#/components/schemas/Currency' }
        offers:
          type: array
          items: { $ref: '#/components/schemas/PhoneOffer' }
    AccountFormat:
      type: string
      description: |
        The fields that identify an account: `iban` (with an optional `bic`); `sort_code` (`sortCode`, `accountNumber`);
        `routing_number`, `transit_number`, `bsb` and `ifsc` (`bankCode`, `accountNumber`); `clabe` (`accountNumber`);
        `bic` (`bic`, `accountNumber`).
      enum:
        [iban, sort_code, routing_number, transit_number, bsb, ifsc, clabe, bic]
    Destination:
      type: object
      required: [country, accountFormat, defaultCurrency, currencies]
      properties:
        country: { type: string }
        accountFormat: { $ref: '#/components/schemas/AccountFormat' }
        defaultCurrency: { type: string }
        currencies:
          type: array
          description: Every currency with a valid rate, in alphabetical order.
          items: { type: string }
    Quote:
      type: object
      required:
        [
          id,
          amountMinor,
          sendCurrency,
          feeMinor,
          rate,
          receiveAmountMinor,
          receiveCurrency,
          receiveExponent,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        sendCurrency: { $ref: '#/components/schemas/Currency' }
        feeMinor:
          {
            type: integer,
            format: int64,
            description: Comes out of `amountMinor`.,
          }
        rate: { $ref: '#/components/schemas/Rate' }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
        receiveExponent: { type: integer }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    Rate:
      type: string
      description: Units of the receive currency per unit of the send currency, as a decimal with at most 6 decimal places.
      example: '1.08'
    TransferDraftRequest:
      type: object
      description: |
        `member` takes `recipientUserId` and `amountMinor`. `bank` takes `beneficiaryId` and `amountMinor`.
        `phone` takes `phoneNumber` and `offerId`. `world` takes `beneficiaryId`, and either `quoteId`, or
        `amountMinor` and `receiveCurrency` for a new price.
      additionalProperties: false
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/TransferType' }
        amountMinor: { type: integer, format: int64, example: 1000 }
        note:
          {
            type: string,
            maxLength: 500,
            description: 'The note to a member or the payment reference: at most 140 characters, or 18 to a UK sort code.',
          }
        recipientUserId: { type: string, format: uuid }
        beneficiaryId: { type: string, format: uuid }
        quoteId: { type: string, format: uuid }
        receiveCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        phoneNumber:
          { type: string, maxLength: 40, description: In international format. }
        offerId: { type: string, maxLength: 64 }
    TransferSubmission:
      type: object
      additionalProperties: false
      required: [draftId, idempotencyKey, amountMinor, feeMinor]
      properties:
        draftId: { type: string, format: uuid }
        idempotencyKey: { type: string, format: uuid }
        amountMinor:
          {
            type: integer,
            format: int64,
            description: 'The amount that the member reviewed, so that the confirmation signs it.',
          }
        feeMinor:
          {
            type: integer,
            format: int64,
            description: The fee that the member reviewed.,
          }
    TransferReview:
      type: object
      required: [balanceAfterMinor]
      properties:
        balanceAfterMinor: { type: integer, format: int64 }
        usage: { $ref: '#/components/schemas/Usage' }
        duplicateSentAt:
          {
            type: string,
            format: date-time,
            description: 'When the same payee got the same amount, if within the last 10 minutes.',
          }
    Transfer:
      type: object
      required:
        [
          id,
          type,
          status,
          isInstant,
          payee,
          amountMinor,
          feeMinor,
          totalMinor,
          sendCurrency,
          receiveAmountMinor,
          receiveCurrency,
          receiveExponent,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TransferType' }
        status: { type: string, enum: [draft, submitted, completed, failed] }
        failureReason: { type: string, enum: [not_sent, rejected, returned] }
        payee: { $ref: '#/components/schemas/Payee' }
        payeeAccount:
          {
            type: string,
            description: 'The IBAN, or the bank code and account number, formatted for display.',
          }
        recipientUserId: { type: string, format: uuid }
        beneficiaryId:
          {
            type: string,
            format: uuid,
            description: Absent once the beneficiary is deleted.,
          }
        phoneNumber: { type: string }
        note: { type: string }
        amountMinor:
          {
            type: integer,
            format: int64,
            description: The amount that the member entered.,
          }
        feeMinor: { type: integer, format: int64 }
        totalMinor:
          {
            type: integer,
            format: int64,
            description: What leaves the account.,
          }
        sendCurrency: { $ref: '#/components/schemas/Currency' }
        rate: { $ref: '#/components/schemas/Rate' }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
        receiveExponent: { type: integer }
        idempotencyKey: { type: string, format: uuid }
        transactionId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt:
          {
            type: string,
            format: date-time,
            description: When the draft can no longer be submitted.,
          }
        quoteExpiresAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        failedAt: { type: string, format: date-time }
        isInstant:
          { type: boolean, description: The payee has a Florin account. }
        review: { $ref: '#/components/schemas/TransferReview' }
    PayoutResultEvent:
      type: object
      required: [payoutId, status]
      properties:
        payoutId: { type: string, format: uuid }
        status: { type: string, enum: [completed, failed, returned] }
