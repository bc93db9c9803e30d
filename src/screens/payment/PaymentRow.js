import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Amount,
  Badge,
  DetailLine,
  icons,
  IconTile,
  ListRow,
} from '../../components';
import {routes} from '../../constants/routes';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {formatDate, formatTime} from '../../domain/dates';
import {getPaymentDate} from '../../domain/payments';
import {useStores} from '../../hooks/useStores';
import {PendingBadge} from '../shared/PendingBadge';
import {METHOD_TILES} from './methods';

function describePayment(payment, agentName) {
  if (payment.voidedAt) {
    return {
      leading: <IconTile icon={icons.voided} tone="neutral" />,
      subtitle: payment.voidReason,
      caption: <Badge label={strings.voided} />,
    };
  }
  if (payment.kind === 'opening') {
    return {
      leading: <IconTile icon={icons.document} tone="neutral" />,
      subtitle: strings.openingAmount,
    };
  }
  const parts = [
    payment.kind === 'deposit' && strings.deposit,
    strings.methods[payment.method],
    agentName,
  ];
  return {
    leading: <IconTile {...METHOD_TILES[payment.method]} />,
    subtitle: <DetailLine parts={parts} />,
    caption: payment.isPending ? (
      <PendingBadge />
    ) : (
      formatTime(payment.recordedAt)
    ),
  };
}

/** payment is an entry of listMoneyReceived. goods is given when the customer has several agreements. */
export const PaymentRow = observer(function PaymentRow({payment, goods}) {
  const navigation = useNavigation();
  const {users} = useStores();
  const {id, kind, customerId, agreementId} = payment;
  const receiptParams =
    kind === 'deposit'
      ? {customerId, agreementId}
      : {customerId, paymentId: id};

  return (
    <ListRow
      {...describePayment(payment, users.getName(payment.agentId))}
      title={formatDate(getPaymentDate(payment))}
      footer={goods && <Badge label={goods} />}
      value={
        <Amount
          pesewas={payment.amountPesewas}
          isVoided={Boolean(payment.voidedAt)}
        />
      }
      onPress={
        kind === 'opening'
          ? undefined
          : () => navigation.navigate(routes.Receipt, receiptParams)
      }
    />
  );
});
