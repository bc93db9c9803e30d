import {memo} from 'react';
import {Amount, Badge, icons, ListRow} from '../../components';
import {collectStrings as strings} from '../../constants/strings/collect';
import {interactionStrings} from '../../constants/strings/interactions';
import {formatShortDate} from '../../domain/dates';
import {formatPhone} from '../../domain/phone';
import {CallButton} from '../shared/CallButton';

function getReasonBadge({reason, date, daysLate, isDelinquent}, today) {
  if (reason === 'overdue') {
    const label = strings.daysLate(daysLate);
    return isDelinquent
      ? {label, tone: 'danger', icon: icons.warning}
      : {label, tone: 'warning', icon: icons.clock};
  }
  const shortDate = formatShortDate(date);
  if (reason === 'promised') {
    const label =
      date === today ? strings.promisedToday : strings.promisedOn(shortDate);
    return {label, tone: 'indigo', icon: icons.promise};
  }
  const label = date === today ? strings.dueToday : strings.dueOn(shortDate);
  return {label, tone: 'info', icon: icons.clock};
}

function getOutcomeBadge({outcome, promiseDate}) {
  if (outcome === 'promised') {
    return {
      label: strings.promisedOn(formatShortDate(promiseDate)),
      tone: 'indigo',
    };
  }
  return outcome === 'paid'
    ? {label: strings.partPaid, tone: 'success'}
    : {label: interactionStrings.outcomes[outcome]};
}

// The entry is spread into props, because the list builds new entry objects on every change.
export const CollectRow = memo(function CollectRow({
  customer,
  today,
  onSelect,
  ...entry
}) {
  return (
    <ListRow
      title={customer.fullName}
      subtitle={customer.addressText || formatPhone(customer.phone)}
      footer={
        <>
          <Badge {...getReasonBadge(entry, today)} />
          {entry.outcome && entry.date === today && (
            <Badge {...getOutcomeBadge(entry)} />
          )}
        </>
      }
      value={<Amount pesewas={entry.amountPesewas} />}
      trailing={<CallButton customer={customer} />}
      onPress={() => onSelect({...entry, customer})}
    />
  );
});
