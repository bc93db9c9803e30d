import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {icons, Notice, ProgressBar} from '../../components';
import {routes} from '../../constants/routes';
import {syncStrings as strings} from '../../constants/strings/sync';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';

const StatusNotice = observer(function StatusNotice() {
  const {sync, outbox} = useStores();
  const {status} = sync;

  if (status === 'idle') {
    return null;
  }
  if (status === 'firstSync') {
    return (
      <Notice
        icon={icons.syncing}
        message={
          sync.hasRecords ? strings.firstSyncHistory : strings.firstSync
        }>
        <ProgressBar
          value={sync.firstSyncFraction}
          max={1}
          accessibilityLabel={strings.firstSyncProgress}
          style={tw`bg-card`}
        />
      </Notice>
    );
  }
  if (status === 'syncing') {
    return (
      <Notice
        icon={icons.syncing}
        message={strings.syncing(outbox.pendingCount)}
      />
    );
  }
  if (status === 'serverError' && sync.error?.code === 'storage_failed') {
    return <Notice tone="danger" message={strings.storageFull} />;
  }
  return (
    <Notice
      tone="warning"
      icon={icons.offline}
      message={strings[status](outbox.pendingCount)}
      actionLabel={sync.isOnline && sync.hasRecords && strings.tryNow}
      onAction={() => sync.syncNow()}
    />
  );
});

export const SyncBanner = observer(function SyncBanner({
  showsFailedItems = true,
}) {
  const navigation = useNavigation();
  const {sync, outbox} = useStores();
  const failedCount = outbox.failedItems.length;

  return (
    <>
      <StatusNotice />
      {showsFailedItems && failedCount > 0 && (
        <Notice
          tone="danger"
          message={strings.failed(failedCount)}
          actionLabel={strings.viewFailed}
          onAction={() => navigation.navigate(routes.Settings)}
        />
      )}
      {sync.isClockWrong && (
        <Notice
          tone="warning"
          icon={icons.clock}
          message={strings.clockWrong}
        />
      )}
    </>
  );
});
