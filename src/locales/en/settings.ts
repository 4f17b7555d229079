export const settings = {
  title: 'Settings',
  sections: {
    account: 'Account',
    security: 'Security',
    preferences: 'Preferences',
    support: 'Support',
    data: 'Your data',
  },
  rows: {
    personalDetails: 'Personal details',
    plan: 'Plan',
    invite: 'Invite friends',
    accountDetails: 'Account details',
    statements: 'Statements',
    feesAndLimits: 'Fees and limits',
    appLock: 'App lock',
    password: 'Password',
    devices: 'Devices',
    notifications: 'Notifications',
    language: 'Language',
    help: 'Help',
    protection: 'How your money is protected',
    exportData: 'Export my data',
    requestDeletion: 'Request data deletion',
    closeAccount: 'Close account',
  },
  plans: { free: 'Free', premium: 'Premium' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Florin?',
    message:
      'Your data is removed from this phone. To come back, you need your password and the codes that we send by SMS and e-mail.',
  },
  version: 'Version {{version}} ({{build}})',
  limits: {
    thisMonth: 'Left this month',
    resets: 'Resets on {{date}}',
    sending: 'Sending',
    topUps: 'Debit card top-ups',
    freeTransfers: 'Free member transfers',
    freeWithdrawals: 'Free ATM withdrawals',
    ofTotal: 'of {{total}}',
    perPayment: '{{minimum}} to {{maximum}} at a time',
    fees: 'Fees',
    free: 'Free',
    accountAndCard: 'Account and virtual card',
    addingMoney: 'Adding money',
    bankTransfer: 'Bank transfer',
    memberTransfer: 'Member transfer',
    atmWithdrawal: 'ATM withdrawal',
    afterFree_one: 'After {{count}} free a month',
    afterFree_other: 'After {{count}} free a month',
    worldTransfer: 'World transfer',
    worldMinimum: 'At least {{amount}}',
    percent: '{{value}}%',
    physicalCard: 'Physical card',
    physicalCardDetail: 'Once for each card',
  },
  protection: {
    title: 'How your money is protected',
    description:
      'Florin is an e-money account, not a bank account. This is what that means for you.',
    separate: {
      title: 'Kept apart',
      text: 'Under {{region}} safeguarding rules, your money is held separately from the money of the company that runs Florin.',
    },
    notLent: {
      title: 'Never lent',
      text: 'Your balance is not lent to anyone, and you can take it out whenever you like.',
    },
    noGuarantee: {
      title: 'No deposit guarantee',
      text: 'E-money is not covered by {{scheme}}. If the company fails, you are repaid from the safeguarded money. That can take longer than with a bank, and the costs of the procedure may be deducted.',
    },
    regions: { EUR: 'EU', GBP: 'UK' },
    schemes: {
      EUR: 'a deposit guarantee scheme',
      GBP: 'the Financial Services Compensation Scheme',
    },
    operator: 'Florin is operated by {{legalName}}.',
    terms: 'Read the terms',
  },
  help: {
    title: 'Help',
    questions: 'Common questions',
    contact: 'Write to us',
    email: 'E-mail',
    emailAction: 'Contact support',
    emailSubject: 'Help with my account',
    transactionSubject: 'Help with transaction {{transactionId}}',
    safety:
      'Our support team never asks for your password, your code or your PIN.',
    topics: {
      unknownPayment: {
        question: "I don't recognise a payment",
        answer:
          "Freeze your card in Cards straight away. A shop can appear under its company name, so check the date and amount. If it wasn't you, write to us.",
      },
      pending: {
        question: 'Why is a payment pending?',
        answer:
          'A shop reserves the amount first and collects it later. If it never does, the money comes back by itself. A transfer is pending until the other bank confirms it.',
      },
      wrongTransfer: {
        question: 'I sent money to the wrong person',
        answer:
          "A completed transfer can't be cancelled in the app. Ask the person to send it back, and write to us with its date and amount.",
      },
      lostCard: {
        question: 'I lost my card or my phone',
        answer:
          'For a card, open Cards and freeze it or report it lost. For a phone, open Florin on another one and choose “Lost your phone?” on the sign-in screen.',
      },
      salary: {
        question: 'How do I receive my salary?',
        answer:
          'Give your employer the details under Settings, Account details. You can copy or share them from there.',
      },
    },
  },
};
