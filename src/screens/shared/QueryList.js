import {observer} from 'mobx-react-lite';
import {Button, CardList, ListSkeleton} from '../../components';
import {officeStrings as strings} from '../../constants/strings/office';
import {QueryPlaceholder, StaleNotice} from './QueryState';

/** A CardList with the loading, error, offline and paging states of its query. */
export const QueryList = observer(function QueryList({
  query,
  header,
  footer,
  emptyState,
  ...listProps
}) {
  const moreButton = query.nextCursor && (
    <Button
      variant="link"
      label={strings.showOlder}
      isLoading={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );

  return (
    <CardList
      {...listProps}
      header={
        (query.isStale || header) && (
          <>
            <StaleNotice query={query} />
            {header}
          </>
        )
      }
      footer={moreButton || footer}
      emptyState={
        query.data ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
        )
      }
      onRefresh={query.refresh}
      // FlashList calls this again after every render, so a failure would repeat without pause.
      onEndReached={query.error ? undefined : query.loadMore}
    />
  );
});
