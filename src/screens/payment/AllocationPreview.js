import {Badge, Card, DetailRow, Divider, icons} from '../../components';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {getBalance} from '../../domain/ledger';
import {formatAmount, formatMoney} from '../../domain/money';
import {previewAllocation} from '../../domain/payments';

function describeRange(instalments) {
  const firstSeq = instalments[0].seq;
  return instalments.length === 1
    ? strings.instalment(firstSeq)
    : strings.instalmentRange(firstSeq, instalments.at(-1).seq);
}

export function AllocationPreview({agreement, amountPesewas, today}) {
  const instalments = previewAllocation(agreement, amountPesewas, today);
  const paidInstalments = instalments.filter(({status}) => status === 'paid');
  const partPaid = instalments.find(({status}) => status !== 'paid');

  return (
    <Card>
      {paidInstalments.length > 0 && (
        <DetailRow
          label={describeRange(paidInstalments)}
          value={
            <Badge
              label={strings.paidInFull}
              tone="success"
              icon={icons.success}
            />
          }
        />
      )}
      {partPaid && (
        <DetailRow
          label={strings.instalment(partPaid.seq)}
          value={
            <Badge
              tone="warning"
              label={strings.partPaid(
                formatAmount(partPaid.amountPaidPesewas),
                formatAmount(partPaid.amountDuePesewas),
              )}
            />
          }
        />
      )}
      <Divider />
      <DetailRow
        label={strings.balanceAfter}
        value={formatMoney(getBalance(agreement) - amountPesewas)}
      />
    </Card>
  );
}
