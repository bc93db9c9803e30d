import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components';
import {recordStrings} from '../../constants/strings/records';
import {useStores} from '../../hooks/useStores';

import {describeOutboxItem} from '../settings/describeOutboxItem';

/** Says why the server refused a record. With showsCorrection it offers the form, if an edit can help. */
export const RejectionNotice = observer(function RejectionNotice({
  recordId,
  showsCorrection,
}) {
  const navigation = useNavigation();
  const root = useStores();
  const item = root.outbox.failedItems.find(
    failed => failed.recordId === recordId && failed.status !== 'failed',
  );

  if (!item) {
    return null;
  }
  const {reason, correctionRoute} = describeOutboxItem(item, root);
  return (
    <Notice
      tone="danger"
      message={recordStrings.rejected(reason)}
      actionLabel={showsCorrection && correctionRoute && recordStrings.correct}
      onAction={() =>
        navigation.navigate(correctionRoute, {outboxItemId: item.id})
      }
    />
  );
});
