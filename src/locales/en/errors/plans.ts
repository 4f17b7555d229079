export const plansErrors = {
  billing_unavailable: "Subscriptions aren't available right now.",
  invalid_receipt: "The store couldn't confirm this purchase.",
  receipt_expired:
    'This subscription has ended, so there is nothing to restore.',
  receipt_already_used: 'This purchase belongs to another Florin account.',
  referral_code_invalid: "We don't know this code. Check it with your friend.",
  self_referral: "That's your own code. Enter the one your friend gave you.",
  referral_already_attached: "You've already added a friend's code.",
  referral_window_closed:
    'A code can only be added before your account is open.',
  balance_not_zero:
    'There is still money in your account. Have it paid out first.',
  pending_items: 'A payment is still pending. Try again once it has finished.',
  amount_owed: 'You still owe money on this account. Top it up first.',
  payout_beneficiary_required:
    'Choose a bank account for your remaining money.',
};
