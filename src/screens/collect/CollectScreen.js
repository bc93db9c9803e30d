import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {
  CardList,
  ChipGroup,
  EmptyState,
  IconButton,
  icons,
  NoResults,
  Screen,
  SearchField,
} from '../../components';
import {collectStrings as strings} from '../../constants/strings/collect';
import {tw} from '../../constants/theme';
import {filterCollectList} from '../../domain/collect';
import {groupItems} from '../../domain/collections';
import {formatLongDate} from '../../domain/dates';
import {formatMoney, sumAmounts} from '../../domain/money';
import {
  getCustomerSearchText,
  normalizeSearchText,
  searchRecords,
} from '../../domain/search';
import {useStores} from '../../hooks/useStores';
import {FirstSyncState} from '../shared/FirstSyncState';
import {SyncBanner} from '../shared/SyncBanner';
import {CollectRow} from './CollectRow';
import {ProgressCard} from './ProgressCard';
import {useCollectList} from './useCollectList';
import {VisitSheet} from './VisitSheet';

function listFilterOptions(list) {
  return Object.entries(strings.filters).map(([value, label]) => ({
    value,
    label: `${label} ${filterCollectList(list, value).length}`,
  }));
}

function findEntries(entries, query, customers) {
  const entriesByCustomer = groupItems(
    entries,
    entry => entry.agreement.customerId,
  );
  const entriesWithCustomers = entries
    .map(entry => ({
      ...entry,
      customer: customers.getById(entry.agreement.customerId),
      showsGoods: entriesByCustomer.get(entry.agreement.customerId).length > 1,
    }))
    .filter(entry => entry.customer);
  return searchRecords(
    entriesWithCustomers,
    query,
    ({customer}) =>
      `${getCustomerSearchText(customer)} ${normalizeSearchText(customer.addressText ?? '')}`,
  );
}

function buildDaySections(entries) {
  return [...groupItems(entries, entry => entry.date)].map(([date, items]) => ({
    key: date,
    title: formatLongDate(date),
    detail: formatMoney(sumAmounts(items)),
    items,
  }));
}

export const CollectScreen = observer(function CollectScreen() {
  const {customers, clock, sync} = useStores();
  const list = useCollectList();
  const [filter, setFilter] = useState('all');
  const [query, setQuery] = useState(null);
  const [visit, setVisit] = useState(null);
  const openVisit = useCallback(entry => setVisit({entry, isOpen: true}), []);
  const {today} = clock;
  const isSearching = query !== null;
  const entries = findEntries(
    filterCollectList(list, filter),
    query ?? '',
    customers,
  );

  function renderEmptyState() {
    if (!sync.hasRecords) {
      return <FirstSyncState summaryHeight={110} rowCount={5} />;
    }
    if (query) {
      return <NoResults query={query} onClear={() => setQuery('')} />;
    }
    const actions =
      filter === 'all'
        ? [{label: strings.lookAhead, onPress: () => setFilter('week')}]
        : [];
    return (
      <EmptyState
        icon={icons.collect}
        actions={actions}
        {...strings.empty[filter]}
      />
    );
  }

  return (
    <Screen
      title={strings.title}
      eyebrow={formatLongDate(today)}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={isSearching ? icons.close : icons.search}
          label={isSearching ? strings.closeSearch : strings.search}
          variant="tinted"
          style={tw`-mr-1`}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
      banner={
        isSearching && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={strings.searchPlaceholder}
            autoFocus
          />
        )
      }>
      <CardList
        {...(filter === 'week'
          ? {sections: buildDaySections(entries)}
          : {items: entries})}
        renderItem={entry => (
          <CollectRow {...entry} today={today} onSelect={openVisit} />
        )}
        emptyState={renderEmptyState()}
        onRefresh={() => sync.syncNow()}
        header={
          <>
            <SyncBanner />
            {list.customerCount > 0 && !isSearching && (
              <ProgressCard list={list} />
            )}
            {sync.hasRecords && (
              <ChipGroup
                options={listFilterOptions(list)}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
      />
      {visit && (
        <VisitSheet
          {...visit}
          onClose={() => setVisit({...visit, isOpen: false})}
        />
      )}
    </Screen>
  );
});
