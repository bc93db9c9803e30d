import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {
  Badge,
  DropdownChip,
  EmptyState,
  icons,
  NoResults,
  Row,
  Screen,
} from '../../components';
import {activityStrings as strings} from '../../constants/strings/activity';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {AgentFilter} from '../shared/AgentFilter';
import {createOptions} from '../shared/options';
import {FeedList} from './FeedList';

const POLL_INTERVAL_MS = 5000;

const TYPE_OPTIONS = [
  {value: undefined, label: strings.allTypes},
  ...createOptions(strings.types),
];

function usePolling(query, isEnabled) {
  useFocusEffect(
    useCallback(() => {
      const timer = isEnabled && setInterval(query.refresh, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [query, isEnabled]),
  );
}

export const ActivityScreen = observer(function ActivityScreen() {
  const {office, sync} = useStores();
  const [filter, setFilter] = useState({});
  const {type, agent} = filter;
  const query = useQuery(office.getFeedQuery({type, agent}));
  const hasFailed = Boolean(query.error);
  usePolling(query, sync.isOnline && (!sync.isLive || hasFailed));

  return (
    <Screen
      title={strings.title}
      isScrollable={false}
      headerRight={
        sync.isOnline && !hasFailed ? (
          <Badge label={strings.live} tone="success" icon={icons.activity} />
        ) : (
          <Badge
            label={sync.isOnline ? strings.reconnecting : strings.offline}
          />
        )
      }
      banner={
        <Row gap={2}>
          <DropdownChip
            label={strings.type}
            options={TYPE_OPTIONS}
            value={type}
            onChange={value => setFilter({agent, type: value})}
          />
          <AgentFilter
            value={agent}
            onChange={value => setFilter({type, agent: value})}
          />
        </Row>
      }>
      <FeedList
        key={`${type}:${agent}`}
        query={query}
        hasDayTotals={!type || type === 'payment'}
        emptyState={
          type || agent ? (
            <NoResults onClear={() => setFilter({})} />
          ) : (
            <EmptyState
              icon={icons.activity}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
            />
          )
        }
      />
    </Screen>
  );
});
