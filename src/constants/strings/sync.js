import {formatCount} from './counts';

const formatItemCount = count => formatCount(count, 'item');

const withPendingCount = (status, count) =>
  count > 0 ? `${status} ${formatItemCount(count)} waiting to sync.` : status;

export const syncStrings = {
  formatItemCount,
  offline: count =>
    count > 0
      ? withPendingCount('Offline.', count)
      : 'Offline. You can keep working.',
  noData: count =>
    withPendingCount('Connected, but no data is getting through.', count),
  serverError: count =>
    withPendingCount('Kakra cannot be reached. Trying again.', count),
  storageFull: 'This phone’s storage is full. Free some space to keep syncing.',
  syncing: count =>
    count > 0 ? `Syncing ${formatItemCount(count)}…` : 'Syncing…',
  firstSync: 'Downloading your firm’s records…',
  firstSyncHistory: 'Ready to use. Downloading older payments…',
  firstSyncStopped: 'Your records are not here yet',
  tryNow: 'Try now',
  firstSyncProgress: 'Download progress',
  failed: count => `${formatItemCount(count)} could not be sent.`,
  viewFailed: 'View',
  clockWrong:
    'This phone’s date or time is wrong. Correct it in the phone’s settings, so that receipts show the right day.',
  notSynced: 'Not synced',
};
