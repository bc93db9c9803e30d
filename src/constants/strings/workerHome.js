import {formatCount} from './counts';

export const workerHomeStrings = {
  greeting: name => `Hello, ${name}`,
  profile: 'Your settings',
  collectedToday: 'Collected today',
  paymentCount: count => formatCount(count, 'payment'),
  stillCounting: 'So far, still downloading',
  cashInHand: amount => `Cash in hand ${amount}`,
  tasks: 'Today’s tasks',
  seeAll: 'See all',
  seeAllCount: count => `See all ${count}`,
  noTasks: 'No tasks for today',
  noTasksDetail: 'Tasks from the office appear here.',
  toVisit: count => `${formatCount(count, 'customer')} to visit`,
  allVisited: 'Today’s visits are done',
  noVisits: 'Nothing to collect today',
  due: amount => `${amount} still due`,
  lookAhead: 'See who is due this week',
};
