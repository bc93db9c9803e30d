export {CustomerSheet} from './CustomerSheet';
export {DateField} from './DateField';
export {DiscardGuard} from './DiscardGuard';
export {FormFooter} from './FormFooter';
export {OnlineButton} from './OnlineButton';
export {PendingBadge} from './PendingBadge';
export {SyncBanner} from './SyncBanner';
