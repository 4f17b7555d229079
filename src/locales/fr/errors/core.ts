import type { coreErrors as english } from '../../en/errors/core';

export const coreErrors: typeof english = {
  invalid_request: 'Cette demande n’est pas valide. Vérifiez-la et réessayez.',
  unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
  confirmation_required: 'Confirmez avec votre code pour continuer.',
  invalid_signature: 'Nous n’avons pas pu confirmer votre identité. Réessayez.',
  not_found: 'Cet élément est introuvable.',
  payload_too_large: 'Cet envoi est trop volumineux.',
  rate_limited: 'Trop de tentatives. Patientez un instant et réessayez.',
  internal_error: 'Une erreur est survenue de notre côté. Réessayez.',
  service_unavailable:
    'Florin est indisponible pour le moment. Réessayez plus tard.',
  idempotency_conflict:
    'Cette demande a déjà été envoyée avec d’autres informations.',
  insufficient_funds: 'Solde insuffisant',
  account_frozen:
    'Votre compte est gelé. Il peut recevoir de l’argent, mais pas en envoyer.',
  account_closed: 'Ce compte est clôturé ou en cours de clôture.',
  amount_below_minimum: 'Ce montant est inférieur au minimum.',
  amount_above_maximum: 'Ce montant est supérieur au maximum.',
  monthly_limit_exceeded: 'Vous dépasseriez votre plafond mensuel.',
  invalid_card_number:
    'Ce numéro de carte n’est pas valide. Vérifiez chaque chiffre.',
  debit_card_expired: 'Cette carte a expiré.',
};
