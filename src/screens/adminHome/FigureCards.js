import {useNavigation} from '@react-navigation/native';
import {AmountCard, Columns, StatCard} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings as strings} from '../../constants/strings/adminHome';
import {getMonthStart} from '../../domain/dates';
import {formatRate} from '../../domain/figures';
import {formatAmount} from '../../domain/money';

export function TodayCard({analytics, agentId, agentName, today}) {
  const navigation = useNavigation();
  const {paymentsTodayCount, depositsTodayPesewas} = analytics;
  const title = strings.collectedToday;

  return (
    <AmountCard
      label={title}
      pesewas={analytics.collectedTodayPesewas}
      tags={[
        agentName,
        strings.paymentCount(paymentsTodayCount),
        depositsTodayPesewas > 0 &&
          strings.deposits(formatAmount(depositsTodayPesewas)),
      ]}
      onPress={() =>
        navigation.navigate(routes.PaymentList, {
          title,
          from: today,
          to: today,
          agentId,
        })
      }
    />
  );
}

/** Each card opens the list behind its figure. */
export function FigureCards({analytics, agentId, today, hasCaptions = true}) {
  const navigation = useNavigation();
  const {activeAgreementCount, delinquentAgreementCount} = analytics;
  const openCount = activeAgreementCount + delinquentAgreementCount;

  function openAgreements(filter) {
    navigation.navigate(routes.AgreementList, {filter, collectorId: agentId});
  }

  function openMonthPayments() {
    navigation.navigate(routes.PaymentList, {
      title: strings.collectedThisMonth,
      from: getMonthStart(today),
      to: today,
      agentId,
    });
  }

  return (
    <>
      <Columns>
        <StatCard
          label={strings.collectedThisMonth}
          pesewas={analytics.collectedThisMonthPesewas}
          caption={
            hasCaptions &&
            strings.paymentCount(analytics.paymentsThisMonthCount)
          }
          onPress={openMonthPayments}
        />
        <StatCard
          label={strings.outstanding}
          pesewas={analytics.outstandingPesewas}
          caption={
            hasCaptions &&
            strings.overdue(formatAmount(analytics.arrearsPesewas))
          }
          onPress={() => openAgreements('open')}
        />
      </Columns>
      <Columns>
        <StatCard
          label={strings.delinquencyRate}
          value={formatRate(analytics.delinquencyRate, 1)}
          caption={
            hasCaptions &&
            strings.delinquentShare(delinquentAgreementCount, openCount)
          }
          onPress={() => openAgreements('delinquent')}
        />
        <StatCard
          label={strings.activeAgreements}
          value={String(activeAgreementCount)}
          caption={
            hasCaptions && strings.newThisMonth(analytics.salesThisMonthCount)
          }
          onPress={() => openAgreements('active')}
        />
      </Columns>
    </>
  );
}
