import {formatCount} from './counts';

export const collectStrings = {
  title: 'Collect',
  search: 'Search this list',
  closeSearch: 'Close search',
  searchPlaceholder: 'Name, phone or area',
  stillDue: 'still due',
  progress: (paidCount, customerCount) =>
    `${paidCount} of ${formatCount(customerCount, 'customer')} ${paidCount === 1 ? 'has' : 'have'} paid today`,
  filters: {
    all: 'All',
    overdue: 'Overdue',
    due: 'Today',
    promised: 'Promised',
    week: 'Upcoming',
  },
  daysLate: dayCount => `${formatCount(dayCount, 'day')} late`,
  dueToday: 'Due today',
  dueOn: date => `Due ${date}`,
  promisedToday: 'Promised today',
  promisedOn: date => `Promised ${date}`,
  partPaid: 'Part paid today',
  logPayment: amount => `Log payment of ${amount}`,
  promised: 'Promised to pay',
  outcomeSaved: (name, outcome) => `${name}: ${outcome.toLowerCase()}`,
  lookAhead: 'See the next 7 days',
  empty: {
    all: {
      title: 'No one to visit today.',
      message: 'Your customers appear here when a payment is due or promised.',
    },
    overdue: {title: 'No one is overdue.'},
    due: {title: 'Nothing falls due today.'},
    promised: {title: 'No promises for today.'},
    week: {title: 'Nothing falls due in the next 7 days.'},
  },
};
