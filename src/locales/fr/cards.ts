import type { cards as english } from '../en/cards';

export const cards: typeof english = {
  title: 'Cartes',
  types: { virtual: 'Virtuelle', physical: 'Physique' },
  names: { virtual: 'Carte virtuelle', physical: 'Carte physique' },
  endingIn: 'se terminant par {{last4}}',
  validUntil: 'Valable jusqu’au',
  statuses: {
    notOrdered: 'Pas encore commandée',
    ordered: 'Commandée',
    shipped: 'En route',
    inactive: 'À activer',
    activationLocked: 'Activation bloquée',
    active: 'Active',
    frozen: 'Gelée',
    lost: 'Déclarée perdue',
    expired: 'Expirée',
    cancelled: 'Résiliée',
  },
  notices: {
    frozen:
      'Les nouveaux paiements sont refusés tant que cette carte est gelée. Les remboursements arrivent toujours.',
    lost: 'Cette carte est bloquée définitivement. Ses remboursements arrivent toujours sur votre compte.',
    expired:
      'Cette carte a expiré le {{date}}. Obtenez-en une nouvelle pour continuer à payer.',
    cancelled:
      'Cette carte a été résiliée, car votre compte est en cours de clôture.',
  },
  actions: {
    showDetails: 'Afficher',
    hideDetails: 'Masquer',
    copyNumber: 'Copier le n°',
    copyCvv: 'Copier le CVV',
    freeze: 'Geler',
    unfreeze: 'Dégeler',
    limits: 'Plafond',
  },
  details: {
    expiry: 'Expire fin',
    cvv: 'CVV',
    hideNotice: 'Masquage automatique après {{seconds}} secondes.',
    shown: 'Les informations sont affichées sur la carte.',
    spoken: 'numéro {{number}}, expire fin {{expiry}}, CVV {{cvv}}',
  },
  prompts: {
    reveal: 'Afficher les informations de votre carte',
    unfreeze: 'Dégeler votre carte',
    replace: 'Remplacer votre carte virtuelle',
    raiseLimit: 'Relever votre plafond à {{limit}}',
    order: 'Commander votre carte physique',
    activate: 'Activer votre carte',
    changePin: 'Modifier le code PIN de votre carte',
    approve: 'Payer {{amount}} à {{merchant}}',
  },
  toasts: {
    frozen: 'Carte gelée',
    unfrozen: 'Carte dégelée',
    replaced: 'Votre nouvelle carte est prête',
    limit: 'Plafond mensuel fixé à {{limit}}',
    pinChanged: 'Code PIN modifié',
  },
  limit: {
    title: 'Plafond mensuel',
    usage: '{{spent}} sur {{limit}}',
    reached: 'Plafond atteint. Remise à zéro le {{date}}',
    current: 'Plafond actuel\u00a0: {{limit}}',
    spent: '{{spent}} utilisés ce mois-ci',
    explanation: 'Paiements et retraits, hors frais.',
    range: 'Choisissez un plafond de {{minimum}} à {{maximum}}.',
    save: 'Fixer le plafond',
  },
  switches: {
    onlineEnabled: {
      title: 'Paiements en ligne',
      enable: 'Activer les paiements en ligne',
      enabled: 'Paiements en ligne activés',
      disabled: 'Paiements en ligne désactivés',
    },
    contactlessEnabled: {
      title: 'Sans contact',
      enable: 'Activer le sans contact',
      enabled: 'Sans contact activé',
      disabled: 'Sans contact désactivé',
    },
    atmEnabled: {
      title: 'Retraits',
      enable: 'Activer les retraits',
      enabled: 'Retraits activés',
      disabled: 'Retraits désactivés',
    },
  },
  replace: {
    action: 'Remplacer la carte',
    subtitle: 'Nouveau numéro gratuit et immédiat',
    title: 'Remplacer votre carte virtuelle\u00a0?',
    message:
      'Le numéro actuel cesse aussitôt de fonctionner\u00a0: mettez-le à jour partout où il est enregistré. Votre plafond et vos réglages sont conservés.',
    confirm: 'Obtenir une nouvelle carte',
  },
  lost: {
    action: 'Faire opposition',
    subtitle: 'Perdue, volée ou jamais reçue',
    title: 'Bloquer définitivement cette carte\u00a0?',
    message:
      'L’opposition est gratuite et définitive. Une nouvelle carte coûte {{fee}}.',
    freezeHint: 'Si vous pensez la retrouver, gelez-la plutôt.',
    confirm: 'Bloquer la carte',
  },
  benefits: {
    shops: {
      title: 'Payez en magasin',
      subtitle: 'Sans contact ou avec code PIN',
    },
    cash: {
      title: 'Retirez des espèces',
      subtitle: 'Chez vous et à l’étranger',
    },
    noAnnualFee: {
      title: 'Sans cotisation annuelle',
      subtitle: 'Quelle que soit votre formule',
    },
  },
  order: {
    action: 'Commander une carte physique',
    terms: '{{fee}} · valable {{years}} ans',
    addressHeading: 'Où l’envoyer\u00a0?',
    addressDescription:
      'Nous livrons dans votre pays de résidence\u00a0: {{country}}.',
    invalidField: 'Vérifiez cette partie de l’adresse\u00a0: {{field}}.',
    editAddress: 'Modifier l’adresse',
    review: 'Récapitulatif',
    deliverTo: 'Livraison',
    validity: 'Validité',
    years: '{{years}} ans',
    fee: 'Frais uniques',
    balance: 'Solde',
    balanceAfter: 'Solde après',
    shortfall: 'Ajoutez {{amount}} pour commander cette carte.',
    confirm: 'Commander pour {{fee}}',
    unknownOutcome:
      'Nous n’avons pas pu confirmer votre commande. Vous pouvez réessayer\u00a0: elle ne sera jamais facturée deux fois.',
    successTitle: 'Votre carte est commandée',
    successDescription:
      'Elle devrait arriver d’ici le {{date}}. Suivez-la dans Cartes.',
  },
  delivery: {
    expectedBy: 'Prévue d’ici le {{date}}',
    arrived: 'Votre carte est arrivée',
    steps: { ordered: 'Commande', shipped: 'Envoi', inactive: 'Livraison' },
    toCome: 'À venir',
  },
  activation: {
    action: 'Activer la carte',
    heading: 'Prenez votre carte',
    description: 'Saisissez les 4 derniers chiffres du numéro qui y figure.',
    digits: '4 derniers chiffres',
    digitsLength: 'Saisissez les 4 chiffres.',
    mismatch_one:
      'Ces chiffres ne sont pas ceux de votre carte. Il reste 1 essai.',
    mismatch_other:
      'Ces chiffres ne sont pas ceux de votre carte. Il reste {{count}} essais.',
    successTitle: 'Votre carte est active',
    successDescription: 'Vous pouvez payer en magasin et retirer des espèces.',
    lockedTitle: 'Cette carte ne peut plus être activée',
  },
  pin: {
    change: 'Modifier le code PIN',
    choose: 'Choisissez un code PIN',
    repeat: 'Confirmez le code PIN',
    hint: 'Il sert en magasin et aux distributeurs.',
    mismatch: 'Les deux codes sont différents. Recommencez.',
  },
  challenge: {
    title: 'Valider le paiement',
    expiresIn: 'Expire dans {{time}}',
    originalAmount: 'Prix d’origine',
    card: 'Carte',
    time: 'Heure',
    warning:
      'Ne validez qu’un paiement que vous avez lancé. Florin ne vous le demandera jamais par téléphone.',
    approve: 'Valider',
    decline: 'Refuser',
    waiting: 'Un paiement à {{merchant}} attend votre validation.',
    review: 'Voir le paiement',
    approvedTitle: 'Paiement validé',
    approvedDescription:
      'Retournez chez {{merchant}} pour terminer votre achat.',
    declinedTitle: 'Paiement refusé',
    declinedDescription:
      'Rien n’a été payé à {{merchant}}. Si ce n’était pas vous, quelqu’un a peut-être vos numéros de carte.',
    expiredTitle: 'Demande expirée',
    expiredDescription:
      'Le paiement a été refusé et rien n’a été débité. Pour payer {{merchant}}, recommencez votre achat.',
    viewDetails: 'Voir le détail',
  },
  channels: {
    chip: 'Puce et code PIN',
    contactless: 'Sans contact',
    online: 'En ligne',
    atm: 'Distributeur',
  },
  payment: {
    paidWith: 'Payé avec',
    triedWith: 'Carte utilisée',
    refundedTo: 'Remboursé sur',
    method: 'Mode',
    firstHeld: 'Montant réservé',
    refunded: 'Remboursé',
    refundOf: 'Origine',
    viewPurchase: 'Voir l’achat',
    holdTitle: 'Ce montant est réservé',
    holdMessage:
      'Si le commerçant ne l’a pas encaissé d’ici le {{date}}, il revient sur votre solde.',
    released:
      'La réservation est levée et l’argent est revenu sur votre solde.',
    nothingTaken: 'Rien n’a été débité',
  },
  declineReasons: {
    account_frozen:
      'Votre compte était gelé. Contactez-nous depuis l’aide, dans les réglages.',
    account_closed:
      'Votre compte était en cours de clôture\u00a0: ses cartes ne fonctionnent plus.',
    card_inactive: 'Cette carte n’était pas encore activée.',
    card_frozen: 'Cette carte était gelée.',
    card_lost: 'Cette carte était déclarée perdue.',
    card_expired: 'Cette carte avait expiré.',
    card_cancelled:
      'Cette carte avait été remplacée. Donnez votre nouveau numéro au commerçant.',
    online_disabled:
      'Les paiements en ligne étaient désactivés pour cette carte.',
    atm_disabled: 'Les retraits étaient désactivés pour cette carte.',
    contactless_disabled: 'Le sans contact était désactivé pour cette carte.',
    card_limit_exceeded:
      'Ce paiement aurait dépassé le plafond mensuel de la carte.',
    insufficient_funds: 'Votre solde ne couvrait pas ce paiement.',
    challenge_declined:
      'Vous avez refusé ce paiement. Si ce n’était pas vous, quelqu’un a peut-être vos numéros de carte.',
    challenge_expired:
      'Ce paiement n’a pas été validé à temps. Si c’était vous, recommencez votre achat.',
    merchant_cancelled: 'Le commerçant a annulé ce paiement.',
  },
  remedies: {
    topUp: 'Ajouter de l’argent',
    changeLimit: 'Modifier le plafond',
    unfreeze: 'Dégeler la carte',
    freeze: 'Geler la carte',
    openCards: 'Voir mes cartes',
  },
};
