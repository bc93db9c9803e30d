import {
  createTestFirm,
  createTestSale,
  recordTestPayment,
  rejectOutboxItems,
  stopTestDevices,
  syncDevice,
  TEST_TIME,
} from '../../dev/testing/testFirm';
import {postOutbox} from '../services/api/sync';

let api, worker, outbox, agreement;

beforeEach(async () => {
  jest.useFakeTimers();
  ({api, worker} = await createTestFirm());
  ({agreement} = await createTestSale(worker));
  outbox = worker.root.outbox;
  worker.setOnline(false);
});
afterEach(async () => {
  await stopTestDevices();
  jest.useRealTimers();
});

const listStatuses = () =>
  outbox.items.map(item => `${item.entity} ${item.status}`);

describe('an invalid customer with a sale, and an unrelated payment', () => {
  beforeEach(async () => {
    await createTestSale(worker, {customer: {phone: '024'}});
    await recordTestPayment(worker, agreement, 30_000);
    await syncDevice(worker);
  });

  test('syncs the payment, and the sale waits', () => {
    expect(api.database.listRecords('payments')).toHaveLength(1);
    expect(listStatuses()).toEqual(['customer rejected', 'agreement waiting']);
  });

  test('keeps the deposit of the waiting sale in cash held', () => {
    expect(worker.root.cash.heldPesewas).toBe(20_000 + 20_000 + 30_000);
  });

  test('sends the sale once the customer is corrected', async () => {
    await outbox.correct(outbox.items[0].id, {phone: '0244000000'});
    await syncDevice(worker);

    expect(outbox.items).toEqual([]);
    expect(api.database.listRecords('agreements')).toHaveLength(2);
  });

  test('replaces later edits of the customer with the correction', async () => {
    const [{id, recordId}] = outbox.items;
    await worker.root.customers.update(recordId, {phone: '025'});
    await syncDevice(worker);

    await outbox.correct(id, {phone: '0244000000'});
    await syncDevice(worker);

    expect(outbox.items).toEqual([]);
    expect(worker.root.customers.getById(recordId).phone).toBe('0244000000');
  });

  test('refuses to discard the customer while the sale depends on it', async () => {
    await outbox.discard(outbox.items[0].id);

    expect(outbox.items).toHaveLength(2);
  });

  test('discards the customer after the sale', async () => {
    await outbox.discard(outbox.items[1].id);
    await outbox.discard(outbox.items[0].id);

    expect(outbox.items).toEqual([]);
    expect(worker.root.customers.count).toBe(1);
  });
});

describe('an item that fails every request it is in', () => {
  async function failCustomerRequests(status) {
    api.setFault(({body}) =>
      body?.items?.some(item => item.entity === 'customer') ? status : null,
    );
    await worker.root.customers.create({fullName: 'Yaw', phone: '0244000000'});
    await recordTestPayment(worker, agreement, 30_000);
    worker.setOnline(true);
    await jest.advanceTimersByTimeAsync(10 * 60_000);
  }

  test.each([400, 413, 500])(
    'does not block the others with a %i',
    async status => {
      await failCustomerRequests(status);

      expect(outbox.items).toMatchObject([
        {entity: 'customer', status: 'failed', attempts: 10},
      ]);
    },
  );

  test('is not overtaken by a later edit of its record', async () => {
    await failCustomerRequests(500);
    api.setFault(null);

    await worker.root.customers.update(outbox.items[0].recordId, {
      fullName: 'Yaw Darko',
    });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listStatuses()).toEqual(['customer failed', 'customer pending']);
  });

  test('is requeued at the next start', async () => {
    await failCustomerRequests(500);
    api.setFault(null);

    await worker.restart();
    await jest.advanceTimersByTimeAsync(0);

    expect(worker.root.outbox.items).toEqual([]);
  });
});

test('counts no attempts while offline', async () => {
  await recordTestPayment(worker, agreement, 30_000);

  await jest.advanceTimersByTimeAsync(60 * 60_000);

  expect(outbox.items).toMatchObject([{status: 'pending', attempts: 0}]);
});

test('refuses to discard an item that has no result', async () => {
  await recordTestPayment(worker, agreement, 30_000);

  await outbox.discard(outbox.items[0].id);

  expect(outbox.items).toHaveLength(1);
});

test('sends at most 200 items in a request', async () => {
  for (let count = 0; count < 201; count++) {
    await recordTestPayment(worker, agreement, 100);
  }
  api.requests.length = 0;

  worker.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  const actual = api.requests.flatMap(({body}) => body?.items.length ?? []);
  expect(actual).toEqual([200, 1]);
});

describe('a payment that the server refused', () => {
  const getPaidPesewas = () =>
    worker.root.agreements.getById(agreement.id).totalPaidPesewas;

  test('counts once when a push shows that the office has accepted it', async () => {
    rejectOutboxItems(api, 'validation_failed');
    await recordTestPayment(worker, agreement, 30_000);
    await syncDevice(worker);
    api.stubRoute('POST /outbox', null);
    await postOutbox(
      worker.root.session.account.client,
      outbox.items,
      TEST_TIME,
    );
    api.setFault(({route}) => (route === 'GET /sync' ? 'timeout' : null));

    await recordTestPayment(worker, agreement, 5000);
    await syncDevice(worker);

    expect(getPaidPesewas()).toBe(35_000);
  });

  test('stops counting once the office has voided it', async () => {
    rejectOutboxItems(api, 'already_resolved');
    await recordTestPayment(worker, agreement, 30_000);

    await syncDevice(worker);

    const actual = [getPaidPesewas(), worker.root.cash.heldPesewas];
    expect(actual).toEqual([0, 20_000]);
  });
});
