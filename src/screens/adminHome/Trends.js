import {useNavigation} from '@react-navigation/native';
import {StatCard} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings as strings} from '../../constants/strings/adminHome';
import {CollectionsChart} from './CollectionsChart';
import {DelinquencyChart} from './DelinquencyChart';
import {ForecastChart} from './ForecastChart';

export function Trends({analytics, range, agentId, today}) {
  const navigation = useNavigation();
  const title = strings.collectedInPeriod;

  return (
    <>
      <StatCard
        label={title}
        pesewas={analytics.collectedInPeriodPesewas}
        onPress={() =>
          navigation.navigate(routes.PaymentList, {...range, title, agentId})
        }
      />
      <CollectionsChart
        weeks={analytics.weeklyCollections}
        range={range}
        today={today}
      />
      <DelinquencyChart trend={analytics.delinquencyTrend} today={today} />
      <ForecastChart analytics={analytics} />
    </>
  );
}
