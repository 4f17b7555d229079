import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Bonjour {{name}}',
  invite: 'Inviter',
  balance: 'Solde',
  usage:
    'Gratuits\u00a0: envois {{freeTransfersUsed}}/{{freeTransfersLimit}} · retraits {{freeAtmWithdrawalsUsed}}/{{freeAtmWithdrawalsLimit}}',
  usageHint: 'Ouvre votre formule',
  topUp: 'Ajouter',
  send: 'Envoyer',
  cards: 'Cartes',
  refreshFailed:
    'Actualisation impossible · Mis\u00a0à\u00a0jour\u00a0:\u00a0{{time}}',
  spending: {
    title: 'Dépensé en {{month}}',
    budget: 'Budget',
    summary: '{{total}} dépensés en {{month}}. {{categories}}',
    remainder: 'Le reste',
    empty: 'Aucune dépense',
    emptyDetail: 'Voir le budget du mois',
  },
  recent: 'Récent',
  firstUse: {
    title: 'Votre compte est prêt',
    message:
      'Ajoutez de l’argent pour payer avec votre carte et en envoyer à vos proches.',
    action: 'Alimenter mon compte',
  },
  notices: {
    view: 'Voir',
    frozen: {
      title: 'Votre compte est gelé',
      message: 'Il peut recevoir de l’argent, mais ni payer ni en envoyer.',
      action: 'Obtenir de l’aide',
    },
    closing: {
      title: 'Clôture en cours',
      message: 'Nous vous versons le solde dès que plus rien n’est en attente.',
    },
    closed: {
      title: 'Votre compte est clôturé',
      message: 'Votre activité et vos relevés restent consultables.',
    },
    owed: {
      title: 'Vous devez {{amount}}',
      message:
        'Un paiement par carte a dépassé votre solde. Votre prochaine rentrée d’argent le remboursera.',
    },
  },
};
