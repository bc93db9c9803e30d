import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Card,
  Divider,
  ListSkeleton,
  Notice,
  Screen,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {workerStrings as strings} from '../../constants/strings/workers';
import {formatLogin} from '../../domain/login';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {CallButton} from '../shared/CallButton';
import {QueryPlaceholder, StaleNotice} from '../shared/QueryState';
import {WorkerAccess} from './WorkerAccess';
import {WorkerFigures} from './WorkerFigures';
import {WorkerHeading} from './WorkerHeading';
import {WorkerTasks} from './WorkerTasks';

export const WorkerDetailScreen = observer(function WorkerDetailScreen({
  navigation,
  route,
}) {
  const {userId} = route.params;
  const {office, session} = useStores();
  const query = useQuery(office.workforce.getWorkersQuery());
  const balances = useQuery(office.getCashBalancesQuery()).data?.items;
  const worker = query.data?.items.find(item => item.id === userId);
  const cashHeldPesewas = balances?.find(
    item => item.userId === userId,
  )?.cashHeldPesewas;

  if (!worker) {
    return (
      <Screen title={strings.detailTitle} onBack={navigation.goBack}>
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.detailTitle}
      onBack={navigation.goBack}
      headerRight={
        worker.phone && (
          <CallButton customer={{fullName: worker.name, phone: worker.phone}} />
        )
      }
      onRefresh={office.queries.refreshAll}>
      <StaleNotice query={query} />
      <Card>
        <WorkerHeading worker={worker} now={query.fetchedAt} />
        <Divider />
        <View>
          <Text variant="secondary">{strings.login}</Text>
          <Text variant="rowTitle" selectable>
            {formatLogin(worker)}
          </Text>
        </View>
      </Card>
      {worker.status === 'deactivated' && worker.openAgreementCount > 0 && (
        <Notice
          tone="warning"
          message={strings.stillCollecting(worker.openAgreementCount)}
          actionLabel={strings.reassign}
          onAction={() =>
            navigation.navigate(routes.AgreementList, {
              filter: 'open',
              collectorId: userId,
            })
          }
        />
      )}
      <WorkerFigures worker={worker} cashHeldPesewas={cashHeldPesewas} />
      <WorkerTasks worker={worker} />
      {userId !== session.user?.id && (
        <WorkerAccess worker={worker} cashHeldPesewas={cashHeldPesewas} />
      )}
    </Screen>
  );
});
