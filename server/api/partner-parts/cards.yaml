paths:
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
components:
  schemas:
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
        paymentApproved: { type: boolean, description: 'False after an approved challenge when the authorization failed, for example for lack of funds.' }
