import {formatCount} from './counts';

export const agreementListStrings = {
  title: 'Agreements',
  filter: 'Show',
  filters: {
    open: 'All open',
    active: 'Active',
    delinquent: 'Delinquent',
    late1: '1–7 days late',
    late8: '8–30 days late',
    late31: '31–60 days late',
    late61: '61–90 days late',
    late91: 'Over 90 days late',
  },
  count: count => formatCount(count, 'agreement'),
  balance: 'Balance',
  overdue: 'Overdue',
  daysLate: count => `${formatCount(count, 'day')} late`,
  upToDate: 'Up to date',
  emptyTitle: 'No open agreements.',
  emptyMessage: 'An agreement is listed here until it is paid up or cancelled.',
  startSelecting: 'Change collector',
  selected: count => `${count} selected`,
  selectAll: 'Select all',
  selectNone: 'Clear',
  reassign: 'Reassign',
  chooseCollector: count => `Who collects ${formatCount(count, 'agreement')}?`,
  newCollector: 'New collector',
  collectorRequired: 'Choose a collector.',
  pastPayments: 'Past payments stay with whoever received them.',
  reassigned: (count, name) =>
    `${name} now collects ${formatCount(count, 'agreement')}`,
};
