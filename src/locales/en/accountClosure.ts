export const accountClosure = {
  signOut: 'Sign out',
  contactSupport: 'Contact support',
  notices: {
    owed: 'You owe {{amount}} for a card payment. Repay it so that your account can close.',
    owedAction: 'Top up',
    subscription:
      "Closing doesn't stop your Premium subscription in the store.",
    subscriptionAction: 'Cancel it first',
    payableTitle: 'We owe you {{amount}}',
    payable:
      'It arrived after your account closed. Tell us where to send it. We erase nothing until you have it.',
  },
  export: {
    title: 'Export my data',
    headline: 'Your data, in one file',
    description: 'A JSON file that you can keep or take to another service.',
    profile: 'You and your devices',
    profileHint: 'Personal details, identity checks and settings',
    money: 'Your money',
    moneyHint: 'Every transaction, transfer, payee and budget',
    cards: 'Cards and plan',
    cardsHint: 'Never a full card number or a PIN',
    warning: 'The file is not encrypted. Keep it somewhere private.',
    action: 'Export my data',
    done: 'Your data was exported',
  },
  deletion: {
    title: 'Delete my data',
    headline: 'Request data deletion',
    description:
      'Deletion needs a zero balance and closes your account. We keep only the records that the law requires.',
    prospectDescription:
      "You don't have an account yet, so we delete everything: your contact details and any identity documents.",
    closes: 'Your account closes now',
    closesHint: 'Your cards and account number stop working',
    erased: 'What we erase',
    erasedHint: 'Contact details, devices, payees, budgets and settings',
    kept: 'What the law makes us keep',
    keptHint:
      'Identity and payment records, until {{date}}. Then they are deleted too.',
    exportFirst: 'Export my data first',
    balance:
      'You still have {{amount}}. We pay it out to your bank account first.',
    pending:
      'A payment is still pending. You can ask for deletion once it has finished.',
    closing:
      'Your account is closing. You can ask for deletion once it is closed.',
    payOut: 'Pay out and close',
    viewProgress: 'View progress',
    action: 'Request data deletion',
    confirmTitle: 'Delete your data?',
    confirmMessage:
      "This can't be undone. To use Florin again, you would have to sign up again.",
    confirm: 'Delete my data',
    doneTitle: 'Deletion requested',
    doneDescription: "We've sent you a confirmation by e-mail.",
    prospectDoneDescription:
      'Everything that we hold about you is being deleted.',
    requestedOn: 'Requested',
    erasedOn: 'Data erased',
    keptUntil: 'Legal records kept until',
  },
  close: {
    title: 'Close account',
    headline: 'Before you go',
    description: "Closing is free and can't be undone.",
    cards: 'Your cards stop working',
    cardsHint: 'Move any subscriptions to another card',
    incoming: 'New bank transfers go back',
    incomingHint: 'Give your employer your new details',
    remainder: 'We pay out your {{amount}}',
    remainderHint: 'To your bank account, free, once nothing is pending',
    empty: 'Nothing to pay out',
    emptyHint: 'Your balance is {{amount}}',
    chooseBank: 'Choose a bank account',
    action: 'Close my account',
    confirmTitle: 'Close your account?',
    confirmMessage: "Your cards stop working now. This can't be undone.",
    confirm: 'Close account',
  },
  payout: {
    heading: 'Where should we send your {{amount}}?',
    description: 'Choose a bank account in your name, or add one.',
    confirmTitle: 'Pay out and close?',
    confirmMessage:
      "We send your remaining {{amount}} to {{name}} and close your account. This can't be undone.",
    confirm: 'Pay out and close',
  },
  progress: {
    headline: 'Your account is closing',
    description: "You can leave the app. We'll e-mail you when it is done.",
    actionHeadline: 'One more step',
    payoutFailed:
      "The payout to {{name}} didn't go through. Your {{amount}} is safe here.",
    beneficiaryNeeded:
      '{{amount}} is left in your account. Tell us where to send it.',
    cards: 'Cards cancelled',
    pending: 'Pending payments settled',
    pendingHint: 'Card payments can take up to 7 days',
    payout: 'Remainder paid out',
    payoutHint: '{{amount}} on its way to {{name}}',
    closed: 'Account closed',
    states: { done: 'done', current: 'in progress', upcoming: 'to do' },
  },
  closed: {
    title: 'Your account is closed',
    description: 'Thank you for using Florin.',
    paidOut: 'We sent {{amount}} to {{name}}.',
    statements: 'Download statements',
  },
};
