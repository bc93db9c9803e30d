import {observer} from 'mobx-react-lite';
import {EmptyState, ErrorState, ListSkeleton, Notice} from '../../components';
import {paymentStrings} from '../../constants/strings/payments';
import {recordStrings} from '../../constants/strings/records';
import {useStores} from '../../hooks/useStores';

/** The footer of a history list: why rows may be missing, or the empty state when there are none. */
export const HistoryStatus = observer(function HistoryStatus({
  history,
  isEmpty,
  ...emptyStateProps
}) {
  const {sync} = useStores();

  if (history.status === 'error') {
    return (
      <ErrorState
        message={recordStrings.historyFailed}
        onRetry={history.reload}
      />
    );
  }
  if (history.status !== 'ready') {
    return <ListSkeleton rowCount={3} />;
  }
  if (!sync.hasHistory) {
    return <Notice message={paymentStrings.historySyncing} />;
  }
  return isEmpty ? <EmptyState {...emptyStateProps} /> : null;
});
