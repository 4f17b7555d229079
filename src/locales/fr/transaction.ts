import type { transaction as english } from '../en/transaction';

export const transaction: typeof english = {
  status: 'Statut',
  type: 'Type',
  debitCard: 'Carte',
  reference: 'Référence',
  note: 'Note',
  fee: 'Frais',
  total: 'Total',
  originalAmount: 'Montant en {{currency}}',
  category: 'Catégorie',
  help: 'Obtenir de l’aide',
  refund: 'Remboursement',
  kinds: {
    card: 'Paiement par carte',
    atm: 'Retrait d’espèces',
    topup: 'Ajout par carte',
    p2p_in: 'D’un membre',
    p2p_out: 'À un membre',
    bank_in: 'Virement bancaire',
    bank_out: 'Virement bancaire',
    phone: 'Recharge mobile',
    world: 'Virement international',
    fee: 'Frais',
    plan: 'Abonnement',
  },
  categorySheet: {
    title: 'Catégorie',
    always: 'Toujours pour ce commerçant',
    alwaysDetail: 'Aussi pour les prochains paiements à {{merchant}}',
    saved: 'Catégorie modifiée',
  },
};
