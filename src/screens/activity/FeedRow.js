import {useNavigation} from '@react-navigation/native';
import {compareStructural} from 'mobx';
import {memo} from 'react';
import {
  Amount,
  Badge,
  DetailLine,
  icons,
  IconTile,
  ListRow,
} from '../../components';
import {routes} from '../../constants/routes';
import {activityStrings as strings} from '../../constants/strings/activity';
import {interactionStrings} from '../../constants/strings/interactions';
import {paymentStrings} from '../../constants/strings/payments';
import {reviewStrings} from '../../constants/strings/review';
import {formatShortDate, formatTime, getBusinessDate} from '../../domain/dates';
import {KIND_ICONS} from '../interaction/kindIcons';
import {METHOD_TILES} from '../payment/methods';

function getTile({type, method, kind, isVoided, reviewKind}) {
  if (isVoided) {
    return {icon: icons.voided, tone: 'neutral'};
  }
  if (reviewKind) {
    return {icon: icons.review, tone: 'warning'};
  }
  return {
    sale: {icon: icons.sale, tone: 'info'},
    payment: {...METHOD_TILES[method], tone: 'success'},
    interaction: {icon: KIND_ICONS[kind], tone: 'indigo'},
  }[type];
}

function describeEvent({type, method, kind, outcome, promiseDate}) {
  if (type === 'sale') {
    return strings.sale;
  }
  if (type === 'payment') {
    return paymentStrings.methods[method];
  }
  if (promiseDate) {
    return strings.promise(formatShortDate(promiseDate));
  }
  return interactionStrings.outcomes[outcome] ?? interactionStrings.kinds[kind];
}

function renderCaption(item) {
  if (item.isVoided) {
    const isSale = item.type === 'sale';
    return <Badge label={isSale ? strings.cancelled : paymentStrings.voided} />;
  }
  // A record made offline is listed under the day on which it arrived.
  const date = getBusinessDate(item.occurredAt);
  const receivedDate = getBusinessDate(item.receivedAt);
  const time = formatTime(item.occurredAt);
  return date === receivedDate ? time : formatShortDate(date, receivedDate);
}

// Each refresh of the feed returns new objects, so rows are compared by value.
export const FeedRow = memo(function FeedRow({item}) {
  const navigation = useNavigation();
  const {agreementId, customerId, amountPesewas, reviewKind, isVoided} = item;
  const isInteraction = item.type === 'interaction';

  function openRecord() {
    if (agreementId && !isInteraction) {
      const initialTab = item.type === 'payment' ? 'payments' : 'schedule';
      navigation.navigate(routes.Agreement, {agreementId, initialTab});
    } else {
      navigation.navigate(routes.Customer, {customerId, initialTab: 'notes'});
    }
  }

  return (
    <ListRow
      leading={<IconTile {...getTile(item)} />}
      title={item.customerName}
      subtitle={<DetailLine parts={[describeEvent(item), item.agentName]} />}
      footer={
        reviewKind &&
        !isVoided && (
          <Badge label={reviewStrings.kinds[reviewKind]} tone="warning" />
        )
      }
      value={
        amountPesewas !== undefined && (
          <Amount
            pesewas={amountPesewas}
            color={isInteraction ? 'secondary' : 'heading'}
            isVoided={isVoided}
          />
        )
      }
      caption={renderCaption(item)}
      onPress={openRecord}
    />
  );
}, compareStructural);
