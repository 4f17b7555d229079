export const statements = {
  title: 'Statements',
  accountDetails: 'Account details',
  accountDetailsHint: 'A PDF for an employer or landlord',
  accountDetailsFileName: 'Florin-account-details',
  fileName: 'Florin-statement-{{month}}',
  closingBalance: 'Closing balance {{amount}}',
  inProgress: 'This month so far',
  finalHint:
    'The PDF is the official statement. The CSV opens in a spreadsheet.',
  interimHint: "This month isn't over, so the statement runs up to today.",
  share: {
    pdf: 'Share PDF',
    csv: 'Share CSV',
  },
};
