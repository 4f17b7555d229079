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
