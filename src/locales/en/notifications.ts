export const notifications = {
  title: 'Notifications',
  undeterminedTitle: 'Turn on notifications',
  deniedTitle: 'Notifications are off on this phone',
  allow: 'Turn on',
  permissionMessage:
    'Without them, you only see a payment to approve when you open Florin.',
  saveFailed: "We couldn't save that change",
  cardPayments: {
    title: 'Card payments',
    description: 'Purchases, cash and declines',
  },
  moneyReceived: {
    title: 'Money received',
    description: 'Transfers and refunds',
  },
  budgetAlerts: {
    title: 'Budget alerts',
    description: 'At 80% and 100% of a budget',
  },
  alwaysOn: 'Always on',
  security: {
    title: 'Security and account',
    description:
      'Online payments to approve, your identity check and card delivery',
  },
};
