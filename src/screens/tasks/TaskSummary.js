import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Card, DetailRow, Divider, IconTile, Row, Text} from '../../components';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {tw} from '../../constants/theme';
import {formatDate, formatDateTime} from '../../domain/dates';
import {useStores} from '../../hooks/useStores';
import {PendingBadge} from '../shared/PendingBadge';
import {TaskBadge} from './TaskBadge';
import {taskTypes} from './taskTypes';

export const TaskSummary = observer(function TaskSummary({task}) {
  const {clock, session, users} = useStores();

  return (
    <>
      <Card>
        <Row>
          <IconTile {...taskTypes[task.type]} size={52} />
          <View style={tw`flex-1 gap-1.5`}>
            <Text variant="figure">{task.title}</Text>
            <Row gap={1} style={tw`flex-wrap`}>
              <TaskBadge task={task} today={clock.today} />
              {task.isPending && <PendingBadge />}
            </Row>
          </View>
        </Row>
        {Boolean(task.note) && <Text>{task.note}</Text>}
        <Divider />
        <DetailRow label={strings.type} value={strings.types[task.type]} />
        <DetailRow label={strings.dueDate} value={formatDate(task.dueDate)} />
        {session.isAdmin && (
          <DetailRow
            label={strings.assignee}
            value={users.getName(task.assigneeId)}
          />
        )}
        <DetailRow
          label={strings.assigner}
          value={users.getName(task.createdBy)}
        />
        {Boolean(task.doneAt) && (
          <DetailRow
            label={strings.doneAt}
            value={formatDateTime(task.doneAt)}
          />
        )}
      </Card>
      {Boolean(task.doneNote) && (
        <Card style={tw`gap-1 bg-success-fill border-success-fill`}>
          <Text variant="label" color="success">
            {strings.outcome}
          </Text>
          <Text color="heading">{task.doneNote}</Text>
        </Card>
      )}
    </>
  );
});
