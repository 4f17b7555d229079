export const cardsErrors = {
  card_status_conflict:
    'This card has changed. Go back to Cards to see its current status.',
  card_limit_out_of_range: 'Choose a limit within the range shown.',
  physical_card_exists: 'You already have a physical card.',
  card_digits_mismatch: "These digits don't match the card we sent you.",
  card_activation_locked:
    'Too many wrong tries. Report this card lost and order a new one.',
  card_pin_too_simple:
    'This PIN is too easy to guess. Avoid repeated or consecutive digits.',
};
