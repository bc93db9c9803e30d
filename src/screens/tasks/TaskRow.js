import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {IconTile, ListRow, Text} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';
import {PendingBadge} from '../shared/PendingBadge';
import {AgentLabel} from '../shared/AgentLabel';
import {TaskBadge} from './TaskBadge';
import {taskTypes} from './taskTypes';

function TaskRowFooter({task, assigneeName}) {
  return (
    <View style={tw`flex-1 items-start gap-1`}>
      {Boolean(assigneeName) && <AgentLabel name={assigneeName} />}
      {Boolean(task.doneNote) && (
        <Text variant="secondary" color="body" numberOfLines={2}>
          {strings.quoteNote(task.doneNote)}
        </Text>
      )}
      {task.isPending && <PendingBadge />}
    </View>
  );
}

export const TaskRow = observer(function TaskRow({task, showsAssignee}) {
  const navigation = useNavigation();
  const {clock, customers, users} = useStores();
  const assigneeName = showsAssignee && users.getName(task.assigneeId);
  const hasFooter = Boolean(assigneeName || task.doneNote || task.isPending);

  return (
    <ListRow
      leading={<IconTile {...taskTypes[task.type]} />}
      title={task.title}
      subtitle={customers.getName(task.customerId) ?? strings.types[task.type]}
      footer={
        hasFooter && <TaskRowFooter task={task} assigneeName={assigneeName} />
      }
      caption={<TaskBadge task={task} today={clock.today} />}
      onPress={() => navigation.navigate(routes.TaskDetail, {taskId: task.id})}
    />
  );
});
