export const activityStrings = {
  title: 'Activity',
  live: 'Live',
  reconnecting: 'Reconnecting',
  offline: 'Offline',
  type: 'Type',
  allTypes: 'All types',
  types: {sale: 'Sales', payment: 'Payments', interaction: 'Visits and notes'},
  collected: amount => `${amount} collected`,
  sale: 'Sale',
  promise: date => `Promise for ${date}`,
  cancelled: 'cancelled',
  emptyTitle: 'No activity yet.',
  emptyMessage:
    'Sales, payments and visits appear here as your workers record them.',
  noPaymentsTitle: 'No payments in this period.',
};
