import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  title: 'Formule',
  names: { free: 'Gratuit', premium: 'Premium' },
  offer: {
    perPeriod: { month: 'par mois', year: 'par an' },
    yearlySaving: 'Économisez {{amount}} par an',
    monthlyHint: 'Sans engagement',
    periods: { month: 'Mensuel', year: 'Annuel' },
    periodWithPrice: '{{period}} · {{price}}',
    terms: {
      month: 'Renouvelé chaque mois, sauf résiliation.',
      year: 'Renouvelé chaque année, sauf résiliation.',
    },
    subscribe: { month: 'S’abonner au mois', year: 'S’abonner à l’année' },
    keepsReferralTime:
      'Si vous vous abonnez maintenant, votre temps offert est conservé pour la fin de l’abonnement.',
  },
  comparison: {
    transfers: 'Virements gratuits par mois',
    atm: 'Retraits gratuits',
    account: 'Compte et carte virtuelle',
    physicalCard: 'Carte physique',
    included: 'inclus',
    rowLabel: '{{feature}}\u00a0: {{free}} en Gratuit, {{premium}} en Premium',
  },
  current: {
    label: 'Votre formule',
    periods: {
      month: 'Formule mensuelle',
      year: 'Formule annuelle',
      referral: 'Grâce à vos proches',
    },
    active: 'Actif',
    cancelled: 'Résilié',
    renewsOn: 'Renouvellement le {{date}}',
    endsOn: 'Premium jusqu’au {{date}}',
    bonusTitle: 'Bonus de parrainage\u00a0: {{duration}}',
    bonusHint: 'Débute à la fin de votre abonnement',
    months_one: '{{count}}\u00a0mois',
    months_other: '{{count}}\u00a0mois',
    days_one: '{{count}}\u00a0jour',
    days_other: '{{count}}\u00a0jours',
  },
  usage: {
    title: 'Utilisé ce mois-ci',
    transfers: 'Virements gratuits',
    atm: 'Retraits gratuits',
  },
  restore: 'Restaurer un achat',
  resume: 'Garder Premium',
  cancel: {
    action: 'Résilier l’abonnement',
    title: 'Résilier votre abonnement\u00a0?',
    message: 'Vous gardez Premium jusqu’au {{date}}, sans nouveau paiement.',
    confirm: 'Ne plus renouveler',
    dismiss: 'Pas maintenant',
  },
  done: {
    subscribe: 'Bienvenue dans Premium',
    cancel: 'Abonnement résilié',
    restore: 'Achat restauré',
  },
  problems: {
    unavailable:
      'Les abonnements sont indisponibles pour le moment. Vous pouvez obtenir Premium en invitant vos proches.',
    paymentFailed:
      'Le paiement a échoué et rien n’a été débité. Vérifiez votre moyen de paiement dans la boutique, puis réessayez.',
    storeFailed: 'La boutique n’a pas répondu. Réessayez dans un instant.',
    nothingToRestore: 'Ce compte de boutique n’a aucun abonnement Florin.',
    otherStoreAccount:
      'Cet abonnement a été acheté avec un autre compte de boutique. Résiliez-le depuis ce compte.',
    notDelivered:
      'La boutique a bien pris en compte votre demande, mais Florin ne l’a pas encore reçue. Vous ne paierez pas deux fois.',
  },
  inviteAction: 'Inviter des proches',
};
