import {Badge, icons} from '../../components';
import {syncStrings} from '../../constants/strings/sync';

export function PendingBadge() {
  return (
    <Badge tone="warning" icon={icons.clock} label={syncStrings.notSynced} />
  );
}
