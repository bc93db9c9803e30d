import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {CardSkeleton, ErrorState, ListSkeleton} from '../../components';
import {syncStrings} from '../../constants/strings/sync';
import {tw} from '../../constants/theme';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {useStores} from '../../hooks/useStores';

/** Stands in for a list, and any summary card above it, until sync.hasRecords: a skeleton, or the reason why the download stopped. */
export const FirstSyncState = observer(function FirstSyncState({
  summaryHeight,
  rowCount,
}) {
  const {sync} = useStores();
  const error = sync.isOnline ? sync.error : {code: 'offline'};

  if (!error) {
    return (
      <View style={tw`gap-3`}>
        {summaryHeight > 0 && <CardSkeleton height={summaryHeight} />}
        <ListSkeleton rowCount={rowCount} />
      </View>
    );
  }
  return (
    <ErrorState
      title={syncStrings.firstSyncStopped}
      message={getErrorMessage(error)}
      onRetry={() => sync.syncNow()}
    />
  );
});
