import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Button,
  DropdownChip,
  EmptyState,
  icons,
  Row,
  Screen,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {workerStrings as strings} from '../../constants/strings/workers';
import {tw} from '../../constants/theme';
import {formatMonth} from '../../domain/dates';
import {sortWorkers} from '../../domain/figures';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {createOptions} from '../shared/options';
import {QueryList} from '../shared/QueryList';
import {InviteSheet, PendingInvites} from './PendingInvites';
import {WorkerCard} from './WorkerCard';

const ORDER_OPTIONS = createOptions(strings.orders);

export const WorkersScreen = observer(function WorkersScreen({navigation}) {
  const {office, clock} = useStores();
  const query = useQuery(office.workforce.getWorkersQuery());
  const invites =
    useQuery(office.workforce.getInvitesQuery()).data?.items ?? [];
  const [order, setOrder] = useState('collected');
  const [selectedInvite, setSelectedInvite] = useState(null);
  const workers = query.data?.items ?? [];
  const bestPesewas = Math.max(
    0,
    ...workers.map(worker => worker.collectedThisMonthPesewas),
  );
  const isAlone = workers.length === 1 && invites.length === 0;
  const openInvite = () => navigation.navigate(routes.Invite);

  return (
    <Screen
      title={strings.title}
      isScrollable={false}
      headerRight={
        <Button
          size="small"
          icon={icons.add}
          label={strings.invite}
          onPress={openInvite}
          style={tw`px-4`}
        />
      }
      banner={
        <Row isSpread>
          <DropdownChip
            label={strings.sortBy}
            options={ORDER_OPTIONS}
            value={order}
            onChange={setOrder}
          />
          <Text variant="secondary">{formatMonth(clock.today)}</Text>
        </Row>
      }>
      <QueryList
        query={query}
        isSeparated
        items={sortWorkers(workers, order)}
        renderItem={worker => (
          <WorkerCard
            worker={worker}
            bestPesewas={bestPesewas}
            now={query.fetchedAt}
          />
        )}
        footer={
          isAlone ? (
            <EmptyState
              icon={icons.workers}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              actions={[{label: strings.inviteWorker, onPress: openInvite}]}
            />
          ) : (
            <PendingInvites invites={invites} onSelect={setSelectedInvite} />
          )
        }
      />
      {selectedInvite && (
        <InviteSheet
          invite={selectedInvite}
          onClose={() => setSelectedInvite(null)}
        />
      )}
    </Screen>
  );
});
