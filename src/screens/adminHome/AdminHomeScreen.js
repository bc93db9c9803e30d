import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Avatar,
  CardSkeleton,
  Columns,
  Row,
  ScalePressable,
  Screen,
  Skeleton,
} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings as strings} from '../../constants/strings/adminHome';
import {tw} from '../../constants/theme';
import {formatLongDate, getBusinessDate} from '../../domain/dates';
import {DEFAULT_PERIOD, getPeriodRange} from '../../domain/periods';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {AgentFilter} from '../shared/AgentFilter';
import {QueryPlaceholder, StaleNotice} from '../shared/QueryState';
import {SyncBanner} from '../shared/SyncBanner';
import {FigureCards, TodayCard} from './FigureCards';
import {NoSalesState} from './NoSalesState';
import {OfficeTiles} from './OfficeTiles';
import {PeriodFilter} from './PeriodFilter';
import {SetupChecklist} from './SetupChecklist';
import {Trends} from './Trends';

// The skeletons have the cards' heights, so that a new filter keeps the scroll position.
const statSkeletons = [0, 1].map(rowIndex => (
  <Columns key={rowIndex}>
    <CardSkeleton height={91} />
    <CardSkeleton height={91} />
  </Columns>
));

export const AdminHomeScreen = observer(function AdminHomeScreen({navigation}) {
  const {office, session, users, clock} = useStores();
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [agentId, setAgentId] = useState();
  const {today} = clock;
  const isDefaultPeriod = period === DEFAULT_PERIOD;
  const dates = isDefaultPeriod ? {} : getPeriodRange(period, today);
  const query = useQuery(office.getAnalyticsQuery({...dates, agent: agentId}));
  const analytics = query.data;
  const isNewFirm = !agentId && analytics?.agreementCount === 0;
  const isLoading = !analytics && !query.error;
  const figureProps = {analytics, agentId, today};

  return (
    <Screen
      eyebrow={formatLongDate(today)}
      title={session.firm?.name}
      headerRight={
        <ScalePressable
          aria-label={strings.profile}
          onPress={() => navigation.navigate(routes.Settings)}
          style={tw`p-1 -mr-1`}>
          <Avatar name={session.user?.name} tone="info" />
        </ScalePressable>
      }
      onRefresh={office.queries.refreshAll}>
      <StaleNotice query={query}>
        <SyncBanner />
      </StaleNotice>
      {analytics ? (
        <TodayCard {...figureProps} agentName={users.getName(agentId)} />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<Skeleton height={137} radius={20} />}
        />
      )}
      {isNewFirm ? <SetupChecklist /> : <OfficeTiles analytics={analytics} />}
      {analytics && <FigureCards {...figureProps} hasCaptions={!isNewFirm} />}
      {isLoading && statSkeletons}
      {isNewFirm ? (
        <NoSalesState />
      ) : (
        <Row gap={2}>
          <PeriodFilter period={period} today={today} onChange={setPeriod} />
          <AgentFilter value={agentId} onChange={setAgentId} />
        </Row>
      )}
      {analytics && !isNewFirm && (
        <Trends
          key={JSON.stringify([period, agentId])}
          {...figureProps}
          range={getPeriodRange(period, getBusinessDate(query.fetchedAt))}
        />
      )}
      {isLoading && <CardSkeleton height={820} />}
    </Screen>
  );
});
