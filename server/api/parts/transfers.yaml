paths:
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
  schemas:
    ErrorCode:
      enum:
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
        name: { type: string, description: "A member's first name and last initial, a beneficiary's name, or a mobile operator." }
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
        bankCode: { type: string, maxLength: 100, description: 'A routing number, transit number, BSB or IFSC.' }
        accountNumber: { type: string, maxLength: 100 }
    Beneficiary:
      type: object
      required: [id, userId, name, country, formattedAccount, transferType, referenceMaxLength]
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
        formattedAccount: { type: string, description: 'The IBAN, or the bank code and account number, formatted for display.' }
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
        outcome: { type: string, enum: [match, close_match, no_match, unavailable] }
        holderName: { type: string, description: Only for a close match. }
    PhoneOfferSearch:
      type: object
      additionalProperties: false
      required: [phoneNumber]
      properties:
        country: { $ref: '#/components/schemas/DestinationCountry' }
        phoneNumber: { type: string, maxLength: 40, example: '+33612345678', description: A national number needs `country`. }
    PhoneOffer:
      type: object
      required: [id, priceMinor, receiveAmountMinor, receiveCurrency, receiveExponent]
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
      enum: [iban, sort_code, routing_number, transit_number, bsb, ifsc, clabe, bic]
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
      required: [id, amountMinor, sendCurrency, feeMinor, rate, receiveAmountMinor, receiveCurrency, receiveExponent, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64 }
        sendCurrency: { $ref: '#/components/schemas/Currency' }
        feeMinor: { type: integer, format: int64, description: Comes out of `amountMinor`. }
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
        note: { type: string, maxLength: 500, description: 'The note to a member or the payment reference: at most 140 characters, or 18 to a UK sort code.' }
        recipientUserId: { type: string, format: uuid }
        beneficiaryId: { type: string, format: uuid }
        quoteId: { type: string, format: uuid }
        receiveCurrency: { $ref: '#/components/schemas/CurrencyCode' }
        phoneNumber: { type: string, maxLength: 40, description: In international format. }
        offerId: { type: string, maxLength: 64 }
    TransferSubmission:
      type: object
      additionalProperties: false
      required: [draftId, idempotencyKey, amountMinor, feeMinor]
      properties:
        draftId: { type: string, format: uuid }
        idempotencyKey: { type: string, format: uuid }
        amountMinor: { type: integer, format: int64, description: 'The amount that the member reviewed, so that the confirmation signs it.' }
        feeMinor: { type: integer, format: int64, description: The fee that the member reviewed. }
    TransferReview:
      type: object
      required: [balanceAfterMinor]
      properties:
        balanceAfterMinor: { type: integer, format: int64 }
        usage: { $ref: '#/components/schemas/Usage' }
        duplicateSentAt: { type: string, format: date-time, description: 'When the same payee got the same amount, if within the last 10 minutes.' }
    Transfer:
      type: object
      required: [id, type, status, isInstant, payee, amountMinor, feeMinor, totalMinor, sendCurrency, receiveAmountMinor, receiveCurrency, receiveExponent, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TransferType' }
        status: { type: string, enum: [draft, submitted, completed, failed] }
        failureReason: { type: string, enum: [not_sent, rejected, returned] }
        payee: { $ref: '#/components/schemas/Payee' }
        payeeAccount: { type: string, description: 'The IBAN, or the bank code and account number, formatted for display.' }
        recipientUserId: { type: string, format: uuid }
        beneficiaryId: { type: string, format: uuid, description: Absent once the beneficiary is deleted. }
        phoneNumber: { type: string }
        note: { type: string }
        amountMinor: { type: integer, format: int64, description: The amount that the member entered. }
        feeMinor: { type: integer, format: int64 }
        totalMinor: { type: integer, format: int64, description: What leaves the account. }
        sendCurrency: { $ref: '#/components/schemas/Currency' }
        rate: { $ref: '#/components/schemas/Rate' }
        receiveAmountMinor: { type: integer, format: int64 }
        receiveCurrency: { type: string }
        receiveExponent: { type: integer }
        idempotencyKey: { type: string, format: uuid }
        transactionId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, description: When the draft can no longer be submitted. }
        quoteExpiresAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        failedAt: { type: string, format: date-time }
        isInstant: { type: boolean, description: The payee has a Florin account. }
        review: { $ref: '#/components/schemas/TransferReview' }
    PayoutResultEvent:
      type: object
      required: [payoutId, status]
      properties:
        payoutId: { type: string, format: uuid }
        status: { type: string, enum: [completed, failed, returned] }
