import {observer} from 'mobx-react-lite';
import {ErrorState, ListSkeleton} from '../../components';
import {syncStrings} from '../../constants/strings/sync';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {useStores} from '../../hooks/useStores';

/** Stands in for a list until sync.hasRecords: a skeleton, or the reason why the download stopped. */
export const FirstSyncState = observer(function FirstSyncState({rowCount}) {
  const {sync} = useStores();
  const error = sync.isOnline ? sync.error : {code: 'offline'};

  if (!error) {
    return <ListSkeleton rowCount={rowCount} />;
  }
  return (
    <ErrorState
      title={syncStrings.firstSyncStopped}
      message={getErrorMessage(error)}
      onRetry={() => sync.syncNow()}
    />
  );
});
