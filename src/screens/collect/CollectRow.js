import {memo} from 'react';
import {Pressable} from 'react-native';
import {Amount, Badge, icons, Row, Text} from '../../components';
import {collectStrings as strings} from '../../constants/strings/collect';
import {interactionStrings} from '../../constants/strings/interactions';
import {tw} from '../../constants/theme';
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
  showsGoods,
  onSelect,
  ...entry
}) {
  return (
    <Row gap={0} style={tw`pr-3`}>
      <Pressable
        role="button"
        onPress={() => onSelect({...entry, customer})}
        style={({pressed}) =>
          tw.style('flex-1 gap-0.5 py-2.5 pl-4 pr-2', pressed && 'bg-divider')
        }>
        <Row gap={2} style={tw`items-start`}>
          <Text variant="rowTitle" numberOfLines={2} style={tw`flex-1`}>
            {customer.fullName}
          </Text>
          <Amount pesewas={entry.amountPesewas} />
        </Row>
        <Text variant="secondary" numberOfLines={2}>
          {customer.addressText || formatPhone(customer.phone)}
        </Text>
        <Row gap={1} style={tw`flex-wrap mt-0.5`}>
          <Badge {...getReasonBadge(entry, today)} />
          {entry.outcome && entry.date === today && (
            <Badge {...getOutcomeBadge(entry)} />
          )}
          {showsGoods && <Badge label={entry.agreement.productName} />}
        </Row>
      </Pressable>
      <CallButton customer={customer} />
    </Row>
  );
});
