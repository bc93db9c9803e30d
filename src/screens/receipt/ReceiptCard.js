import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Card,
  DetailRow,
  Divider,
  IconButton,
  icons,
  Notice,
  Row,
  showToast,
  Text,
} from '../../components';
import {
  paymentStrings,
  receiptStrings as strings,
} from '../../constants/strings/payments';
import {tw} from '../../constants/theme';
import {formatDateTime, formatShortDate} from '../../domain/dates';
import {formatCoordinates} from '../../domain/location';
import {formatMoney} from '../../domain/money';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';
import {DetailList} from '../shared/DetailList';

function ReceiptNumber({receiptNo}) {
  const {clipboard} = useServices();
  const runAction = useActionRunner();

  async function copyNumber() {
    await clipboard.copyText(receiptNo);
    showToast(strings.copied);
  }

  return (
    <>
      <Row style={tw`-my-1`}>
        <View style={tw`flex-1`}>
          <Text variant="secondary">{strings.number}</Text>
          <Text variant="section">{receiptNo}</Text>
        </View>
        <IconButton
          icon={icons.copy}
          label={strings.copyNumber}
          variant="tinted"
          onPress={() => runAction(copyNumber)}
        />
      </Row>
      <Divider isDashed />
    </>
  );
}

function NextDueRow({summary: {nextDue, arrearsPesewas}, today}) {
  const dueDate = formatShortDate(nextDue.date, today);

  return arrearsPesewas > 0 ? (
    <DetailList
      entries={[
        [strings.overdue, formatMoney(arrearsPesewas)],
        [strings.overdueSince, dueDate],
      ]}
    />
  ) : (
    <DetailRow
      label={strings.nextDue}
      value={strings.dueOn(formatMoney(nextDue.amountPesewas), dueDate)}
    />
  );
}

function BalanceRows({summary, today}) {
  if (!summary) {
    return <Text variant="secondary">{strings.balanceUnknown}</Text>;
  }
  return (
    <>
      <DetailRow
        label={strings.balance}
        value={formatMoney(summary.balancePesewas)}
      />
      {summary.nextDue && <NextDueRow summary={summary} today={today} />}
      {summary.status === 'completed' && (
        <Notice tone="success" message={strings.paidInFull} />
      )}
    </>
  );
}

export const ReceiptCard = observer(function ReceiptCard({receipt}) {
  const {users, clock, session} = useStores();
  const {firm, customer, agreement, payment, summary} = receipt;

  return (
    <Card style={tw`gap-2.5`}>
      {Boolean(payment.receiptNo) && (
        <ReceiptNumber receiptNo={payment.receiptNo} />
      )}
      <DetailList
        entries={[
          [strings.firm, firm.name],
          [strings.customer, customer.fullName],
          [strings.goods, agreement.productName],
          [strings.method, paymentStrings.methods[payment.method]],
          [strings.reference, payment.reference],
          [strings.date, formatDateTime(payment.recordedAt)],
          [strings.receivedBy, users.getName(payment.agentId)],
          [strings.location, session.isAdmin && formatCoordinates(payment)],
        ]}
      />
      {!payment.voidedAt && (
        <>
          <Divider isDashed />
          <BalanceRows summary={summary} today={clock.today} />
        </>
      )}
    </Card>
  );
});
