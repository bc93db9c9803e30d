import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Button,
  CardList,
  ChipGroup,
  EmptyState,
  icons,
  NoResults,
  Screen,
} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {groupTasks} from '../../domain/tasks';
import {useStores} from '../../hooks/useStores';
import {FirstSyncState} from '../shared/FirstSyncState';
import {SyncBanner} from '../shared/SyncBanner';
import {TaskRow} from './TaskRow';

function filterTasks(tasks, status) {
  return status === 'all'
    ? tasks
    : tasks.filter(task => task.status === status);
}

export const TasksScreen = observer(function TasksScreen({navigation}) {
  const {clock, session, sync, tasks} = useStores();
  const {isAdmin} = session;
  const [status, setStatus] = useState('all');
  const hasTasks = tasks.all.length > 0;

  const filters = Object.entries(strings.filters).map(([value, label]) => ({
    value,
    label: strings.withCount(label, filterTasks(tasks.all, value).length),
  }));
  const sections = groupTasks(filterTasks(tasks.all, status), clock.today).map(
    group => ({
      ...group,
      title: strings.groups[group.key],
    }),
  );

  function renderEmptyState() {
    if (!sync.hasRecords) {
      return <FirstSyncState />;
    }
    if (hasTasks) {
      return <NoResults onClear={() => setStatus('all')} />;
    }
    return (
      <EmptyState
        icon={icons.tasks}
        title={strings.emptyTitle}
        message={isAdmin ? strings.emptyAdmin : strings.emptyWorker}
      />
    );
  }

  return (
    <Screen
      title={strings.title}
      onBack={isAdmin ? navigation.goBack : undefined}
      isScrollable={false}
      banner={
        <>
          <SyncBanner />
          {hasTasks && (
            <ChipGroup options={filters} value={status} onChange={setStatus} />
          )}
        </>
      }
      footer={
        isAdmin && (
          <Button
            icon={icons.add}
            label={strings.newTask}
            onPress={() => navigation.navigate(routes.TaskForm)}
          />
        )
      }>
      <CardList
        sections={sections}
        renderItem={task => <TaskRow task={task} showsAssignee={isAdmin} />}
        emptyState={renderEmptyState()}
        onRefresh={() => sync.syncNow()}
      />
    </Screen>
  );
});
