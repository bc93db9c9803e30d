import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AmountCard,
  CardList,
  CardSkeleton,
  Columns,
  EmptyState,
  icons,
  ListSkeleton,
  Screen,
  StatCard,
} from '../../components';
import {cashStrings as strings} from '../../constants/strings/cash';
import {sumAmounts} from '../../domain/money';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {describeLastSync} from '../shared/describeLastSync';
import {QueryPlaceholder, StaleNotice} from '../shared/QueryState';
import {AgentHandoverRow} from './AgentHandoverRow';
import {CashBalanceRow} from './CashBalanceRow';
import {CountSheet} from './CountSheet';

function CashTotals({balances, label, tag}) {
  const sumField = name => sumAmounts(balances, balance => balance[name]);

  return (
    <>
      <AmountCard
        label={label}
        pesewas={sumField('cashHeldPesewas')}
        tags={[tag]}
      />
      <Columns>
        <StatCard
          label={strings.momo}
          pesewas={sumField('momoTodayPesewas')}
          caption={strings.today}
        />
        <StatCard
          label={strings.momo}
          pesewas={sumField('momoThisMonthPesewas')}
          caption={strings.thisMonth}
        />
      </Columns>
    </>
  );
}

function listCashHolders(balances) {
  return balances
    .filter(
      balance => balance.status === 'active' || balance.cashHeldPesewas !== 0,
    )
    .sort((first, second) => second.cashHeldPesewas - first.cashHeldPesewas);
}

/** The whole firm's cash, or one agent's when the route has a userId. */
export const CashScreen = observer(function CashScreen({navigation, route}) {
  const userId = route.params?.userId;
  const {office, cash} = useStores();
  const query = useQuery(office.getCashBalancesQuery());
  const [countedHandover, setCountedHandover] = useState(null);
  const balances = query.data?.items ?? [];
  const agent = balances.find(balance => balance.userId === userId);
  const handovers = userId ? cash.listHandoversByAgent(userId) : cash.handovers;
  const unconfirmed = handovers.filter(handover => !handover.confirmedAt);
  const sections = [
    {key: 'unconfirmed', title: strings.unconfirmed, items: unconfirmed},
    {
      key: 'agents',
      title: strings.agents,
      items: userId ? [] : listCashHolders(balances),
    },
    {
      key: 'confirmed',
      title: strings.confirmed,
      items: handovers.filter(handover => handover.confirmedAt),
    },
  ];
  const totalsProps = agent
    ? {
        balances: [agent],
        label: strings.heldBy(agent.name),
        tag: describeLastSync(agent, query.fetchedAt),
      }
    : {
        balances,
        label: strings.totalHeld,
        tag: strings.waitingCount(unconfirmed.length),
      };

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}>
      <CardList
        sections={sections}
        keyExtractor={item => item.id ?? item.userId}
        renderItem={item =>
          item.userId ? (
            <CashBalanceRow balance={item} now={query.fetchedAt} />
          ) : (
            <AgentHandoverRow handover={item} onCount={setCountedHandover} />
          )
        }
        header={
          <>
            <StaleNotice query={query} />
            {query.data ? (
              <CashTotals {...totalsProps} />
            ) : (
              <QueryPlaceholder
                query={query}
                skeleton={
                  <>
                    <CardSkeleton height={132} />
                    <ListSkeleton rowCount={4} />
                  </>
                }
              />
            )}
          </>
        }
        footer={
          query.data &&
          handovers.length === 0 && (
            <EmptyState
              icon={icons.cash}
              tone="success"
              title={strings.noHandoversTitle}
              message={strings.noHandoversMessage}
            />
          )
        }
        onRefresh={office.queries.refreshAll}
      />
      {countedHandover && (
        <CountSheet
          handover={countedHandover}
          onClose={() => setCountedHandover(null)}
        />
      )}
    </Screen>
  );
});
