paths:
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
  schemas:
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
      required: [type, senderId, amountMinor, currency, receiveAmountMinor, receiveCurrency]
      properties:
        type: { type: string, enum: [bank, phone, world] }
        senderId: { type: string, format: uuid, description: The ID that the sender's account number was issued for. }
        amountMinor: { type: integer, format: int64, description: 'What Florin pays the partner, without its own fee.' }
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
        outcome: { type: string, enum: [match, close_match, no_match, unavailable] }
        holderName: { type: string, description: Only for a close match., x-go-type-skip-optional-pointer: true }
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
