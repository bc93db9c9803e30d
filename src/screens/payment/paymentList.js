import {icons} from '../../components';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {listMoneyReceived} from '../../domain/history';
import {HistoryStatus} from '../shared/HistoryStatus';
import {PaymentRow} from './PaymentRow';

/** CardList props for the money received on agreements. history comes from useCustomerHistory. */
export function getPaymentListProps(agreements, history) {
  const items =
    history.status === 'ready'
      ? listMoneyReceived(agreements, history.payments)
      : [];
  const getGoods = payment =>
    agreements.length > 1
      ? agreements.find(({id}) => id === payment.agreementId).productName
      : undefined;

  return {
    items,
    renderItem: payment => (
      <PaymentRow payment={payment} goods={getGoods(payment)} />
    ),
    footer: (
      <HistoryStatus
        history={history}
        isEmpty={items.length === 0}
        icon={icons.receipt}
        title={strings.noPaymentsTitle}
        message={strings.noPaymentsMessage}
      />
    ),
  };
}
