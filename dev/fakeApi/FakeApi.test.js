import {
  createTestFirm,
  createTestSale,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
} from '../testing/testFirm';

let firm, client;

beforeEach(async () => {
  firm = await createTestFirm();
  client = firm.admin.root.session.account.client;
  const {agreement} = await createTestSale(firm.worker);
  await recordTestPayment(firm.worker, agreement, 30_000);
  await syncDevice(firm.worker);
});
afterEach(stopTestDevices);

// The fake throws when one of its responses violates openapi.yaml.
test.each([
  ['/analytics', {collectedTodayPesewas: 30_000, outstandingPesewas: 90_000}],
  ['/feed', {items: [{type: 'payment'}, {type: 'sale'}]}],
  ['/products', {items: [{name: 'Chest freezer'}]}],
  ['/invites', {items: []}],
])('answers GET %s within the contract', async (path, expected) => {
  const {data: actual} = await client.get(path);

  expect(actual).toMatchObject(expected);
});

test('lists a task that its route has stored', async () => {
  const {services, root} = firm.worker;
  const expected = {
    assigneeId: root.session.user.id,
    title: 'Visit Bantama',
    type: 'visit',
    dueDate: '2027-02-16',
  };

  await client.put(`/tasks/${services.createUuid()}`, expected);

  const {data} = await client.get('/tasks', {params: {status: 'open'}});
  expect(data.items).toMatchObject([expected]);
});

test('refuses a request body that violates the contract', async () => {
  const actual = client.put(`/products/${firm.product.id}`, {name: 'Fridge'});

  await expect(actual).rejects.toMatchObject({
    status: 400,
    field: 'cashPricePesewas',
  });
});

test("refuses a worker on an Admin's route", async () => {
  const actual = firm.worker.root.session.account.client.get('/feed');

  await expect(actual).rejects.toMatchObject({code: 'forbidden'});
});

test.each([
  ['timeout', 'timeout'],
  [401, 'unauthenticated'],
  [403, 'forbidden'],
  [500, 'internal'],
])('injects the fault %s', async (fault, code) => {
  firm.api.setFault(fault);

  await expect(client.get('/feed')).rejects.toMatchObject({code});
});
