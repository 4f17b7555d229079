import type { transfersErrors as english } from '../../en/errors/transfers';

export const transfersErrors: typeof english = {
  invalid_contact:
    'Saisissez un numéro de mobile ou une adresse e-mail en entier',
  member_not_found: 'Aucun membre n’utilise ce numéro ou cette adresse e-mail',
  self_transfer:
    'C’est votre propre compte\u00a0: vous ne pouvez pas y envoyer d’argent',
  recipient_unavailable: 'Ce compte ne peut pas recevoir d’argent',
  fee_changed:
    'Les frais ont changé. Vérifiez le nouveau total avant d’envoyer.',
  draft_expired:
    'Le délai est écoulé et rien n’a été débité. Vérifiez, puis confirmez à nouveau.',
  quote_expired: 'Ce taux a expiré. Rien n’a été débité.',
  rates_unavailable: 'Taux indisponibles, réessayez plus tard',
  currency_not_supported:
    'Nous ne pouvons pas envoyer cette devise pour le moment',
  amount_not_above_fee: 'Le montant doit dépasser les frais',
  world_transfer_required: 'Ce compte nécessite un virement international',
  bank_transfer_required:
    'Vous pouvez payer ce compte sans frais par virement bancaire',
  unknown_country: 'Choisissez un pays dans la liste',
  invalid_payee_name: 'Saisissez le nom du titulaire, 70 caractères au plus',
  iban_invalid_characters:
    'Un IBAN ne contient que des lettres et des chiffres',
  iban_unknown_country: 'Un IBAN commence par un code pays, comme FR ou DE',
  iban_wrong_length: 'Cet IBAN est trop court ou trop long',
  iban_wrong_checksum:
    'Cet IBAN contient une erreur. Vérifiez chaque caractère.',
  iban_country_mismatch: 'Cet IBAN appartient à un autre pays',
  invalid_bic: 'Un BIC a 8 ou 11 caractères, comme BNPAFRPP',
  invalid_sort_code: 'Un sort code a 6 chiffres',
  invalid_bank_code: 'Ce code banque est incomplet ou contient une erreur',
  invalid_account_number:
    'Ce numéro de compte est incomplet ou contient une erreur',
  too_many_beneficiaries:
    'Vous avez 200 bénéficiaires. Supprimez-en un pour en ajouter un autre.',
  note_too_long: 'Ce texte est trop long',
  note_invalid_characters:
    'Retirez les sauts de ligne et les caractères invisibles',
  invalid_mobile_number: 'Ce n’est pas un numéro de mobile de ce pays',
  operator_not_supported: 'Nous ne pouvons pas recharger cet opérateur',
  offer_unavailable: 'Cette offre n’existe plus. Choisissez-en une autre.',
};
