import {observer} from 'mobx-react-lite';
import {
  AmountCard,
  Avatar,
  Card,
  icons,
  IconTile,
  ListRow,
  ScalePressable,
  Screen,
  SectionHeader,
  ShortcutTiles,
} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings} from '../../constants/strings/customers';
import {paymentStrings} from '../../constants/strings/payments';
import {workerHomeStrings as strings} from '../../constants/strings/workerHome';
import {tw} from '../../constants/theme';
import {formatLongDate} from '../../domain/dates';
import {formatAmount, formatMoney} from '../../domain/money';
import {getFirstName} from '../../domain/names';
import {useStores} from '../../hooks/useStores';
import {useCollectList} from '../collect/useCollectList';
import {FirstSyncState} from '../shared/FirstSyncState';
import {SyncBanner} from '../shared/SyncBanner';
import {TaskRow} from '../tasks/TaskRow';

const MAX_TASK_COUNT = 5;

const SHORTCUTS = [
  {
    label: customerStrings.newCustomer,
    icon: icons.addUser,
    tone: 'indigo',
    routeName: routes.CustomerForm,
  },
  {
    label: customerStrings.newSale,
    icon: icons.sale,
    tone: 'info',
    routeName: routes.NewSale,
  },
  {
    label: paymentStrings.title,
    icon: icons.payment,
    tone: 'success',
    routeName: routes.LogPayment,
  },
];

const TaskCard = observer(function TaskCard() {
  const {dueNow} = useStores().tasks;

  return (
    <Card isList>
      {dueNow.length === 0 && (
        <ListRow
          leading={<IconTile icon={icons.tasks} tone="neutral" />}
          title={strings.noTasks}
          subtitle={strings.noTasksDetail}
        />
      )}
      {dueNow.slice(0, MAX_TASK_COUNT).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Card>
  );
});

function describeVisits({unvisitedCustomerCount, duePesewas}) {
  if (duePesewas === 0) {
    return {title: strings.noVisits, subtitle: strings.lookAhead};
  }
  return {
    title:
      unvisitedCustomerCount > 0
        ? strings.toVisit(unvisitedCustomerCount)
        : strings.allVisited,
    subtitle: strings.due(formatMoney(duePesewas)),
  };
}

const VisitsCard = observer(function VisitsCard({onPress}) {
  const list = useCollectList();

  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={icons.collect} tone="info" />}
        {...describeVisits(list)}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
});

export const WorkerHomeScreen = observer(function WorkerHomeScreen({
  navigation,
}) {
  const {session, clock, sync, payments, cash, tasks} = useStores();
  const name = session.user?.name ?? '';
  const {collectedPesewas, paymentCount} = payments.todayTotals;
  const taskCount = tasks.dueNow.length;

  return (
    <Screen
      title={strings.greeting(getFirstName(name))}
      eyebrow={formatLongDate(clock.today)}
      onRefresh={() => sync.syncNow()}
      headerRight={
        <ScalePressable
          aria-label={strings.profile}
          style={tw`size-12 items-end justify-center`}
          onPress={() => navigation.navigate(routes.Settings)}>
          <Avatar name={name} tone="info" />
        </ScalePressable>
      }>
      <SyncBanner />
      {sync.hasRecords ? (
        <>
          <AmountCard
            label={strings.collectedToday}
            pesewas={collectedPesewas}
            tags={[
              sync.hasHistory
                ? strings.paymentCount(paymentCount)
                : strings.stillCounting,
              strings.cashInHand(formatAmount(cash.heldPesewas)),
            ]}
            onPress={() => navigation.navigate(routes.MyCash)}
          />
          <ShortcutTiles
            items={SHORTCUTS.map(({routeName, ...tile}) => ({
              ...tile,
              onPress: () => navigation.navigate(routeName),
            }))}
          />
          <SectionHeader
            title={strings.tasks}
            actionLabel={
              taskCount > MAX_TASK_COUNT
                ? strings.seeAllCount(taskCount)
                : strings.seeAll
            }
            onAction={() => navigation.navigate(routes.Tasks)}
          />
          <TaskCard />
          <VisitsCard onPress={() => navigation.navigate(routes.Collect)} />
        </>
      ) : (
        <FirstSyncState summaryHeight={132} rowCount={3} />
      )}
    </Screen>
  );
});
