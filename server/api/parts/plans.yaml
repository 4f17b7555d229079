paths:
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
components:
  schemas:
    ErrorCode:
      enum:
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
    Subscription:
      type: object
      required: [plan, willRenew, referralMonthsBanked, referralDaysBanked]
      properties:
        plan: { $ref: '#/components/schemas/PlanName' }
        period: { type: string, enum: [month, year, referral] }
        currentPeriodEnd: { type: string, format: date, description: The last UTC day of the current period. }
        willRenew: { type: boolean, description: Whether the store charges again on `currentPeriodEnd`. }
        referralMonthsBanked: { type: integer, description: Referral months that start when the store-billed period ends. }
        referralDaysBanked: { type: integer, description: The days beyond whole months that were left of a referral period when the member subscribed. }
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
      required: [subscription, usage, currency, prices, freeAllowance, premiumAllowance, physicalCardFeeMinor]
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
        receipt: { type: string, minLength: 1, maxLength: 16384, pattern: '^[!-~]+$', example: receipt }
    Referral:
      type: object
      required: [id, status, monthsEarned, createdAt]
      properties:
        id: { type: string, format: uuid }
        inviteeName: { type: string, description: First name and last initial. Absent before the identity check and after erasure. }
        status: { type: string, enum: [signed_up, qualified, rewarded, void] }
        monthsEarned: { type: integer }
        createdAt: { type: string, format: date-time }
        rewardedAt: { type: string, format: date-time }
    ReferralOverview:
      type: object
      required: [referralCode, referrals, monthsEarned, monthsPerReferral, hasInviter]
      properties:
        referralCode: { type: string }
        referrals:
          type: array
          items: { $ref: '#/components/schemas/Referral' }
        monthsEarned: { type: integer }
        monthsPerReferral: { type: integer }
        hasInviter: { type: boolean, description: Whether the user has attached another member's code. }
    ReferralCodeAttachment:
      type: object
      additionalProperties: false
      required: [referralCode]
      properties:
        referralCode: { type: string, minLength: 1, maxLength: 32, example: 7KQ4MX2P }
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
        beneficiaryId: { type: string, format: uuid, description: The bank account for the remainder. Required when the balance is above zero. }
    ClosurePayout:
      type: object
      required: [amountMinor, beneficiaryName, status]
      properties:
        amountMinor: { type: integer, format: int64 }
        beneficiaryName: { type: string }
        status: { type: string, enum: [pending, completed, failed] }
    Closure:
      type: object
      required: [step, currency, balanceMinor, owedMinor, payableMinor, hasPendingItems, retainedUntil]
      properties:
        step:
          type: string
          enum: [no_account, not_started, awaiting_pending_items, awaiting_repayment, awaiting_beneficiary, paying_out, closed]
        currency: { $ref: '#/components/schemas/Currency' }
        balanceMinor: { type: integer, format: int64 }
        owedMinor: { type: integer, format: int64 }
        payableMinor: { type: integer, format: int64, description: Money that reached the account after it closed. Support pays it out. }
        hasPendingItems: { type: boolean }
        payout: { $ref: '#/components/schemas/ClosurePayout' }
        closedAt: { type: string, format: date-time }
        retainedUntil: { type: string, format: date, description: 'When identity and ledger records are purged. Until the account is closed, the date that closing today would give.' }
        deletion: { $ref: '#/components/schemas/Deletion' }
    DeletionRequest:
      type: object
      additionalProperties: false
    Deletion:
      type: object
      required: [deletionRequestedAt, erasureDate]
      properties:
        deletionRequestedAt: { type: string, format: date-time }
        erasureDate: { type: string, format: date, description: When everything that the law does not require is erased. }
        retainedUntil: { type: string, format: date, description: 'When identity and ledger records are purged. Absent for a prospect, of whom nothing is kept.' }
