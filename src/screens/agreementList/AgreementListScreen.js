import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useCallback, useMemo, useState} from 'react';
import {
  CardList,
  Columns,
  DropdownChip,
  EmptyState,
  icons,
  NoResults,
  Row,
  Screen,
  SectionHeader,
  StatCard,
} from '../../components';
import {routes} from '../../constants/routes';
import {agreementListStrings as strings} from '../../constants/strings/agreementList';
import {filterOpenAgreements} from '../../domain/agreementFilters';
import {sumAmounts} from '../../domain/money';
import {useStores} from '../../hooks/useStores';
import {AgentFilter} from '../shared/AgentFilter';
import {FirstSyncState} from '../shared/FirstSyncState';
import {createOptions} from '../shared/options';
import {SyncBanner} from '../shared/SyncBanner';
import {AgreementListRow} from './AgreementListRow';
import {SelectionFooter} from './SelectionFooter';

const FILTER_OPTIONS = createOptions(strings.filters);

function useAgreementEntries(filter, collectorId) {
  const {agreements, clock} = useStores();
  const entries = useMemo(
    () =>
      computed(() =>
        filterOpenAgreements(
          collectorId
            ? agreements.listByCollector(collectorId)
            : agreements.all,
          filter,
          clock.today,
        ),
      ),
    [agreements, clock, filter, collectorId],
  );
  return entries.get();
}

function toggleId(ids, id) {
  const nextIds = new Set(ids);
  return nextIds.delete(id) ? nextIds : nextIds.add(id);
}

function Totals({entries, onSelect}) {
  const sumField = name => sumAmounts(entries, entry => entry.summary[name]);

  return (
    <>
      <Columns>
        <StatCard
          label={strings.balance}
          pesewas={sumField('balancePesewas')}
        />
        <StatCard
          label={strings.overdue}
          pesewas={sumField('arrearsPesewas')}
        />
      </Columns>
      <SectionHeader
        title={strings.count(entries.length)}
        actionLabel={onSelect && strings.startSelecting}
        onAction={onSelect}
      />
    </>
  );
}

export const AgreementListScreen = observer(function AgreementListScreen({
  navigation,
  route,
}) {
  const {filter, collectorId} = route.params;
  const {sync} = useStores();
  const entries = useAgreementEntries(filter, collectorId);
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;
  const toggleAgreement = useCallback(
    id => setSelectedIds(ids => toggleId(ids, id)),
    [],
  );
  const openAgreement = useCallback(
    agreementId => navigation.navigate(routes.Agreement, {agreementId}),
    [navigation],
  );
  const emptyState =
    filter === 'open' && !collectorId ? (
      <EmptyState
        icon={icons.document}
        title={strings.emptyTitle}
        message={strings.emptyMessage}
      />
    ) : (
      <NoResults
        onClear={() =>
          navigation.setParams({filter: 'open', collectorId: undefined})
        }
      />
    );

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      banner={
        <>
          <SyncBanner />
          <Row gap={2}>
            <DropdownChip
              label={strings.filter}
              options={FILTER_OPTIONS}
              value={filter}
              onChange={value => navigation.setParams({filter: value})}
            />
            <AgentFilter
              value={collectorId}
              onChange={value => navigation.setParams({collectorId: value})}
            />
          </Row>
        </>
      }
      footer={
        isSelecting && (
          <SelectionFooter
            listedIds={entries.map(entry => entry.agreement.id)}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )
      }>
      <CardList
        key={`${filter}:${collectorId}`}
        items={entries}
        keyExtractor={entry => entry.agreement.id}
        extraData={selectedIds}
        renderItem={({agreement}) => (
          <AgreementListRow
            agreement={agreement}
            isSelected={selectedIds?.has(agreement.id)}
            onPress={isSelecting ? toggleAgreement : openAgreement}
            onLongPress={toggleAgreement}
          />
        )}
        header={
          entries.length > 0 && (
            <Totals
              entries={entries}
              onSelect={!isSelecting && (() => setSelectedIds(new Set()))}
            />
          )
        }
        emptyState={sync.hasRecords ? emptyState : <FirstSyncState />}
        onRefresh={() => sync.syncNow()}
      />
    </Screen>
  );
});
