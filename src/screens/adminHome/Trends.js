import {useNavigation} from '@react-navigation/native';
import {Amount, Card, ListRow} from '../../components';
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
      <Card isList>
        <ListRow
          title={title}
          subtitle={
            <Amount pesewas={analytics.collectedInPeriodPesewas} size="stat" />
          }
          hasChevron
          onPress={() =>
            navigation.navigate(routes.PaymentList, {...range, title, agentId})
          }
        />
      </Card>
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
