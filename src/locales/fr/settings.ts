import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  sections: {
    account: 'Compte',
    security: 'Sécurité',
    preferences: 'Préférences',
    support: 'Assistance',
    data: 'Vos données',
  },
  rows: {
    personalDetails: 'Informations personnelles',
    plan: 'Formule',
    invite: 'Inviter des proches',
    accountDetails: 'Coordonnées bancaires',
    statements: 'Relevés',
    feesAndLimits: 'Frais et plafonds',
    appLock: 'Verrouillage',
    password: 'Mot de passe',
    devices: 'Appareils',
    notifications: 'Notifications',
    language: 'Langue',
    help: 'Aide',
    protection: 'Protection de vos fonds',
    exportData: 'Exporter mes données',
    requestDeletion: 'Supprimer mes données',
    closeAccount: 'Clôturer le compte',
  },
  plans: { free: 'Gratuite', premium: 'Premium' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    message:
      'Vos données sont retirées de ce téléphone. Pour revenir, il vous faudra votre mot de passe et les codes envoyés par SMS et par e-mail.',
  },
  version: 'Version {{version}} ({{build}})',
  limits: {
    thisMonth: 'Restant ce mois-ci',
    resets: 'Remise à zéro le {{date}}',
    sending: 'Envois',
    topUps: 'Ajouts par carte',
    freeTransfers: 'Virements gratuits',
    freeWithdrawals: 'Retraits gratuits',
    ofTotal: 'sur {{total}}',
    perPayment: 'De {{minimum}} à {{maximum}} à la fois',
    fees: 'Frais',
    free: 'Gratuit',
    accountAndCard: 'Compte et carte virtuelle',
    addingMoney: 'Ajout d’argent',
    bankTransfer: 'Virement bancaire',
    memberTransfer: 'Envoi à un membre',
    atmWithdrawal: 'Retrait au distributeur',
    afterFree_one: 'Après {{count}} gratuit par mois',
    afterFree_other: 'Après {{count}} gratuits par mois',
    worldTransfer: 'Virement international',
    worldMinimum: 'Au moins {{amount}}',
    percent: '{{value}}\u00a0%',
    physicalCard: 'Carte physique',
    physicalCardDetail: 'Une fois par carte',
  },
  protection: {
    title: 'Protection de vos fonds',
    description:
      'Florin est un compte de monnaie électronique, pas un compte bancaire. Voici ce que cela change pour vous.',
    separate: {
      title: 'Des fonds séparés',
      text: 'Selon les règles {{region}} de protection des fonds, votre argent est détenu à part de celui de la société qui exploite Florin.',
    },
    notLent: {
      title: 'Jamais prêtés',
      text: 'Votre solde n’est prêté à personne et vous pouvez le retirer quand vous le souhaitez.',
    },
    noGuarantee: {
      title: 'Pas de garantie des dépôts',
      text: 'La monnaie électronique n’est pas couverte par {{scheme}}. En cas de faillite de la société, vous êtes remboursé sur les fonds protégés. Cela peut être plus long qu’avec une banque, et les frais de procédure peuvent être déduits.',
    },
    regions: { EUR: 'européennes', GBP: 'britanniques' },
    schemes: {
      EUR: 'un fonds de garantie des dépôts',
      GBP: 'le Financial Services Compensation Scheme',
    },
    operator: 'Florin est exploité par {{legalName}}.',
    terms: 'Lire les conditions',
  },
  help: {
    title: 'Aide',
    questions: 'Questions fréquentes',
    contact: 'Nous écrire',
    email: 'E-mail',
    emailAction: 'Contacter l’assistance',
    emailSubject: 'Aide concernant mon compte',
    transactionSubject: 'Aide concernant l’opération {{transactionId}}',
    safety:
      'Notre assistance ne vous demande jamais votre mot de passe, votre code ni votre PIN.',
    topics: {
      unknownPayment: {
        question: 'Je ne reconnais pas un paiement',
        answer:
          'Gelez tout de suite votre carte dans Cartes. Un commerce peut apparaître sous le nom de sa société\u00a0: vérifiez la date et le montant. Si ce n’était pas vous, écrivez-nous.',
      },
      pending: {
        question: 'Pourquoi un paiement est-il en attente\u00a0?',
        answer:
          'Un commerçant réserve d’abord le montant, puis l’encaisse. S’il ne le fait pas, l’argent revient automatiquement. Un virement reste en attente jusqu’à la confirmation de l’autre banque.',
      },
      wrongTransfer: {
        question: 'Je me suis trompé de destinataire',
        answer:
          'Un virement effectué ne peut pas être annulé dans l’appli. Demandez à la personne de le renvoyer, et écrivez-nous en indiquant sa date et son montant.',
      },
      lostCard: {
        question: 'J’ai perdu ma carte ou mon téléphone',
        answer:
          'Pour une carte, ouvrez Cartes, puis gelez-la ou déclarez-la perdue. Pour un téléphone, ouvrez Florin sur un autre appareil et choisissez «\u00a0Téléphone perdu\u00a0?\u00a0» sur l’écran de connexion.',
      },
      salary: {
        question: 'Comment recevoir mon salaire\u00a0?',
        answer:
          'Donnez à votre employeur les informations de Réglages, Coordonnées bancaires. Vous pouvez les y copier ou les partager.',
      },
    },
  },
};
