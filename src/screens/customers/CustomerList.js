import {observer} from 'mobx-react-lite';
import {useDeferredValue} from 'react';
import {CardList, NoResults} from '../../components';
import {useStores} from '../../hooks/useStores';
import {FirstSyncState} from '../shared/FirstSyncState';
import {CustomerRow} from './CustomerRow';

/** onSelect must keep its identity between renders, or every row renders again. */
export const CustomerList = observer(function CustomerList({
  query,
  filter,
  emptyState,
  onSelect,
  onClearQuery,
}) {
  const {customers, sync} = useStores();
  const deferredQuery = useDeferredValue(query).trim();

  function renderEmptyState() {
    if (!sync.hasRecords) {
      return <FirstSyncState rowCount={7} />;
    }
    return deferredQuery ? (
      <NoResults query={deferredQuery} onClear={onClearQuery} />
    ) : (
      emptyState
    );
  }

  // The key returns the list to its first row for each new search.
  return (
    <CardList
      key={`${filter}:${deferredQuery}`}
      items={customers.search(deferredQuery, filter)}
      renderItem={customer => (
        <CustomerRow customer={customer} onSelect={onSelect} />
      )}
      emptyState={renderEmptyState()}
      onRefresh={() => sync.syncNow()}
    />
  );
});
