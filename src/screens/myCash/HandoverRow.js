import {memo} from 'react';
import {Amount, Badge, icons, IconTile, ListRow} from '../../components';
import {myCashStrings as strings} from '../../constants/strings/myCash';
import {syncStrings} from '../../constants/strings/sync';
import {formatDate, getBusinessDate} from '../../domain/dates';
import {formatAmount} from '../../domain/money';

export function getHandoverBadge({
  confirmedAt,
  countedPesewas,
  declaredPesewas,
  isPending,
}) {
  if (!confirmedAt) {
    return {
      label: isPending ? syncStrings.notSynced : strings.waiting,
      tone: 'warning',
    };
  }
  const differencePesewas = countedPesewas - declaredPesewas;
  if (differencePesewas < 0) {
    return {
      label: strings.short(formatAmount(-differencePesewas)),
      tone: 'danger',
    };
  }
  return differencePesewas > 0
    ? {label: strings.over(formatAmount(differencePesewas)), tone: 'info'}
    : {label: strings.confirmed, tone: 'success'};
}

export const HandoverRow = memo(function HandoverRow({handover}) {
  const badge = getHandoverBadge(handover);
  const countText = handover.confirmedAt
    ? strings.counted(formatAmount(handover.countedPesewas))
    : strings.notCounted;

  return (
    <ListRow
      leading={<IconTile icon={icons.cash} tone={badge.tone} />}
      title={formatDate(getBusinessDate(handover.createdAt))}
      subtitle={[countText, handover.note].filter(Boolean).join(' · ')}
      value={<Amount pesewas={handover.declaredPesewas} />}
      caption={<Badge {...badge} />}
    />
  );
});
