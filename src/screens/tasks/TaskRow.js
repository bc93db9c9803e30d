import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {IconTile, ListRow, Text} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';
import {PendingBadge} from '../shared';
import {TaskBadge} from './TaskBadge';
import {taskTypes} from './taskTypes';

export const TaskRow = observer(function TaskRow({task, showsAssignee}) {
  const navigation = useNavigation();
  const {clock, customers, users} = useStores();
  const customerName =
    task.customerId && customers.getById(task.customerId)?.fullName;
  const names = [
    showsAssignee && users.getName(task.assigneeId),
    customerName,
  ].filter(Boolean);
  const hasFooter = Boolean(task.doneNote || task.isPending);

  return (
    <ListRow
      leading={<IconTile {...taskTypes[task.type]} />}
      title={task.title}
      subtitle={names.join(' · ') || strings.types[task.type]}
      footer={
        hasFooter && (
          <>
            {Boolean(task.doneNote) && (
              <Text
                variant="secondary"
                color="body"
                numberOfLines={2}
                style={tw`w-full`}>
                {strings.quoteNote(task.doneNote)}
              </Text>
            )}
            {task.isPending && <PendingBadge />}
          </>
        )
      }
      value={<TaskBadge task={task} today={clock.today} />}
      onPress={() => navigation.navigate(routes.TaskDetail, {taskId: task.id})}
    />
  );
});
