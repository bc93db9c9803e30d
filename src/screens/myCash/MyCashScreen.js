import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AmountCard,
  Button,
  CardList,
  Columns,
  EmptyState,
  icons,
  ListSkeleton,
  Screen,
  SegmentedControl,
  StatCard,
} from '../../components';
import {myCashStrings as strings} from '../../constants/strings/myCash';
import {formatAmount} from '../../domain/money';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {SyncBanner} from '../shared';
import {createOptions} from '../shared/options';
import {CollectionRow} from './CollectionRow';
import {HandoverRow} from './HandoverRow';
import {HandoverSheet} from './HandoverSheet';

const TABS = createOptions(strings.tabs);

function TodayTotals({totals}) {
  const describeDeposits = pesewas =>
    pesewas > 0 ? strings.withDeposits(formatAmount(pesewas)) : undefined;

  return (
    <Columns>
      <StatCard
        label={strings.cashToday}
        pesewas={totals.cashPesewas + totals.cashDepositsPesewas}
        caption={describeDeposits(totals.cashDepositsPesewas)}
      />
      <StatCard
        label={strings.momoToday}
        pesewas={totals.momoPesewas + totals.momoDepositsPesewas}
        caption={describeDeposits(totals.momoDepositsPesewas)}
      />
    </Columns>
  );
}

export const MyCashScreen = observer(function MyCashScreen({navigation}) {
  const {cash, payments, sync} = useStores();
  const [tab, setTab] = useState('handovers');
  const sheet = useDisclosure();
  const {heldPesewas, declaredPesewas} = cash;
  const listProps =
    tab === 'handovers'
      ? {
          items: cash.ownHandovers,
          renderItem: item => <HandoverRow handover={item} />,
        }
      : {
          items: payments.ownToday,
          renderItem: item => <CollectionRow payment={item} />,
        };

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<Button label={strings.handOver} onPress={sheet.open} />}>
      <CardList
        {...listProps}
        onRefresh={() => sync.syncNow()}
        emptyState={
          sync.hasRecords ? (
            <EmptyState icon={icons.cash} {...strings.empty[tab]} />
          ) : (
            <ListSkeleton rowCount={3} />
          )
        }
        header={
          <>
            <SyncBanner />
            <AmountCard
              label={strings.cashInHand}
              pesewas={heldPesewas}
              tags={[
                declaredPesewas > 0
                  ? strings.awaiting(formatAmount(declaredPesewas))
                  : strings.withoutMomo,
              ]}
            />
            <TodayTotals totals={payments.todayTotals} />
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
          </>
        }
      />
      {sheet.isOpen && (
        <HandoverSheet
          undeclaredPesewas={Math.max(heldPesewas - declaredPesewas, 0)}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
});
