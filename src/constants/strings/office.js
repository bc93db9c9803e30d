import {formatCount} from './counts';

export const officeStrings = {
  agent: 'Agent',
  allAgents: 'All agents',
  offlineFigures: moment => `Offline. Last updated: ${moment}.`,
  staleFigures: moment => `Could not update. Last updated: ${moment}.`,
  updatingFigures: moment => `Updating. Last updated: ${moment}.`,
  offlineTitle: 'You are offline',
  offlineMessage: 'This will load when you are back online.',
  showOlder: 'Show older',
  noRate: '–',
  synced: timeAgo => `Synced ${timeAgo}`,
  neverSynced: 'Not synced yet',
  roles: {worker: 'Worker', admin: 'Admin'},
  userStatuses: {active: 'Active', deactivated: 'Deactivated'},
};

export const timeStrings = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'just now',
  ago: (count, unit) => `${formatCount(count, unit)} ago`,
  range: (from, to) => `${from} to ${to}`,
};

export const periodStrings = {
  title: 'Date range',
  names: {
    last12Weeks: 'Last 12 weeks',
    last26Weeks: 'Last 26 weeks',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
  },
  custom: 'Choose dates',
  from: 'From',
  to: 'To',
  apply: 'Show these dates',
  reversed: 'The end date cannot be before the start date.',
  tooLong: 'Choose two years or less.',
};
