import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Button,
  CardList,
  EmptyState,
  icons,
  Screen,
  SegmentedControl,
} from '../../components';
import {routes} from '../../constants/routes';
import {agreementStrings as strings} from '../../constants/strings/agreements';
import {paymentStrings} from '../../constants/strings/payments';
import {formatDate} from '../../domain/dates';
import {isAgreementOpen, listInstalments} from '../../domain/ledger';
import {useCustomerHistory} from '../../hooks/useCustomerHistory';
import {useStores} from '../../hooks/useStores';
import {getPaymentListProps} from '../payment/paymentList';
import {MissingRecordScreen} from '../shared/MissingRecordScreen';
import {createOptions} from '../shared/options';
import {RejectionNotice} from '../shared/RejectionNotice';
import {SyncBanner} from '../shared/SyncBanner';
import {AgreementCard} from './AgreementCard';
import {AgreementMenu} from './AgreementMenu';
import {InstalmentRow} from './InstalmentRow';
import {TermsCard} from './TermsCard';

const TABS = createOptions(strings.tabs);

function getScheduleListProps(agreement, today) {
  return {
    items: listInstalments(agreement, today),
    keyExtractor: instalment => instalment.seq,
    renderItem: instalment => (
      <InstalmentRow
        instalment={instalment}
        today={today}
        isCancelled={Boolean(agreement.cancelledAt)}
      />
    ),
    emptyState: (
      <EmptyState
        icon={icons.success}
        tone="success"
        title={strings.noInstalmentsTitle}
        message={strings.noInstalmentsMessage}
      />
    ),
  };
}

const AgreementView = observer(function AgreementView({
  agreement,
  customer,
  navigation,
  initialTab = 'schedule',
}) {
  const {clock, sync} = useStores();
  const history = useCustomerHistory(customer.id);
  const [tab, setTab] = useState(initialTab);
  const getListProps = {
    schedule: () => getScheduleListProps(agreement, clock.today),
    payments: () => getPaymentListProps([agreement], history),
    terms: () => ({items: [], footer: <TermsCard agreement={agreement} />}),
  }[tab];

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      headerRight={<AgreementMenu agreement={agreement} customer={customer} />}
      footer={
        isAgreementOpen(agreement) && (
          <Button
            label={paymentStrings.title}
            onPress={() =>
              navigation.navigate(routes.LogPayment, {
                agreementId: agreement.id,
              })
            }
          />
        )
      }>
      <CardList
        {...getListProps()}
        onRefresh={() => sync.syncNow()}
        header={
          <>
            <SyncBanner />
            <RejectionNotice recordId={agreement.id} showsCorrection />
            <AgreementCard
              agreement={agreement}
              subtitle={strings.soldOn(
                customer.fullName,
                formatDate(agreement.saleDate),
              )}
            />
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
          </>
        }
      />
    </Screen>
  );
});

export const AgreementScreen = observer(function AgreementScreen({
  navigation,
  route,
}) {
  const {agreements, customers} = useStores();
  const agreement = agreements.getById(route.params.agreementId);
  const customer = customers.getById(agreement?.customerId);

  if (!customer) {
    return <MissingRecordScreen title={strings.title} />;
  }
  return (
    <AgreementView
      agreement={agreement}
      customer={customer}
      navigation={navigation}
      initialTab={route.params.initialTab}
    />
  );
});
