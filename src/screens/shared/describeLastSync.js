import {officeStrings as strings} from '../../constants/strings/office';
import {formatTimeAgo} from '../../domain/relativeTimes';

/** @type {(user: {lastSyncAt?: string}, now: string) => string} */
export function describeLastSync({lastSyncAt}, now) {
  return lastSyncAt
    ? strings.synced(formatTimeAgo(lastSyncAt, now))
    : strings.neverSynced;
}
