import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  CardList,
  IconButton,
  icons,
  Screen,
  SegmentedControl,
} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings as strings} from '../../constants/strings/customers';
import {sortAgreements} from '../../domain/agreements';
import {isAgreementOpen} from '../../domain/ledger';
import {useCustomerHistory} from '../../hooks/useCustomerHistory';
import {useStores} from '../../hooks/useStores';
import {getPaymentListProps} from '../payment/paymentList';
import {HistoryStatus} from '../shared/HistoryStatus';
import {MissingRecordScreen} from '../shared/MissingRecordScreen';
import {createOptions} from '../shared/options';
import {RejectionNotice} from '../shared/RejectionNotice';
import {SyncBanner} from '../shared/SyncBanner';
import {AgreementCards} from './AgreementCards';
import {CustomerHeader} from './CustomerHeader';
import {DetailsCard} from './DetailsCard';
import {HistoryHeader} from './HistoryHeader';
import {InteractionRow} from './InteractionRow';
import {PortfolioActions} from './PortfolioActions';

const TABS = createOptions(strings.tabs);

function getNoteListProps(history) {
  return {
    items: history.interactions,
    renderItem: interaction => <InteractionRow interaction={interaction} />,
    footer: (
      <HistoryStatus
        history={history}
        isEmpty={history.interactions.length === 0}
        icon={icons.note}
        title={strings.noNotesTitle}
        message={strings.noNotesMessage}
      />
    ),
  };
}

export const PortfolioScreen = observer(function PortfolioScreen({
  navigation,
  route,
}) {
  const {customerId, initialTab = 'payments'} = route.params;
  const root = useStores();
  const history = useCustomerHistory(customerId);
  const [tab, setTab] = useState(initialTab);
  const customer = root.customers.getById(customerId);

  if (!customer) {
    return <MissingRecordScreen title={strings.title} />;
  }
  const agreements = sortAgreements(
    root.agreements.listByCustomer(customerId),
    root.clock.today,
  );
  const getListProps = {
    payments: () => getPaymentListProps(agreements, history),
    notes: () => getNoteListProps(history),
    details: () => ({items: [], footer: <DetailsCard customer={customer} />}),
  }[tab];

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={icons.edit}
          label={strings.edit}
          onPress={() => navigation.navigate(routes.CustomerForm, {customerId})}
        />
      }
      footer={
        <PortfolioActions
          customerId={customerId}
          hasBalance={agreements.some(isAgreementOpen)}
        />
      }>
      <CardList
        {...getListProps()}
        onRefresh={() => root.sync.syncNow()}
        header={
          <>
            <SyncBanner />
            <RejectionNotice recordId={customerId} showsCorrection />
            <CustomerHeader customer={customer} />
            <AgreementCards agreements={agreements} />
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
            {tab === 'payments' && agreements.length > 0 && (
              <HistoryHeader
                customer={customer}
                agreements={agreements}
                payments={history.payments}
              />
            )}
          </>
        }
      />
    </Screen>
  );
});
