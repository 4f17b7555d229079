openapi: 3.0.3
info:
  title: Florin partner API
  version: 1.0.0
  description: The calls that Florin makes to its banking partner. The ID in a path is Florin's record ID and the idempotency key of the call.
security:
  - apiKey: []
paths:
  /charges/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: createCharge
      tags: [charges]
      summary: Charge a debit card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChargeRequest' }
      responses:
        '200':
          description: The charge. A `pending` charge ends with a webhook.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
    get:
      operationId: getCharge
      tags: [charges]
      summary: Look up a charge
      responses:
        '200':
          description: The charge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Charge' }
        '404':
          description: The partner never received the charge.
  /cards/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: issueCard
      tags: [cards]
      summary: Issue a virtual card, or produce and ship a physical card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardRequest' }
      responses:
        '200':
          description: The card. A repeated call returns the first result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedCard' }
    delete:
      operationId: closeCard
      tags: [cards]
      summary: Close a card permanently
      responses:
        '204':
          description: The card is closed or was never issued. Clearings and refunds still arrive.
  /cards/{id}/details:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getCardDetails
      tags: [cards]
      summary: Get the full number and CVV
      responses:
        '200':
          description: The card data.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardDetails' }
  /cards/{id}/pin:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: setCardPin
      tags: [cards]
      summary: Set the PIN of a physical card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardPin' }
      responses:
        '204':
          description: The PIN is set.
  /challenges/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: reportChallengeResult
      tags: [cards]
      summary: Report the final result of a 3-D Secure challenge and its payment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeResult' }
      responses:
        '204':
          description: The result is recorded.
  /accounts/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: issueAccountNumber
      tags: [accounts]
      summary: Issue the account number of a user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountNumberRequest' }
      responses:
        '200':
          description: An IBAN and BIC for EUR, or a sort code and account number for GBP.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedAccountNumber' }
  /payouts/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: createPayout
      tags: [payouts]
      summary: Pay a bank account or top up a mobile number
      description: A payout that the partner refuses has the status `failed`. Any other reply leaves the outcome unknown.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayoutRequest' }
      responses:
        '200':
          description: The payout. Each later change of status is reported by a webhook.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
    get:
      operationId: getPayout
      tags: [payouts]
      summary: Look up a payout
      responses:
        '200':
          description: The payout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payout' }
        '404':
          description: The partner never received the payout.
  /payee-checks:
    post:
      operationId: checkPayeeName
      tags: [payouts]
      summary: Ask the payee's bank whether a name matches the account holder
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PayeeAccount' }
      responses:
        '200':
          description: The outcome.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayeeCheck' }
  /airtime-offers:
    post:
      operationId: listAirtimeOffers
      tags: [payouts]
      summary: List the top-up offers for a mobile number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AirtimeOfferRequest' }
      responses:
        '200':
          description: The operator and its offers. The list is empty when the number cannot be topped up.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirtimeOfferList' }
components:
  securitySchemes:
    apiKey:
      type: http
      scheme: bearer
  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  schemas:
    ChargeRequest:
      type: object
      required:
        [amountMinor, currency, cardNumber, cardExpiry, cardCvv, expiresAt]
      properties:
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        cardNumber: { type: string }
        cardExpiry: { type: string }
        cardCvv: { type: string }
        expiresAt:
          {
            type: string,
            format: date-time,
            description: The partner declines a request that arrives after this time.,
          }
    Charge:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [pending, succeeded, declined] }
    CardRequest:
      type: object
      required: [userId, holderName, currency, validUntil]
      properties:
        userId: { type: string, format: uuid }
        holderName: { type: string }
        currency: { type: string }
        validUntil: { type: string, format: date }
        deliveryAddress: { $ref: '#/components/schemas/CardDeliveryAddress' }
    CardDeliveryAddress:
      type: object
      description: Present for a physical card only.
      required: [line1, line2, postalCode, city, country]
      properties:
        line1: { type: string }
        line2: { type: string }
        postalCode: { type: string }
        city: { type: string }
        country: { type: string }
    IssuedCard:
      type: object
      required: [last4, validUntil]
      properties:
        last4: { type: string }
        validUntil: { type: string, format: date }
    CardDetails:
      type: object
      required: [number, cvv]
      properties:
        number: { type: string }
        cvv: { type: string }
    CardPin:
      type: object
      required: [pin]
      properties:
        pin: { type: string }
    ChallengeResult:
      type: object
      required: [paymentId, result, paymentApproved]
      properties:
        paymentId: { type: string }
        result: { type: string, enum: [approved, declined, expired] }
        paymentApproved:
          {
            type: boolean,
            description: 'False after an approved challenge when the authorization failed, for example for lack of funds.',
          }
    AccountNumberRequest:
      type: object
      required: [holderName, currency, residenceCountry]
      properties:
        holderName: { type: string }
        currency: { type: string }
        residenceCountry: { type: string }
    IssuedAccountNumber:
      type: object
      properties:
        iban: { type: string }
        bic: { type: string }
        sortCode: { type: string }
        accountNumber: { type: string }
    PayeeAccount:
      type: object
      required: [name, country]
      properties:
        name: { type: string }
        country: { type: string }
        iban: { type: string, x-go-type-skip-optional-pointer: true }
        bic: { type: string, x-go-type-skip-optional-pointer: true }
        sortCode: { type: string, x-go-type-skip-optional-pointer: true }
        bankCode: { type: string, x-go-type-skip-optional-pointer: true }
        accountNumber: { type: string, x-go-type-skip-optional-pointer: true }
    PayoutRequest:
      type: object
      description: Has `account` for the types `bank` and `world`, and `phoneNumber` and `offerId` for `phone`.
      required:
        [
          type,
          senderId,
          amountMinor,
          currency,
          receiveAmountMinor,
          receiveCurrency,
        ]
      properties:
        type: { type: string, enum: [bank, phone, world] }
        senderId:
          {
            type: string,
            format: uuid,
            description: The ID that the sender's account number was issued for.,
          }
        amountMinor:
          {
            type: integer,
            format: int64,
            description: 'What Florin pays the partner, without its own fee.',
          }
        currency: { type: string }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
        reference: { type: string, x-go-type-skip-optional-pointer: true }
        account: { $ref: '#/components/schemas/PayeeAccount' }
        phoneNumber: { type: string, x-go-type-skip-optional-pointer: true }
        offerId: { type: string, x-go-type-skip-optional-pointer: true }
    Payout:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [pending, completed, failed, returned] }
    PayeeCheck:
      type: object
      required: [outcome]
      properties:
        outcome:
          { type: string, enum: [match, close_match, no_match, unavailable] }
        holderName:
          {
            type: string,
            description: Only for a close match.,
            x-go-type-skip-optional-pointer: true,
          }
    AirtimeOfferRequest:
      type: object
      required: [phoneNumber, currency]
      properties:
        phoneNumber: { type: string, description: In E.164 format. }
        currency: { type: string, description: The currency of the prices. }
    AirtimeOffer:
      type: object
      required: [id, priceMinor, receiveAmountMinor, receiveCurrency]
      properties:
        id: { type: string, maxLength: 64 }
        priceMinor: { type: integer, format: int64 }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
    AirtimeOfferList:
      type: object
      required: [operatorName, offers]
      properties:
        operatorName: { type: string }
        offers:
          type: array
          items: { $ref: '#/components/schemas/AirtimeOffer' }
