import {observer} from 'mobx-react-lite';
import {Card, DetailRow, icons, showToast} from '../../components';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {syncStrings} from '../../constants/strings/sync';
import {formatMoment} from '../../domain/relativeTimes';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';
import {OnlineButton} from '../shared/OnlineButton';

export const SyncCard = observer(function SyncCard() {
  const {clock, outbox, photos, sync} = useStores();
  const syncAction = useSubmit(async () => {
    await sync.syncNow();
    if (sync.isOnline && !sync.error && outbox.unsentCount === 0) {
      showToast(strings.synced);
    }
  });

  return (
    <Card>
      <DetailRow
        label={strings.lastSynced}
        value={
          sync.lastSyncAt
            ? formatMoment(sync.lastSyncAt, clock.today)
            : strings.neverSynced
        }
      />
      <DetailRow
        label={strings.waiting}
        value={
          outbox.pendingCount > 0
            ? syncStrings.formatItemCount(outbox.pendingCount)
            : strings.nothingWaiting
        }
      />
      {photos.pendingCount > 0 && (
        <DetailRow label={strings.photosWaiting} value={photos.pendingCount} />
      )}
      <OnlineButton
        variant="secondary"
        size="small"
        icon={icons.refresh}
        label={strings.syncNow}
        isLoading={syncAction.isSubmitting}
        onPress={syncAction.submit}
      />
    </Card>
  );
});
