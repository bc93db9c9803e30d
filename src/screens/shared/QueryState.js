import {observer} from 'mobx-react-lite';
import {EmptyState, ErrorState, icons, Notice} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {officeStrings as strings} from '../../constants/strings/office';
import {formatMoment} from '../../domain/relativeTimes';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {useStores} from '../../hooks/useStores';

/** Takes the place of a query's content until it has data. */
export const QueryPlaceholder = observer(function QueryPlaceholder({
  query,
  skeleton,
}) {
  const {sync} = useStores();

  if (!query.error) {
    return skeleton;
  }
  if (!sync.isOnline) {
    return (
      <EmptyState
        icon={icons.offline}
        tone="neutral"
        title={strings.offlineTitle}
        message={strings.offlineMessage}
      />
    );
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={query.refresh}
    />
  );
});

/** Gives the time of figures that cannot be updated; otherwise renders children. */
export const StaleNotice = observer(function StaleNotice({query, children}) {
  const {sync, clock} = useStores();

  if (!query.isStale) {
    return children;
  }
  const moment = formatMoment(query.fetchedAt, clock.today);
  if (sync.isOnline && !query.error) {
    return (
      <Notice icon={icons.syncing} message={strings.updatingFigures(moment)} />
    );
  }
  return sync.isOnline ? (
    <Notice
      tone="warning"
      message={strings.staleFigures(moment)}
      actionLabel={commonStrings.tryAgain}
      onAction={query.refresh}
    />
  ) : (
    <Notice
      tone="warning"
      icon={icons.offline}
      message={strings.offlineFigures(moment)}
    />
  );
});
