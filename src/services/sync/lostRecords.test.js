import {
  createTestFirm,
  createTestSale,
  getUserStorage,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
  TEST_PASSWORD,
  WORKER_PHONE,
} from '../../../dev/testing/testFirm';

let api, admin, worker, backup;

beforeEach(async () => {
  ({api, admin, worker} = await createTestFirm());
  backup = api.database.createBackup();
});
afterEach(stopTestDevices);

async function restoreServer() {
  for (const device of [worker, admin, worker]) {
    await syncDevice(device);
  }
  [worker, admin].forEach(device => device.setOnline(false));
  api.database.restoreBackup(backup);
}

const listRecords = collectionName => api.database.listRecords(collectionName);

test("queues again the user's records that a restored server lacks", async () => {
  const {customer, agreement} = await createTestSale(worker);
  const {id} = await recordTestPayment(worker, agreement, 30_000);
  await worker.root.interactions.create({
    customerId: customer.id,
    kind: 'visit',
  });
  await worker.root.payments.requestVoid({
    paymentId: id,
    reason: 'Wrong amount',
  });
  await worker.root.cash.declareHandover({declaredPesewas: 50_000});
  await syncDevice(worker);
  const names = [
    'customers',
    'agreements',
    'payments',
    'interactions',
    'voidRequests',
    'handovers',
  ];
  const expected = names.map(listRecords);
  await restoreServer();

  await syncDevice(worker);

  expect(names.map(listRecords)).toEqual(expected);
  expect(worker.root.outbox.items).toEqual([]);
});

test("sends a payment after another user's lost sale has returned", async () => {
  const {agreement} = await createTestSale(admin);
  await syncDevice(worker);
  await recordTestPayment(worker, agreement, 30_000);
  await restoreServer();
  await syncDevice(worker);
  expect(worker.root.outbox.items).toMatchObject([{status: 'waiting'}]);

  await syncDevice(admin);
  await syncDevice(worker);

  expect(listRecords('agreements')).toMatchObject([{totalPaidPesewas: 30_000}]);
});

test('sends a lost sale before a payment that was never synced', async () => {
  const {agreement} = await createTestSale(worker);
  await restoreServer();
  await recordTestPayment(worker, agreement, 30_000);

  await syncDevice(worker);

  expect(listRecords('agreements')).toMatchObject([{totalPaidPesewas: 30_000}]);
});

test('sends a refused item again, so that the server keeps it for review again', async () => {
  await createTestSale(worker, {customer: {phone: '024'}});
  await restoreServer();
  api.requests.length = 0;

  await syncDevice(worker);

  const actual = api.requests.flatMap(({body}) => body?.items ?? []);
  expect(actual).toMatchObject([{entity: 'customer'}, {entity: 'agreement'}]);
});

test('asks again for the void of a lost payment', async () => {
  const {agreement} = await createTestSale(worker);
  const {id} = await recordTestPayment(worker, agreement, 30_000);
  await syncDevice(worker);
  await admin.root.office.corrections.voidPayment(id, 'Entered twice');
  await restoreServer();

  await syncDevice(worker);

  expect(listRecords('voidRequests')).toMatchObject([
    {paymentId: id, reason: 'Entered twice'},
  ]);
});

test('completes a task again', async () => {
  const {id} = await admin.root.tasks.create({
    assigneeId: worker.root.session.user.id,
    title: 'Visit Bantama',
    type: 'visit',
    dueDate: '2027-02-15',
  });
  await syncDevice(admin);
  backup = api.database.createBackup();
  await syncDevice(worker);
  await worker.root.tasks.complete(id, 'Nobody was in');
  await restoreServer();

  await syncDevice(worker);

  expect(listRecords('tasks')).toMatchObject([
    {status: 'done', doneNote: 'Nobody was in'},
  ]);
});

test("drops another user's records that the server lacks", async () => {
  await createTestSale(admin);
  await restoreServer();

  await syncDevice(worker);

  expect(worker.root.customers.all).toEqual([]);
  const keys = await getUserStorage(worker).getAllKeys();
  expect(keys.filter(key => key.startsWith('records/0/'))).toEqual([]);
});

describe('an interrupted resync', () => {
  beforeEach(async () => {
    await createTestSale(worker);
    await restoreServer();
    api.pageSize = 1;
    api.setFault(({query}) =>
      query.since?.endsWith('first') ? 'offline' : null,
    );
    await syncDevice(worker);
    worker.setOnline(false);
    api.setFault(null);
  });

  test('loses nothing to a restart', async () => {
    await worker.restart();
    await syncDevice(worker);

    expect(listRecords('agreements')).toHaveLength(1);
  });

  test('loses nothing to a sign-out', async () => {
    await worker.root.session.signOut();
    await worker.root.session.signIn({
      login: WORKER_PHONE,
      password: TEST_PASSWORD,
    });
    await syncDevice(worker);

    expect(listRecords('agreements')).toHaveLength(1);
  });
});
