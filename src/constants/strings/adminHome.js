import {formatCount} from './counts';

export const adminHomeStrings = {
  profile: 'Settings',
  collectedToday: 'Collected today',
  paymentCount: count => formatCount(count, 'payment'),
  deposits: amount => `+ ${amount} in deposits`,
  collectedThisMonth: 'Collected this month',
  outstanding: 'Outstanding balance',
  overdue: amount => `${amount} overdue`,
  delinquencyRate: 'Delinquency rate',
  delinquentShare: (count, total) =>
    `${count} of ${formatCount(total, 'agreement')}`,
  activeAgreements: 'Active agreements',
  newThisMonth: count => `${count} new this month`,
  tiles: {tasks: 'Tasks', products: 'Products', cash: 'Cash', review: 'Review'},
  collectedInPeriod: 'Collected in this period',
  emptyTitle: 'No sales yet.\nInvite workers or record a sale.',
  inviteWorkers: 'Invite workers',
  recordSale: 'Record a sale',
  checklist: {
    title: 'Get started',
    progress: (count, total) => `${count} of ${total} done`,
    done: 'Done',
    product: {
      title: 'Add a product',
      subtitle: 'What you sell, with its cash price',
    },
    worker: {title: 'Invite a worker', subtitle: 'They join with a code'},
    sale: {
      title: 'Import or record a sale',
      subtitle: 'From Excel or your paper book',
    },
  },
};

export const chartStrings = {
  collections: {
    title: 'Collections per week',
    week: date => `Week of ${date}`,
    empty: 'Nothing was collected in this period.',
    summary: (range, total, bestAmount, bestDate) =>
      `Collections per week, ${range}. ${total} in all. The best week began on ${bestDate}, with ${bestAmount}.`,
  },
  delinquency: {
    title: 'Delinquency trend',
    change: (points, weekCount) =>
      points === 0
        ? `No change in ${formatCount(weekCount, 'week')}`
        : `${points < 0 ? 'Down' : 'Up'} ${formatCount(Math.abs(points), 'point')} in ${formatCount(weekCount, 'week')}`,
    onDate: date => `On ${date}`,
    empty: 'No agreement was delinquent in this period.',
    summary: (firstRate, firstDate, lastRate, lastDate) =>
      `Delinquency trend, from ${firstRate} on ${firstDate} to ${lastRate} on ${lastDate}.`,
  },
  forecast: {
    title: 'Cash flow forecast',
    period: 'Next 90 days',
    periodWithRate: rate => `Next 90 days, at ${rate} on time`,
    byDate: (date, amount) => `By ${date}, with ${amount} that day`,
    arrears: amount => `${amount} already overdue is not included.`,
    empty: 'Nothing is expected in the next 90 days.',
    summary: (monthAmount, totalAmount) =>
      `Cash flow forecast. ${monthAmount} is expected in 30 days, and ${totalAmount} in 90 days.`,
  },
};
