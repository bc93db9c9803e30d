/** @typedef {import('../services/api/schema').components['schemas']['Task']} Task */

const GROUP_KEYS = ['overdue', 'today', 'upcoming', 'done', 'cancelled'];

/** @type {(task: Task, today: string) => 'overdue' | 'today' | 'upcoming' | 'done' | 'cancelled'} */
export function getTaskGroup({status, dueDate}, today) {
  if (status !== 'open') {
    return status;
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

function compareNewestFirst(first, second) {
  return (
    Date.parse(second.doneAt ?? second.dueDate) -
    Date.parse(first.doneAt ?? first.dueDate)
  );
}

/**
 * Groups tasks by urgency. Open tasks keep their order; closed ones are newest first.
 * @type {(tasks: Task[], today: string) => {key: string, items: Task[]}[]}
 */
export function groupTasks(tasks, today) {
  return GROUP_KEYS.map(key => {
    const items = tasks.filter(task => getTaskGroup(task, today) === key);
    const isClosed = key === 'done' || key === 'cancelled';
    return {key, items: isClosed ? items.sort(compareNewestFirst) : items};
  }).filter(group => group.items.length > 0);
}
