import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {CardSkeleton, Columns, StatCard} from '../../components';
import {routes} from '../../constants/routes';
import {workerStrings as strings} from '../../constants/strings/workers';
import {formatRate} from '../../domain/figures';
import {DEFAULT_PERIOD, getPeriodRange} from '../../domain/periods';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {CollectionsChart} from '../adminHome/CollectionsChart';
import {FigureCards} from '../adminHome/FigureCards';
import {QueryPlaceholder} from '../shared/QueryState';

export const WorkerFigures = observer(function WorkerFigures({
  worker,
  cashHeldPesewas,
}) {
  const navigation = useNavigation();
  const {office, clock} = useStores();
  const query = useQuery(office.getAnalyticsQuery({agent: worker.id}));
  const analytics = query.data;
  const {today} = clock;

  if (!analytics) {
    return (
      <QueryPlaceholder
        query={query}
        skeleton={<CardSkeleton height={300} />}
      />
    );
  }
  return (
    <>
      <FigureCards analytics={analytics} agentId={worker.id} today={today} />
      <Columns>
        <StatCard
          label={strings.onTimeRate}
          value={formatRate(worker.onTimeRate)}
          caption={strings.onTimePeriod}
        />
        {cashHeldPesewas !== undefined && (
          <StatCard
            label={strings.cashHeld}
            pesewas={cashHeldPesewas}
            caption={strings.cashCaption}
            onPress={() =>
              navigation.navigate(routes.Cash, {userId: worker.id})
            }
          />
        )}
      </Columns>
      <CollectionsChart
        weeks={analytics.weeklyCollections}
        range={getPeriodRange(DEFAULT_PERIOD, today)}
        today={today}
      />
    </>
  );
});
