export const activity = {
  title: 'Activity',
  search: 'Search by name, note or amount',
  filters: {
    all: 'All',
    in: 'Money in',
    out: 'Money out',
    category: 'Category',
    allCategories: 'All categories',
  },
  empty: {
    title: 'No activity yet',
    message: 'Payments and transfers appear here.',
    action: 'Top up',
  },
  noMatch: {
    title: 'Nothing found',
    queryMessage:
      'Nothing matches “{{query}}”. Try a name, a note or an amount.',
    filterMessage: 'No transactions match these filters.',
    action: 'Show everything',
  },
  olderOffline: "Older transactions will load when you're back online.",
  olderFailed: "We couldn't load the rest",
  spentHere: 'Spent here in {{month}}',
  merchantTotal_one: '{{amount}} · once',
  merchantTotal_other: '{{amount}} · {{count}} times',
};
