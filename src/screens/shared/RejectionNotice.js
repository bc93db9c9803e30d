import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Notice} from '../../components';
import {recordStrings} from '../../constants/strings/records';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {useStores} from '../../hooks/useStores';

/** Says why the server refused a record. With formRoute it offers the form that corrects it. */
export const RejectionNotice = observer(function RejectionNotice({
  recordId,
  formRoute,
}) {
  const navigation = useNavigation();
  const item = useStores().outbox.failedItems.find(
    failed => failed.recordId === recordId && failed.status === 'rejected',
  );

  if (!item) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={recordStrings.rejected(getErrorMessage(item.lastError))}
      actionLabel={formRoute && recordStrings.correct}
      onAction={() => navigation.navigate(formRoute, {outboxItemId: item.id})}
    />
  );
});
