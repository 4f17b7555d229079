export const topUp = {
  title: 'Top up',
  methods: { card: 'Debit card', bank: 'Bank transfer' },
  amount: {
    balance: 'Balance {{amount}}',
    free: 'Free · arrives at once',
    belowMinimum: 'The minimum top-up is {{amount}}.',
    aboveMaximum: 'The maximum top-up is {{amount}}.',
    aboveRemaining: 'You can add {{amount}} more by card this month.',
  },
  unresolved: {
    message:
      'Check what happened to your {{amount}} top-up before you add more.',
    action: 'Check',
  },
  card: {
    title: 'Debit card',
    heading: 'Add {{amount}}',
    number: 'Card number',
    expiry: 'Expiry date',
    expiryPlaceholder: 'MM/YY',
    cvv: 'Security code',
    cvvPlaceholder: 'CVV',
    privacy: "Florin doesn't keep your card details.",
    submit: 'Pay {{amount}}',
    errors: {
      number: 'Enter the long number on your card.',
      expiry: 'Enter the month and year, such as 08/29.',
      cvv: 'Enter the 3 or 4 digits of the code.',
    },
  },
  result: {
    completed: {
      title: 'Added to your account',
      description: 'You can spend it now.',
    },
    pending: {
      title: 'Waiting for your bank',
      description:
        'We add the money as soon as your bank confirms. You can leave this screen.',
    },
    unknown: {
      title: 'Checking your top-up',
      description:
        "We haven't had an answer yet. Don't pay again: we'll show you what happened as soon as we know.",
    },
    notReceived: {
      title: 'Your top-up has not reached us',
      description:
        'Your card has not been charged. If you try again, it is charged only once.',
    },
    card_declined: {
      title: 'Card declined',
      description: 'Your bank refused the payment. Nothing was taken.',
    },
    not_charged: {
      title: 'Top-up not completed',
      description: "We couldn't charge your card. Nothing was taken.",
    },
    tryAgain: 'Try again',
    tryAnotherCard: 'Try another card',
    viewDetails: 'View details',
  },
  bank: {
    qrLabel: 'Payment QR code for this account',
    qrHint: 'Scan with a banking app to pay into this account',
    ukTitle: 'Pay in from any UK bank',
    ukHint:
      'Use these details for your salary or a transfer from another account.',
    holder: 'Account holder',
    iban: 'IBAN',
    bic: 'BIC',
    sortCode: 'Sort code',
    accountNumber: 'Account number',
    share: 'Share details',
    shareLine: '{{label}}: {{value}}',
    shareFailed: "Sharing didn't work. Copy the details instead.",
  },
};
