import type { topUp as english } from '../en/topUp';

export const topUp: typeof english = {
  title: 'Ajouter de l’argent',
  methods: { card: 'Carte bancaire', bank: 'Virement' },
  amount: {
    balance: 'Solde {{amount}}',
    free: 'Gratuit · immédiat',
    belowMinimum: 'Le minimum est de {{amount}}.',
    aboveMaximum: 'Le maximum est de {{amount}}.',
    aboveRemaining:
      'Vous pouvez encore ajouter {{amount}} par carte ce mois-ci.',
  },
  unresolved: {
    message:
      'Vérifiez le résultat de votre ajout de {{amount}} avant d’en faire un autre.',
    action: 'Vérifier',
  },
  card: {
    title: 'Carte bancaire',
    heading: 'Ajouter {{amount}}',
    number: 'Numéro de carte',
    expiry: 'Expiration',
    expiryPlaceholder: 'MM/AA',
    cvv: 'Cryptogramme',
    cvvPlaceholder: 'CVV',
    privacy: 'Florin ne conserve pas les données de votre carte.',
    submit: 'Payer {{amount}}',
    errors: {
      number: 'Saisissez le numéro complet de votre carte.',
      expiry: 'Saisissez le mois et l’année\u00a0: 08/29.',
      cvv: 'Saisissez les 3 ou 4 chiffres.',
    },
  },
  result: {
    completed: {
      title: 'Ajouté à votre compte',
      description: 'Vous pouvez déjà en disposer.',
    },
    pending: {
      title: 'En attente de votre banque',
      description:
        'L’argent sera ajouté dès que votre banque aura confirmé. Vous pouvez quitter cet écran.',
    },
    unknown: {
      title: 'Vérification en cours',
      description:
        'Nous n’avons pas encore de réponse. Ne payez pas à nouveau\u00a0: nous continuons à vérifier.',
    },
    notReceived: {
      title: 'Votre demande ne nous est pas parvenue',
      description:
        'Votre carte n’a pas été débitée. Si vous réessayez, elle ne le sera qu’une fois.',
    },
    card_declined: {
      title: 'Carte refusée',
      description: 'Votre banque a refusé le paiement. Rien n’a été prélevé.',
    },
    not_charged: {
      title: 'Le paiement n’a pas abouti',
      description:
        'Nous n’avons pas pu débiter votre carte. Rien n’a été prélevé.',
    },
    tryAgain: 'Réessayer',
    tryAnotherCard: 'Essayer une autre carte',
    viewDetails: 'Voir le détail',
  },
  bank: {
    qrLabel: 'QR code de paiement de ce compte',
    qrHint: 'À scanner avec une appli bancaire pour créditer ce compte',
    ukTitle: 'Depuis toute banque britannique',
    ukHint:
      'Utilisez ces coordonnées pour votre salaire ou un virement depuis un autre compte.',
    holder: 'Titulaire',
    iban: 'IBAN',
    bic: 'BIC',
    sortCode: 'Sort code',
    accountNumber: 'Numéro de compte',
    share: 'Partager',
    shareLine: '{{label}}\u00a0: {{value}}',
    shareFailed: 'Le partage a échoué. Copiez plutôt les coordonnées.',
  },
};
