import {formatCount} from './counts';

export const workerStrings = {
  title: 'Workers',
  invite: 'Invite',
  sortBy: 'Sort by',
  orders: {
    collected: 'Most collected',
    sales: 'Most sales',
    onTime: 'Best on-time rate',
    tasks: 'Most open tasks',
    lastSync: 'Longest since sync',
    name: 'Name',
  },

  deactivatedSince: date => `Since ${date}`,
  collected: 'collected',
  collectedShare: 'Collected this month, against the best',
  sales: count => (count === 1 ? 'sale' : 'sales'),
  onTime: 'on time',
  openTasks: count => (count === 1 ? 'open task' : 'open tasks'),
  emptyTitle: 'No workers yet.',
  emptyMessage:
    'Invite the people who sell and collect for you. Each joins on their own phone with a code.',
  inviteWorker: 'Invite a worker',

  detailTitle: 'Worker',
  login: 'Signs in with',
  onTimeRate: 'On-time rate',
  onTimePeriod: 'Last 90 days',
  cashHeld: 'Cash held',
  cashCaption: 'Not yet handed in',
  stillCollecting: count =>
    `${formatCount(count, 'open agreement')} with no active collector.`,
  reassign: 'Reassign',
  tasks: 'Tasks',
  assignTask: 'Assign a task',
  noTasks: 'No tasks assigned.',
  moreTasks: count => `${count} more under Tasks`,
};

export const accessStrings = {
  title: 'Access',
  resetCode: {
    action: 'Issue a reset code',
    detail: 'For a forgotten password',
    title: 'Password reset code',
    message: (name, time) =>
      `${name} taps “Forgot password?” on the sign-in screen and enters this code. It works once, until ${time}.`,
    shareMessage: (code, login) =>
      `Your Kakra reset code is ${code}. In the app, tap "Forgot password?" and enter it with ${login} and a new password.`,
  },
  signOut: {
    action: 'Sign out a lost phone',
    detail: 'Removes your firm’s data',
    title: 'Sign out their phones?',
    message: name =>
      `When a phone of ${name} next connects, it signs out and deletes your customers’ details and photos. ${name} can sign in again with their password.`,
    confirm: 'Sign out phones',
    done: 'Phones signed out',
  },
  makeAdmin: {
    action: 'Make an Admin',
    title: 'Make an Admin?',
    message: name =>
      `${name} will see all of the firm’s figures, and can void payments and manage workers, including you.`,
    confirm: 'Make Admin',
    done: 'Role changed',
  },
  makeWorker: {
    action: 'Make a worker',
    title: 'Make a worker?',
    message: name =>
      `${name} will sell and collect, and no longer see the firm’s figures.`,
    confirm: 'Make worker',
    done: 'Role changed',
  },
  reactivate: {
    action: 'Reactivate',
    title: 'Reactivate this worker?',
    message: name => `${name} can sign in again with their password.`,
    confirm: 'Reactivate',
    done: 'Worker reactivated',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate this worker?',
    message: name =>
      `${name} is signed out at the next sync. Anything recorded before now still reaches you.`,
    cashHeld: (name, amount) => `${name} still holds ${amount} in cash.`,
    collector: count =>
      `Who takes over ${formatCount(count, 'open agreement')}?`,
    decideLater: 'Decide later',
    confirm: 'Deactivate',
    done: 'Worker deactivated',
  },
};

export const inviteStrings = {
  title: 'Invite a worker',
  introduction:
    'You get a code to pass on. They enter it in Kakra on their own phone and choose a password.',
  login: 'Their email or phone',
  loginHint: 'They will sign in with this.',
  role: 'Role',
  roleHints: {
    worker: 'Registers customers, sells and collects.',
    admin: 'Also sees every figure, voids payments and manages workers.',
  },
  create: 'Create invite',
  readyTitle: 'Invite ready',
  instructions: (login, date) =>
    `For ${login}. They tap “I have an invite code” in Kakra and enter it by ${date}.`,
  shareMessage: (firmName, code, login, date) =>
    `Join ${firmName} on Kakra. Open the app, tap "I have an invite code" and enter ${code} by ${date}. After that, sign in with ${login}.`,
  pending: 'Waiting to join',
  pendingDetail: (role, date) => `${role} · until ${date}`,
  sheetTitle: 'Invite',
  revoke: 'Revoke invite',
  revoked: 'Invite revoked',
};

export const codeStrings = {
  copy: 'Copy code',
  copied: 'Code copied',
  share: 'Share',
};
