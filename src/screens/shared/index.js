export {CustomerSheet} from './CustomerSheet';
export {DateField} from './DateField';
export {DiscardGuard} from './DiscardGuard';
export {OnlineButton} from './OnlineButton';
export {SyncBanner} from './SyncBanner';
