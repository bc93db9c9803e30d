import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Amount,
  Badge,
  Card,
  icons,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import {
  agreementStrings as strings,
  cancelStrings,
} from '../../constants/strings/agreements';
import {tw} from '../../constants/theme';
import {formatShortDate, getBusinessDate} from '../../domain/dates';
import {formatAmount, formatMoney} from '../../domain/money';
import {useStores} from '../../hooks/useStores';

const STATUS_BADGES = {
  active: {tone: 'info'},
  delinquent: {tone: 'danger', icon: icons.warning},
  completed: {tone: 'success', icon: icons.success},
  cancelled: {tone: 'neutral'},
};

function describeStanding(agreement, summary, today) {
  const {nextDue, arrearsPesewas, amountDuePesewas, creditPesewas} = summary;
  if (agreement.cancelledAt) {
    const date = formatShortDate(getBusinessDate(agreement.cancelledAt), today);
    const outcome =
      cancelStrings.outcomes[agreement.cancelOutcome] ??
      strings.statuses.cancelled;
    return {
      color: 'secondary',
      headline: strings.cancelledOn(outcome, date),
      detail: ` ${agreement.cancelReason}`,
    };
  }
  if (!nextDue) {
    return {
      color: 'success',
      headline: strings.paidInFull,
      detail: creditPesewas > 0 && strings.credit(formatMoney(creditPesewas)),
    };
  }
  const dueDate = formatShortDate(nextDue.date, today);
  if (arrearsPesewas > 0) {
    return {
      color: 'danger',
      headline: strings.behind(formatMoney(arrearsPesewas)),
      detail: strings.behindSince(dueDate),
    };
  }
  if (amountDuePesewas > 0) {
    return {
      color: 'info',
      headline: strings.dueToday(formatMoney(amountDuePesewas)),
    };
  }
  return {
    color: 'success',
    headline: strings.upToDate,
    detail: strings.next(formatMoney(nextDue.amountPesewas), dueDate),
  };
}

function Progress({summary}) {
  return (
    <ProgressBar
      value={summary.paidPesewas}
      max={summary.financedPesewas}
      marker={
        summary.nextDue && summary.dueByTodayPesewas > 0
          ? summary.dueByTodayPesewas
          : undefined
      }
      accessibilityLabel={strings.progress(
        formatMoney(summary.paidPesewas),
        formatMoney(summary.financedPesewas),
      )}
    />
  );
}

export const AgreementCard = observer(function AgreementCard({
  agreement,
  subtitle,
  onPress,
}) {
  const {agreements, clock} = useStores();
  const summary = agreements.getSummary(agreement);
  const standing = describeStanding(agreement, summary, clock.today);

  return (
    <Card onPress={onPress} style={tw`gap-2.5`}>
      <View style={tw`gap-0.5`}>
        <Row style={tw`items-start`}>
          <Text variant="rowTitle" style={tw`flex-1`}>
            {agreement.productName}
          </Text>
          <Badge
            label={strings.statuses[summary.status]}
            {...STATUS_BADGES[summary.status]}
          />
        </Row>
        {subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <Row isSpread gap={1} style={tw`flex-wrap`}>
        <Amount
          pesewas={summary.balancePesewas}
          size="title"
          color={summary.status === 'cancelled' ? 'secondary' : 'heading'}
        />
        <Text variant="secondary">
          {strings.leftOf(formatAmount(summary.financedPesewas))}
        </Text>
      </Row>
      {summary.financedPesewas > 0 && <Progress summary={summary} />}
      <Text variant="secondary">
        <Text variant="inherit" weight="semibold" color={standing.color}>
          {standing.headline}
        </Text>
        {standing.detail}
      </Text>
    </Card>
  );
});
