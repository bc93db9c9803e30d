export {CustomerSheet} from './CustomerSheet';
export {DateField} from './DateField';
export {DiscardGuard} from './DiscardGuard';
export {FirstSyncState} from './FirstSyncState';
export {FormFooter} from './FormFooter';
export {OnlineButton} from './OnlineButton';
export {PendingBadge} from './PendingBadge';
export {SyncBanner} from './SyncBanner';
