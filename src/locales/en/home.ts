export const home = {
  greeting: 'Hello, {{name}}',
  invite: 'Invite',
  balance: 'Balance',
  usage:
    'Free transfers {{freeTransfersUsed}}/{{freeTransfersLimit}} · ATM free {{freeAtmWithdrawalsUsed}}/{{freeAtmWithdrawalsLimit}}',
  usageHint: 'Opens your plan',
  topUp: 'Top up',
  send: 'Send',
  cards: 'Cards',
  refreshFailed: "Couldn't refresh · Last updated {{time}}",
  spending: {
    title: 'Spent in {{month}}',
    budget: 'Budget',
    summary: '{{total}} spent in {{month}}. {{categories}}',
    remainder: 'All the rest',
    empty: 'Nothing spent yet',
    emptyDetail: "See this month's budget",
  },
  recent: 'Recent',
  firstUse: {
    title: 'Your account is ready',
    message: 'Add money to start paying with your card and sending to friends.',
    action: 'Add money',
  },
  notices: {
    view: 'View',
    frozen: {
      title: 'Your account is frozen',
      message: "It can receive money, but it can't pay or send.",
      action: 'Get help',
    },
    closing: {
      title: 'Your account is closing',
      message: 'We pay out what is left once nothing is pending.',
    },
    closed: {
      title: 'Your account is closed',
      message: 'You can still read your activity and statements.',
    },
    owed: {
      title: 'You owe {{amount}}',
      message:
        'A card payment was higher than your balance. The next money that comes in repays it.',
    },
  },
};
