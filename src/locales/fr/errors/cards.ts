export const cardsErrors = {
  card_status_conflict:
    'Cette carte a changé. Revenez à Cartes pour voir son état actuel.',
  card_limit_out_of_range: 'Choisissez un plafond dans la plage indiquée.',
  physical_card_exists: 'Vous avez déjà une carte physique.',
  card_digits_mismatch:
    'Ces chiffres ne correspondent pas à la carte que nous vous avons envoyée.',
  card_activation_locked:
    'Trop d’essais incorrects. Faites opposition, puis commandez une autre carte.',
  card_pin_too_simple:
    'Ce code PIN est trop facile à deviner. Évitez les chiffres identiques ou qui se suivent.',
};
