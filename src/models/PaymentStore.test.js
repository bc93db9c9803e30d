import {
  createTestFirm,
  createTestSale,
  createTestWorker,
  getUserStorage,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
} from '../../dev/testing/testFirm';

let firm, worker, agreement;

beforeEach(async () => {
  firm = await createTestFirm();
  worker = firm.worker;
  ({agreement} = await createTestSale(worker, {depositPesewas: 20_000}));
  worker.setOnline(false);
});
afterEach(stopTestDevices);

const getBalance = () =>
  worker.root.agreements.getById(agreement.id).balancePesewas;

test('reduces the balance before the payment syncs', async () => {
  await recordTestPayment(worker, agreement, 30_000);

  expect(getBalance()).toBe(90_000);
  expect(worker.root.outbox.pendingCount).toBe(1);
});

test('keeps an unsynced payment across a restart', async () => {
  const payment = await recordTestPayment(worker, agreement, 30_000);

  await worker.restart();

  expect(worker.root.payments.getById(payment.id)).toEqual(payment);
  expect(getBalance()).toBe(90_000);
});

test('records one payment and one receipt number for three taps', async () => {
  const id = worker.services.createUuid();

  const payments = await Promise.all(
    [1, 2, 3].map(() => recordTestPayment(worker, agreement, 120_000, {id})),
  );

  const actual = new Set(payments.map(payment => payment.receiptNo));
  expect(actual).toEqual(new Set(['KM202702150002']));
  expect(worker.root.outbox.items).toHaveLength(1);
});

test('records nothing for a tap that repeats a synced payment', async () => {
  const {id} = await recordTestPayment(worker, agreement, 30_000);
  await syncDevice(worker);

  await recordTestPayment(worker, agreement, 30_000, {id});

  expect(getBalance()).toBe(90_000);
});

test('rejects amountPesewas above the balance', async () => {
  await recordTestPayment(worker, agreement, 30_000);

  const actual = recordTestPayment(worker, agreement, 95_000);

  const expected = {code: 'amount_above_balance', balancePesewas: 90_000};
  await expect(actual).rejects.toMatchObject(expected);
});

test('rejects with storage_failed and changes nothing when storage is full', async () => {
  const storage = getUserStorage(worker);
  jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));

  const actual = recordTestPayment(worker, agreement, 30_000);

  await expect(actual).rejects.toMatchObject({code: 'storage_failed'});
  expect(worker.root.outbox.items).toEqual([]);
  const retried = await recordTestPayment(worker, agreement, 30_000);
  expect(retried.receiptNo).toBe('KM202702150002');
});

test('continues the receipt sequence and the outbox order after the clock is set back', async () => {
  await recordTestPayment(worker, agreement, 100);
  await recordTestPayment(worker, agreement, 100);
  firm.setTime('2027-02-16T09:00:00Z');
  await recordTestPayment(worker, agreement, 100);
  firm.setTime('2027-02-15T08:00:00Z');

  await recordTestPayment(worker, agreement, 100);

  const actual = worker.root.outbox.items.map(item => item.payload.receiptNo);
  expect(actual).toEqual([
    'KM202702150002',
    'KM202702150003',
    'KM202702160001',
    'KM202702150004',
  ]);
});

test('saves without coordinates while the position is still unknown', async () => {
  worker.services.location.getPosition = () => new Promise(() => {});
  worker.root.payments.preparePosition();

  const payment = await recordTestPayment(worker, agreement, 30_000);

  expect(payment).not.toHaveProperty('lat');
});

test('attaches a position that arrived before saving', async () => {
  await worker.root.payments.preparePosition();

  const payment = await recordTestPayment(worker, agreement, 30_000);

  expect(payment).toMatchObject({lat: 6.6885, lng: -1.6244});
});

test("totals today's payments and deposits by method", async () => {
  await recordTestPayment(worker, agreement, 30_000);
  await syncDevice(worker);
  worker.setOnline(false);
  await recordTestPayment(worker, agreement, 5000, {method: 'momo'});

  expect(worker.root.payments.todayTotals).toMatchObject({
    collectedPesewas: 35_000,
    cashPesewas: 30_000,
    momoPesewas: 5000,
    cashDepositsPesewas: 20_000,
  });
});

test('counts unsynced cash, and not mobile money, as cash held', async () => {
  await recordTestPayment(worker, agreement, 30_000);
  await recordTestPayment(worker, agreement, 5000, {method: 'momo'});

  expect(worker.root.cash.heldPesewas).toBe(50_000);
});

test("lists another agent's payments once the history is loaded", async () => {
  await firm.admin.root.sync.syncNow();
  await recordTestPayment(firm.admin, agreement, 7000);
  await firm.admin.root.sync.syncNow();
  await syncDevice(worker);

  await worker.root.history.load(agreement.customerId);

  const actual = worker.root.payments.listByCustomer(agreement.customerId);
  expect(actual).toMatchObject([{amountPesewas: 7000}]);
});

test("keeps today's payments through a sync while the clock is a year ahead", async () => {
  let time = '2027-02-15T09:00:00Z';
  const device = await createTestWorker(
    firm,
    {name: 'Yaw Darko', phone: '0203334444'},
    {getCurrentTime: () => Date.parse(time)},
  );
  device.setOnline(false);
  await recordTestPayment(device, agreement, 30_000);

  time = '2028-02-15T09:00:00Z';
  await syncDevice(device);
  time = '2027-02-15T10:00:00Z';
  await device.restart();

  expect(device.root.payments.todayTotals.collectedPesewas).toBe(30_000);
});
