export const coreErrors = {
  invalid_request:
    "Something in this request isn't valid. Check it and try again.",
  unauthorized: 'Your session has ended. Sign in again.',
  confirmation_required: 'Confirm with your code to continue.',
  invalid_signature: "We couldn't confirm that it is you. Try again.",
  not_found: 'We could not find this.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Florin is unavailable right now. Try again later.',
  idempotency_conflict: 'This request was already sent with other details.',
  insufficient_funds: 'Insufficient funds',
  account_frozen:
    "Your account is frozen. It can receive money but can't send any.",
  account_closed: 'This account is closed or being closed.',
  amount_below_minimum: 'This amount is below the minimum.',
  amount_above_maximum: 'This amount is above the maximum.',
  monthly_limit_exceeded: 'This would take you over your monthly limit.',
  invalid_card_number: 'This card number is not valid. Check each digit.',
  debit_card_expired: 'This card has expired.',
};
