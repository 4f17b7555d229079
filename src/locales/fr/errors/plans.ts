export const plansErrors = {
  billing_unavailable: 'Les abonnements sont indisponibles pour le moment.',
  invalid_receipt: 'La boutique n’a pas pu confirmer cet achat.',
  receipt_expired: 'Cet abonnement est terminé, il n’y a rien à restaurer.',
  receipt_already_used: 'Cet achat appartient à un autre compte Florin.',
  referral_code_invalid: 'Ce code est inconnu. Vérifiez-le avec votre proche.',
  self_referral: 'C’est votre propre code. Saisissez celui de votre proche.',
  referral_already_attached: 'Vous avez déjà ajouté un code de parrainage.',
  referral_window_closed:
    'Un code ne peut être ajouté qu’avant l’ouverture du compte.',
  balance_not_zero:
    'Il reste de l’argent sur votre compte. Faites-le d’abord virer.',
  pending_items:
    'Un paiement est encore en cours. Réessayez une fois qu’il sera terminé.',
  amount_owed:
    'Il reste une somme due sur ce compte. Ajoutez d’abord de l’argent.',
  payout_beneficiary_required:
    'Choisissez un compte bancaire pour votre solde.',
};
