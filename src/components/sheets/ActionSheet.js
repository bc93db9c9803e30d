import {Card} from '../layout/Card';
import {MenuItem} from '../lists/MenuItem';
import {runAfterDismissal} from './runAfterDismissal';
import {Sheet} from './Sheet';

export function ActionSheet({actions, onClose, ...sheetProps}) {
  function runAction(action) {
    onClose();
    runAfterDismissal(action.onPress);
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
