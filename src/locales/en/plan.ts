export const plan = {
  title: 'Plan',
  names: { free: 'Free', premium: 'Premium' },
  offer: {
    perPeriod: { month: 'a month', year: 'a year' },
    yearlySaving: 'Save {{amount}} a year',
    monthlyHint: 'No commitment',
    periods: { month: 'Monthly', year: 'Yearly' },
    periodWithPrice: '{{period}} · {{price}}',
    terms: {
      month: 'Renews every month. Cancel at any time.',
      year: 'Renews every year. Cancel at any time.',
    },
    subscribe: { month: 'Subscribe monthly', year: 'Subscribe yearly' },
    keepsReferralTime:
      'If you subscribe now, your free time is kept for when the subscription ends.',
  },
  comparison: {
    transfers: 'Free transfers a month',
    atm: 'Free ATM withdrawals',
    account: 'Account and virtual card',
    physicalCard: 'Physical card',
    included: 'included',
    rowLabel: '{{feature}}: {{free}} on Free, {{premium}} on Premium',
  },
  current: {
    label: 'Your plan',
    periods: {
      month: 'Monthly plan',
      year: 'Yearly plan',
      referral: 'Thanks to your friends',
    },
    active: 'Active',
    cancelled: 'Cancelled',
    renewsOn: 'Renews on {{date}}',
    endsOn: 'Premium until {{date}}',
    bonusTitle: 'Referral bonus: {{duration}}',
    bonusHint: 'Starts when your subscription ends',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  usage: {
    title: 'Used this month',
    transfers: 'Free transfers',
    atm: 'Free ATM withdrawals',
  },
  restore: 'Restore purchase',
  resume: 'Keep Premium',
  cancel: {
    action: 'Cancel subscription',
    title: 'Cancel your subscription?',
    message: "You keep Premium until {{date}} and won't be charged again.",
    confirm: 'Stop renewing',
    dismiss: 'Not now',
  },
  done: {
    subscribe: 'Welcome to Premium',
    cancel: 'Subscription cancelled',
    restore: 'Purchase restored',
  },
  problems: {
    unavailable:
      "Subscriptions aren't available right now. You can still earn Premium by inviting friends.",
    paymentFailed:
      "The payment didn't go through and you weren't charged. Check your store payment method and try again.",
    storeFailed: "The store didn't answer. Try again in a moment.",
    nothingToRestore: 'This store account has no Florin subscription.',
    otherStoreAccount:
      'This subscription was bought with another store account. Cancel it in that account.',
    notDelivered:
      "The store has your change, but it hasn't reached Florin yet. You won't be charged twice.",
  },
  inviteAction: 'Invite friends',
};
