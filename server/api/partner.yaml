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
      tags: [ charges ]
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
      tags: [ charges ]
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
      tags: [ cards ]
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
      tags: [ cards ]
      summary: Close a card permanently
      responses:
        '204':
          description: The card is closed or was never issued. Clearings and refunds still arrive.
  /cards/{id}/details:
    parameters:
      - $ref: '#/components/parameters/ID'
    get:
      operationId: getCardDetails
      tags: [ cards ]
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
      tags: [ cards ]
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
      tags: [ cards ]
      summary: Report the final result of a 3-D Secure challenge and its payment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChallengeResult' }
      responses:
        '204':
          description: The result is recorded.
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
      required: [ amountMinor, currency, cardNumber, cardExpiry, cardCvv, expiresAt ]
      properties:
        amountMinor: { type: integer, format: int64 }
        currency: { type: string }
        cardNumber: { type: string }
        cardExpiry: { type: string }
        cardCvv: { type: string }
        expiresAt: { type: string, format: date-time, description: The partner declines a request that arrives after this time. }
    Charge:
      type: object
      required: [ status ]
      properties:
        status: { type: string, enum: [ pending, succeeded, declined ] }
    CardRequest:
      type: object
      required: [ userId, holderName, currency, validUntil ]
      properties:
        userId: { type: string, format: uuid }
        holderName: { type: string }
        currency: { type: string }
        validUntil: { type: string, format: date }
        deliveryAddress: { $ref: '#/components/schemas/CardDeliveryAddress' }
    CardDeliveryAddress:
      type: object
      description: Present for a physical card only.
      required: [ line1, line2, postalCode, city, country ]
      properties:
        line1: { type: string }
        line2: { type: string }
        postalCode: { type: string }
        city: { type: string }
        country: { type: string }
    IssuedCard:
      type: object
      required: [ last4, validUntil ]
      properties:
        last4: { type: string }
        validUntil: { type: string, format: date }
    CardDetails:
      type: object
      required: [ number, cvv ]
      properties:
        number: { type: string }
        cvv: { type: string }
    CardPin:
      type: object
      required: [ pin ]
      properties:
        pin: { type: string }
    ChallengeResult:
      type: object
      required: [ paymentId, result, paymentApproved ]
      properties:
        paymentId: { type: string }
        result: { type: string, enum: [ approved, declined, expired ] }
        paymentApproved: { type: boolean, description: 'False after an approved challenge when the authorization failed, for example for lack of funds.' }
