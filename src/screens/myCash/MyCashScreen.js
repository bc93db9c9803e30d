import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AmountCard,
  Button,
  CardList,
  Columns,
  EmptyState,
  icons,
  Notice,
  Screen,
  SegmentedControl,
  StatCard,
} from '../../components';
import {myCashStrings as strings} from '../../constants/strings/myCash';
import {formatAmount} from '../../domain/money';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {FirstSyncState} from '../shared/FirstSyncState';
import {createOptions} from '../shared/options';
import {SyncBanner} from '../shared/SyncBanner';
import {CollectionRow} from './CollectionRow';
import {HandoverRow} from './HandoverRow';
import {HandoverSheet} from './HandoverSheet';

const TABS = createOptions(strings.tabs);

function TotalCard({label, paymentsPesewas, depositsPesewas}) {
  return (
    <StatCard
      label={label}
      pesewas={paymentsPesewas + depositsPesewas}
      caption={
        depositsPesewas > 0 &&
        strings.withDeposits(formatAmount(depositsPesewas))
      }
      isExact
    />
  );
}

function TodayTotals({totals}) {
  return (
    <Columns>
      <TotalCard
        label={strings.cashToday}
        paymentsPesewas={totals.cashPesewas}
        depositsPesewas={totals.cashDepositsPesewas}
      />
      <TotalCard
        label={strings.momoToday}
        paymentsPesewas={totals.momoPesewas}
        depositsPesewas={totals.momoDepositsPesewas}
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

  if (!sync.hasRecords) {
    return (
      <Screen title={strings.title} onBack={navigation.goBack}>
        <SyncBanner />
        <FirstSyncState summaryHeight={132} rowCount={3} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<Button label={strings.handOver} onPress={sheet.open} />}>
      <CardList
        {...listProps}
        onRefresh={() => sync.syncNow()}
        emptyState={<EmptyState icon={icons.cash} {...strings.empty[tab]} />}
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
            {!sync.hasHistory && <Notice message={strings.stillCounting} />}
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
