import {groupTasks} from './tasks';

const TODAY = '2027-02-15';

const listIds = groups =>
  groups.map(({key, items}) => [key, items.map(task => task.id)]);

test('groups tasks from the most urgent to the closed', () => {
  const tasks = [
    {id: 'cancelled', status: 'cancelled', dueDate: '2027-02-01'},
    {id: 'late', status: 'open', dueDate: '2027-02-14'},
    {id: 'due', status: 'open', dueDate: TODAY},
    {id: 'next', status: 'open', dueDate: '2027-02-16'},
  ];

  expect(listIds(groupTasks(tasks, TODAY))).toEqual([
    ['overdue', ['late']],
    ['today', ['due']],
    ['upcoming', ['next']],
    ['cancelled', ['cancelled']],
  ]);
});

test('lists the most recently finished task first', () => {
  const tasks = [
    {
      id: 'earlier',
      status: 'done',
      dueDate: TODAY,
      doneAt: '2027-02-10T09:00:00Z',
    },
    {
      id: 'later',
      status: 'done',
      dueDate: '2027-02-01',
      doneAt: '2027-02-12T09:00:00Z',
    },
  ];

  expect(listIds(groupTasks(tasks, TODAY))).toEqual([
    ['done', ['later', 'earlier']],
  ]);
});
