import {Card} from '../layout/Card';
import {MenuItem} from '../lists/MenuItem';
import {Sheet} from './Sheet';

// iOS refuses to present a sheet or the share dialog while this one is being dismissed.
const DISMISS_DELAY_MS = 120;

export function ActionSheet({actions, onClose, ...sheetProps}) {
  function runAction(action) {
    onClose();
    setTimeout(() => action.onPress(), DISMISS_DELAY_MS);
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <Card isList>
        {actions.filter(Boolean).map(action => (
          <MenuItem
            key={action.label}
            {...action}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
