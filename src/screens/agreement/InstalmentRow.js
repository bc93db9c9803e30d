import {Avatar, Badge, icons, ListRow} from '../../components';
import {agreementStrings as strings} from '../../constants/strings/agreements';
import {formatDate} from '../../domain/dates';
import {formatAmount} from '../../domain/money';

const STATUS_BADGES = {
  paid: {tone: 'success', icon: icons.success},
  partial: {tone: 'warning', icon: icons.clock},
  overdue: {tone: 'danger', icon: icons.warning},
  pending: {tone: 'neutral'},
};

function describeAmount({status, amountPaidPesewas, amountDuePesewas}) {
  const amountDue = formatAmount(amountDuePesewas);
  if (amountPaidPesewas === 0) {
    return amountDue;
  }
  return status === 'paid'
    ? strings.instalmentPaid(amountDue)
    : strings.instalmentPartPaid(formatAmount(amountPaidPesewas), amountDue);
}

export function InstalmentRow({instalment, isCancelled}) {
  const isDropped = isCancelled && instalment.status !== 'paid';
  const badge = isDropped
    ? {label: strings.statuses.cancelled, tone: 'neutral'}
    : {
        label: strings.instalmentStatuses[instalment.status],
        ...STATUS_BADGES[instalment.status],
      };

  return (
    <ListRow
      leading={<Avatar label={String(instalment.seq)} tone={badge.tone} />}
      title={formatDate(instalment.dueDate)}
      subtitle={describeAmount(instalment)}
      value={<Badge {...badge} />}
    />
  );
}
