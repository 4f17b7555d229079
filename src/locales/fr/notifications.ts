import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  undeterminedTitle: 'Activez les notifications',
  deniedTitle: 'Notifications désactivées sur ce téléphone',
  allow: 'Activer',
  permissionMessage:
    'Sans elles, vous ne voyez un paiement à valider qu’en ouvrant Florin.',
  saveFailed: 'Modification non enregistrée',
  cardPayments: {
    title: 'Paiements',
    description: 'Achats, retraits et refus',
  },
  moneyReceived: {
    title: 'Argent reçu',
    description: 'Virements et remboursements',
  },
  budgetAlerts: {
    title: 'Alertes budget',
    description: 'À 80\u00a0% et 100\u00a0% d’un budget',
  },
  alwaysOn: 'Toujours actives',
  security: {
    title: 'Sécurité et compte',
    description:
      'Paiements en ligne à valider, vérification d’identité et envoi de carte',
  },
};
