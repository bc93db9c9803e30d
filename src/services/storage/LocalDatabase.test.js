import {randomUUID} from 'node:crypto';
import {createMemoryServices} from '../../../dev/memoryServices';
import {LocalDatabase} from './LocalDatabase';

let database, setMany;

beforeEach(async () => {
  const services = createMemoryServices();
  database = await LocalDatabase.open(services, 'user');
  setMany = jest.spyOn(services.openStorage('kakra-user-user'), 'setMany');
});

function createChanges(customerCount) {
  const customers = Array.from({length: customerCount}, () => ({
    id: randomUUID(),
  }));
  const createRecord = ({id}) => ({id: randomUUID(), customerId: id});
  return {
    customers,
    agreements: customers.map(createRecord),
    payments: customers.map(createRecord),
  };
}

const listWrittenKeys = () =>
  setMany.mock.calls.map(([values]) => Object.keys(values));

test('writes a page and its cursor in one call', async () => {
  await database.commit(() => ({
    changes: createChanges(100),
    progress: {cursor: 'a'},
  }));

  expect(listWrittenKeys()).toEqual([expect.arrayContaining(['progress'])]);
});

test('splits a page that touches many customers, and writes the cursor last', async () => {
  await database.commit(() => ({
    changes: createChanges(1500),
    progress: {cursor: 'a'},
  }));

  const calls = listWrittenKeys();
  expect(Math.max(...calls.map(keys => keys.length))).toBeLessThan(900);
  expect(calls.map(keys => keys.includes('progress'))).toEqual([
    false,
    false,
    true,
  ]);
});

test('rewrites only the bucket of a changed record', async () => {
  const changes = createChanges(300);
  await database.commit(() => ({changes}));
  setMany.mockClear();
  const [customer] = changes.customers;

  await database.commit(() => ({
    changes: {customers: [{...customer, fullName: 'Ama'}]},
  }));

  expect(listWrittenKeys()).toEqual([
    [`records/0/customers/${customer.id.slice(0, 2)}`],
  ]);
});

test('writes no bucket for records that it already holds', async () => {
  const changes = createChanges(3);
  await database.commit(() => ({changes}));
  setMany.mockClear();

  await database.commit(() => ({
    changes: JSON.parse(JSON.stringify(changes)),
    progress: {cursor: 'b'},
  }));

  expect(listWrittenKeys()).toEqual([['progress']]);
});

test('keeps the identity of loaded history when a payment is added', async () => {
  const changes = createChanges(1);
  const [{id: customerId}] = changes.customers;
  await database.commit(() => ({changes}));
  await database.history.loadCustomers([customerId]);
  const [expected] = database.history.getRecords('payments', customerId);

  await database.commit(() => ({
    changes: {payments: [{id: randomUUID(), customerId}]},
  }));

  const actual = database.history.getRecords('payments', customerId);
  expect(actual).toHaveLength(2);
  expect(actual[0]).toBe(expected);
});

test('removes a task that was reassigned away', async () => {
  const task = {id: randomUUID()};
  await database.commit(() => ({changes: {tasks: [task]}}));

  await database.commit(() => ({changes: {removedTaskIds: [task.id]}}));

  expect(database.collections.tasks.getById(task.id)).toBeUndefined();
});
