import type { accountClosure as english } from '../en/accountClosure';

export const accountClosure: typeof english = {
  signOut: 'Se déconnecter',
  contactSupport: 'Contacter l’assistance',
  notices: {
    owed: 'Vous devez {{amount}} pour un paiement par carte. Remboursez cette somme pour clôturer le compte.',
    owedAction: 'Ajouter de l’argent',
    subscription:
      'La clôture n’arrête pas votre abonnement Premium dans la boutique.',
    subscriptionAction: 'Gérer l’abonnement',
    payableTitle: 'Nous vous devons {{amount}}',
    payable:
      'Cette somme est arrivée après la clôture. Dites-nous où l’envoyer. Nous n’effaçons rien avant que vous l’ayez reçue.',
  },
  export: {
    title: 'Exporter mes données',
    headline: 'Vos données, en un fichier',
    description:
      'Un fichier JSON à conserver ou à transmettre à un autre service.',
    profile: 'Vous et vos appareils',
    profileHint: 'Informations, vérifications d’identité et réglages',
    money: 'Votre argent',
    moneyHint: 'Opérations, virements, bénéficiaires et budgets',
    cards: 'Cartes et formule',
    cardsHint: 'Jamais de numéro complet ni de code PIN',
    warning: 'Le fichier n’est pas chiffré. Gardez-le en lieu sûr.',
    action: 'Exporter mes données',
    done: 'Vos données ont été exportées',
  },
  deletion: {
    title: 'Supprimer mes données',
    headline: 'Demander la suppression',
    description:
      'La suppression exige un solde nul et clôture votre compte. Nous ne gardons que ce que la loi impose.',
    prospectDescription:
      'Vous n’avez pas encore de compte, donc nous supprimons tout.',
    contacts: 'Votre inscription',
    contactsHint: 'E-mail, téléphone et mot de passe',
    documents: 'Votre vérification d’identité',
    documentsHint: 'Les informations et photos envoyées',
    closes: 'Votre compte est clôturé aussitôt',
    closesHint: 'Vos cartes et votre numéro de compte ne fonctionnent plus',
    erased: 'Ce que nous effaçons',
    erasedHint: 'Coordonnées, appareils, bénéficiaires, budgets et réglages',
    kept: 'Ce que la loi nous impose de garder',
    keptHint:
      'Identité et opérations, jusqu’au {{date}}. Elles sont ensuite supprimées.',
    exportFirst: 'Exporter d’abord mes données',
    balance:
      'Il vous reste {{amount}}. Nous virons d’abord cette somme sur votre compte bancaire.',
    pending:
      'Un paiement est en cours. Vous pourrez demander la suppression dès qu’il sera terminé.',
    closing:
      'Votre compte est en cours de clôture. Vous pourrez ensuite demander la suppression.',
    payOut: 'Virer et clôturer',
    viewProgress: 'Voir l’avancement',
    action: 'Demander la suppression',
    confirmTitle: 'Supprimer vos données\u00a0?',
    confirmMessage:
      'C’est définitif. Pour réutiliser Florin, il faudra vous réinscrire.',
    confirm: 'Supprimer mes données',
    doneTitle: 'Suppression demandée',
    doneDescription: 'Nous vous avons envoyé une confirmation par e-mail.',
    prospectDoneDescription:
      'Toutes les données vous concernant sont en cours de suppression.',
    requestedOn: 'Demande',
    erasedOn: 'Effacement',
    keptUntil: 'Fin d’archivage',
  },
  close: {
    title: 'Clôturer le compte',
    headline: 'Avant de partir',
    description: 'La clôture est gratuite et définitive.',
    cards: 'Vos cartes sont résiliées',
    cardsHint: 'Transférez vos abonnements sur une autre carte',
    incoming: 'Les virements reçus sont renvoyés',
    incomingHint: 'Donnez vos nouvelles coordonnées à votre employeur',
    remainder: 'Nous vous reversons {{amount}}',
    remainderHint:
      'Sur votre compte bancaire, sans frais, dès que plus rien n’est en cours',
    empty: 'Rien à vous reverser',
    emptyHint: 'Votre solde est de {{amount}}',
    chooseBank: 'Choisir un compte bancaire',
    action: 'Clôturer mon compte',
    confirmTitle: 'Clôturer votre compte\u00a0?',
    confirmMessage:
      'Vos cartes cessent aussitôt de fonctionner. C’est définitif.',
    confirm: 'Clôturer le compte',
  },
  payout: {
    heading: 'Où envoyer votre solde de {{amount}}\u00a0?',
    description: 'Choisissez un compte bancaire à votre nom, ou ajoutez-en un.',
    confirmTitle: 'Virer et clôturer\u00a0?',
    confirmMessage:
      'Nous envoyons votre solde de {{amount}} à {{name}} ({{account}}) et clôturons votre compte. C’est définitif.',
    confirm: 'Virer et clôturer',
  },
  progress: {
    headline: 'Clôture en cours',
    description:
      'Vous pouvez quitter l’application. Nous vous préviendrons par e-mail.',
    actionHeadline: 'Encore une étape',
    payoutFailed:
      'Le virement à {{name}} a échoué. Votre solde de {{amount}} reste ici en sécurité.',
    beneficiaryNeeded:
      'Il reste {{amount}} sur votre compte. Dites-nous où envoyer cette somme.',
    cards: 'Cartes résiliées',
    pending: 'Paiements en cours',
    pendingHint: 'Un paiement par carte peut prendre 7 jours',
    payout: 'Virement du solde',
    payoutHint: '{{amount}} en route vers {{name}}',
    closed: 'Clôture',
    states: { done: 'terminé', current: 'en cours', upcoming: 'à venir' },
  },
  closed: {
    title: 'Votre compte est clôturé',
    description: 'Merci d’avoir utilisé Florin.',
    paidOut: 'Nous avons envoyé {{amount}} à {{name}}.',
    statements: 'Télécharger les relevés',
  },
};
