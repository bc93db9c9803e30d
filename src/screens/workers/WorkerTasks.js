import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Button, Card, SectionHeader, Text} from '../../components';
import {routes} from '../../constants/routes';
import {workerStrings as strings} from '../../constants/strings/workers';
import {useStores} from '../../hooks/useStores';
import {TaskRow} from '../tasks/TaskRow';

const MAX_TASK_COUNT = 8;

export const WorkerTasks = observer(function WorkerTasks({worker}) {
  const navigation = useNavigation();
  const assignedTasks = useStores().tasks.listByAssignee(worker.id);
  const sortedTasks = [
    ...assignedTasks.filter(task => task.status === 'open'),
    ...assignedTasks.filter(task => task.status !== 'open').reverse(),
  ];
  const hiddenCount = sortedTasks.length - MAX_TASK_COUNT;

  return (
    <>
      <SectionHeader
        title={strings.tasks}
        actionLabel={worker.status === 'active' && strings.assignTask}
        onAction={() =>
          navigation.navigate(routes.TaskForm, {assigneeId: worker.id})
        }
      />
      {sortedTasks.length === 0 ? (
        <Card>
          <Text variant="secondary">{strings.noTasks}</Text>
        </Card>
      ) : (
        <Card isList>
          {sortedTasks.slice(0, MAX_TASK_COUNT).map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="link"
              size="small"
              label={strings.moreTasks(hiddenCount)}
              onPress={() => navigation.navigate(routes.Tasks)}
            />
          )}
        </Card>
      )}
    </>
  );
});
