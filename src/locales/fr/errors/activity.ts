export const activityErrors = {
  invalid_cursor:
    'La suite de la liste est introuvable. Tirez vers le bas pour actualiser.',
  unknown_month: 'Votre compte n’était pas ouvert ce mois-là.',
  invalid_budget_amount: 'Choisissez un budget entre 1 et 1 000 000.',
};
