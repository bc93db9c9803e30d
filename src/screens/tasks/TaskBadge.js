import {Badge, icons} from '../../components';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {countDaysBetween, formatShortDate} from '../../domain/dates';
import {getTaskGroup} from '../../domain/tasks';

export function TaskBadge({task, today}) {
  const group = getTaskGroup(task, today);
  const daysUntilDue = countDaysBetween(today, task.dueDate);

  switch (group) {
    case 'overdue':
      return <Badge tone="danger" label={strings.daysLate(-daysUntilDue)} />;
    case 'today':
      return <Badge tone="info" label={strings.groups.today} />;
    case 'upcoming':
      return (
        <Badge
          label={
            daysUntilDue === 1
              ? strings.tomorrow
              : formatShortDate(task.dueDate, today)
          }
        />
      );
    case 'done':
      return (
        <Badge
          tone="success"
          icon={icons.success}
          label={strings.groups.done}
        />
      );
    default:
      return <Badge label={strings.groups.cancelled} />;
  }
}
