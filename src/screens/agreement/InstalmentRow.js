import {Avatar, Badge, icons, ListRow} from '../../components';
import {agreementStrings as strings} from '../../constants/strings/agreements';
import {collectStrings} from '../../constants/strings/collect';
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

function getBadge({status, dueDate}, isCancelled, today) {
  if (isCancelled && status !== 'paid') {
    return {label: strings.statuses.cancelled, tone: 'neutral'};
  }
  if (status === 'pending' && dueDate === today) {
    return {label: collectStrings.dueToday, tone: 'info', icon: icons.clock};
  }
  return {label: strings.instalmentStatuses[status], ...STATUS_BADGES[status]};
}

export function InstalmentRow({instalment, isCancelled, today}) {
  const badge = getBadge(instalment, isCancelled, today);

  return (
    <ListRow
      leading={<Avatar label={String(instalment.seq)} tone={badge.tone} />}
      title={formatDate(instalment.dueDate)}
      subtitle={describeAmount(instalment)}
      value={<Badge {...badge} />}
    />
  );
}
