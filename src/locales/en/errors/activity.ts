export const activityErrors = {
  invalid_cursor: 'We lost our place in the list. Pull down to refresh it.',
  unknown_month: "Your account wasn't open in that month.",
  invalid_budget_amount: 'Choose a budget between 1 and 1,000,000.',
};
