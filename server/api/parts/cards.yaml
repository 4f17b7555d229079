paths:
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
components:
  schemas:
    ErrorCode:
      enum:
        - card_status_conflict
        - card_limit_out_of_range
        - physical_card_exists
        - card_digits_mismatch
        - card_activation_locked
        - card_pin_too_simple
    CardType:
      type: string
      enum: [virtual, physical]
    CardStatus:
      type: string
      description: '`inactive` is a delivered card before activation. `cancelled` is a replaced virtual card or a card of a closed account.'
      enum: [ordered, shipped, inactive, active, frozen, lost, expired, cancelled]
    Card:
      type: object
      required: [id, accountId, type, expiry, status, issuedAt, validUntil, limitMonthlyMinor, spentThisMonthMinor, onlineEnabled, atmEnabled, contactlessEnabled]
      properties:
        id: { type: string, format: uuid }
        accountId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CardType' }
        last4: { type: string, description: 'Omitted until a physical card is activated, because activation asks for it.' }
        expiry: { type: string, description: MM/YY }
        status: { $ref: '#/components/schemas/CardStatus' }
        issuedAt: { type: string, format: date }
        validUntil: { type: string, format: date, description: The last UTC day on which the card works. }
        limitMonthlyMinor: { type: integer, format: int64 }
        spentThisMonthMinor: { type: integer, format: int64, description: 'Holds, purchases and ATM cash of this UTC month, without fees.' }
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
      required: [cards, holderName, currency, physicalCardFeeMinor, validityYears, minimumLimitMinor, maximumLimitMinor, limitResetsAt]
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
        last4: { type: string, pattern: '^\d{4}$', maxLength: 4, example: '4821' }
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
        holdReleasesAt: { type: string, format: date-time, description: Present while the amount is held. }
        heldMinor: { type: integer, format: int64, description: 'The amount first held, when the payment cleared for another amount.' }
        declineReason: { $ref: '#/components/schemas/CardDeclineReason' }
        refundedMinor: { type: integer, format: int64, description: The sum of the refunds of this purchase. }
    Challenge:
      type: object
      required: [id, cardId, card, merchant, amountMinor, currency, result, createdAt, expiresAt]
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
      required: [paymentId, userId, cardId, channel, amountMinor, currency, merchant, merchantCategoryCode]
      properties:
        paymentId: { type: string, minLength: 1, maxLength: 64, description: "The partner's ID of the payment, shared by all of its events." }
        userId: { type: string, format: uuid, description: The ID that the card was issued for. }
        cardId: { type: string, format: uuid }
        channel: { $ref: '#/components/schemas/CardChannel' }
        amountMinor: { type: integer, format: int64, minimum: 1, maximum: 100000000000, description: The amount of this event in the account currency. }
        currency: { $ref: '#/components/schemas/Currency' }
        originalAmountMinor: { type: integer, format: int64, minimum: 1, maximum: 100000000000000, description: Given with `originalCurrency` for a foreign payment. }
        originalCurrency: { type: string, pattern: '^[A-Z]{3}$', maxLength: 3, example: USD }
        merchant: { type: string, pattern: '\S', maxLength: 140, example: Marché Bastille }
        merchantCategoryCode: { type: string, pattern: '^\d{4}$', maxLength: 4, example: '5411' }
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
        refundId: { type: string, minLength: 1, maxLength: 64, description: The partner's unique ID of the refund. }
        payment: { $ref: '#/components/schemas/CardPaymentEvent' }
    CardShipmentEvent:
      type: object
      required: [userId, cardId, status]
      properties:
        userId: { type: string, format: uuid }
        cardId: { type: string, format: uuid }
        status: { type: string, enum: [shipped, delivered] }
