import {autorun} from 'mobx';
import {
  createTestFirm,
  createTestSale,
  getUserStorage,
  holdRequest,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
  TEST_PASSWORD,
  WORKER_PHONE,
} from '../../dev/testing/testFirm';
import {WORKER_POLL_INTERVAL_MS} from './SyncStore';

let firm, api, worker, agreement, sockets;

function openSocket() {
  const listeners = {};
  const socket = {
    addEventListener: (type, listener) => (listeners[type] = listener),
    emit: type => listeners[type](),
    close: jest.fn(),
  };
  sockets.push(socket);
  return socket;
}

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  firm = await createTestFirm({openSocket});
  ({api, worker} = firm);
  ({agreement} = await createTestSale(worker));
  await syncDevice(firm.admin);
  await jest.advanceTimersByTimeAsync(0);
  firm.admin.setOnline(false);
});
afterEach(async () => {
  await stopTestDevices();
  jest.useRealTimers();
});

const getBalance = ({root}) =>
  root.agreements.getById(agreement.id).balancePesewas;

async function recordAdminPayment(amountPesewas) {
  await recordTestPayment(firm.admin, agreement, amountPesewas);
  await syncDevice(firm.admin);
  firm.admin.setOnline(false);
}

describe('push', () => {
  test('sends an offline payment on reconnect', async () => {
    worker.setOnline(false);
    await recordTestPayment(worker, agreement, 30_000);

    worker.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(worker.root.outbox.pendingCount).toBe(0);
    expect(api.database.listRecords('payments')).toHaveLength(1);
  });

  test('never shows a payment twice or not at all after a lost response', async () => {
    const balances = new Set();
    api.setFault(({route}) =>
      route === 'POST /outbox' ? 'lostResponse' : null,
    );
    await recordTestPayment(worker, agreement, 30_000);
    const dispose = autorun(() => balances.add(getBalance(worker)));
    await syncDevice(worker);

    api.setFault(null);
    await syncDevice(worker);

    dispose();
    expect([...balances]).toEqual([90_000]);
    expect(worker.root.outbox.items).toEqual([]);
  });

  test('never shows a payment twice when a lost batch is repeated in smaller ones', async () => {
    worker.setOnline(false);
    for (let count = 0; count < 30; count++) {
      await recordTestPayment(worker, agreement, 1000);
    }
    const faults = ['lostResponse', null, 'offline'];
    api.setFault(() => faults.shift());
    const figures = new Set();
    const dispose = autorun(() =>
      figures.add(`${getBalance(worker)} ${worker.root.cash.heldPesewas}`),
    );

    worker.setOnline(true);
    await jest.advanceTimersByTimeAsync(10_000);

    dispose();
    expect([...figures]).toEqual(['90000 50000']);
    expect(worker.root.outbox.items).toEqual([]);
  });

  test('keeps an edit that is made while the create is in flight', async () => {
    const {customers} = worker.root;
    const push = holdRequest(api, 'POST /outbox');
    const {id} = await customers.create({fullName: 'Yaw', phone: '0244000000'});
    await push.arrival;

    await customers.update(id, {fullName: 'Yaw Darko'});
    push.release();
    await syncDevice(worker);

    expect(customers.getById(id).fullName).toBe('Yaw Darko');
    expect(customers.getById(id).isPending).toBeUndefined();
  });

  test('retries on its timer after one 500', async () => {
    api.setFault(500);
    await recordTestPayment(worker, agreement, 30_000);
    await jest.advanceTimersByTimeAsync(0);
    expect(worker.root.sync.status).toBe('serverError');

    api.setFault(null);
    await jest.advanceTimersByTimeAsync(2000);

    expect(worker.root.outbox.pendingCount).toBe(0);
  });

  test.each([408, 429, 503])('keeps items pending after a %i', async status => {
    api.setFault(status);

    await recordTestPayment(worker, agreement, 30_000);
    await syncDevice(worker);

    expect(worker.root.outbox.pendingCount).toBe(1);
  });

  test('reports a connection without data, and sends once data passes', async () => {
    api.setFault('timeout');
    await recordTestPayment(worker, agreement, 30_000);
    await jest.advanceTimersByTimeAsync(30 * 60_000);
    expect(worker.root.sync.status).toBe('noData');

    api.setFault(null);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(worker.root.outbox.items).toEqual([]);
    expect(worker.root.sync.status).toBe('idle');
  });

  test("treats a carrier's HTML page as a connection without data", async () => {
    api.stubRoute('POST /outbox', () => '<html>Buy a data bundle</html>');

    await recordTestPayment(worker, agreement, 30_000);
    await syncDevice(worker);

    expect(worker.root.sync.status).toBe('noData');
    expect(worker.root.outbox.pendingCount).toBe(1);
  });

  test('stores both payments when two phones of one agent use the same receipt number', async () => {
    const secondPhone = await firm.createDevice();
    await secondPhone.root.session.signIn({
      login: WORKER_PHONE,
      password: TEST_PASSWORD,
    });
    await syncDevice(secondPhone);
    secondPhone.setOnline(false);

    await recordTestPayment(worker, agreement, 100);
    await recordTestPayment(secondPhone, agreement, 200);
    await syncDevice(worker);
    await syncDevice(secondPhone);

    const actual = api.database
      .listRecords('payments')
      .map(({receiptNo}) => receiptNo);
    expect(actual).toEqual(['KM202702150002', 'KM202702150002']);
  });

  test("reports a clock that is over a day from the server's", async () => {
    const device = await firm.createDevice({
      getCurrentTime: () => Date.parse('2028-02-15T09:00:00Z'),
    });
    await device.root.session.signIn({
      login: WORKER_PHONE,
      password: TEST_PASSWORD,
    });

    await syncDevice(device);

    expect(device.root.sync.isClockWrong).toBe(true);
  });
});

describe('pull', () => {
  test('receives every record when the changes span several pages', async () => {
    for (const amountPesewas of [100, 200, 300]) {
      await recordAdminPayment(amountPesewas);
    }
    api.pageSize = 1;

    await syncDevice(worker);

    await worker.root.history.load(agreement.customerId);
    expect(
      worker.root.payments.listByCustomer(agreement.customerId),
    ).toHaveLength(3);
    expect(getBalance(worker)).toBe(119_400);
  });

  test('leaves the cursor unchanged when the local write of a page fails', async () => {
    await recordAdminPayment(30_000);
    const setMany = jest.spyOn(getUserStorage(worker), 'setMany');
    setMany.mockRejectedValue(new Error('disk is full'));
    await syncDevice(worker);
    expect(getBalance(worker)).toBe(120_000);

    setMany.mockRestore();
    await syncDevice(worker);

    expect(getBalance(worker)).toBe(90_000);
  });

  test('skips no page when the write of an earlier one fails', async () => {
    await recordAdminPayment(30_000);
    await recordAdminPayment(10_000);
    api.pageSize = 1;
    jest
      .spyOn(getUserStorage(worker), 'setMany')
      .mockRejectedValueOnce(new Error('disk is full'));

    await syncDevice(worker);
    await syncDevice(worker);

    await worker.root.history.load(agreement.customerId);
    const actual = worker.root.payments.listByCustomer(agreement.customerId);
    expect(actual).toHaveLength(2);
  });

  test('resumes a first sync after a restart', async () => {
    const device = await firm.createDevice();
    api.pageSize = 2;
    api.setFault(({query}) => (query.since ? 'offline' : null));
    await device.root.session.signIn({
      login: WORKER_PHONE,
      password: TEST_PASSWORD,
    });
    await syncDevice(device);
    expect(device.root.sync.firstSync).toMatchObject({
      sentCount: 2,
      totalCount: 6,
    });

    api.setFault(null);
    api.requests.length = 0;
    await device.restart();
    await syncDevice(device);

    expect(api.requests.filter(({query}) => !query.since)).toEqual([]);
    expect(getBalance(device)).toBe(120_000);
  });

  test('pulls on a live notification', async () => {
    sockets.at(-1).emit('open');
    await jest.advanceTimersByTimeAsync(0);
    await recordAdminPayment(30_000);

    sockets.at(-1).emit('message');
    await jest.advanceTimersByTimeAsync(0);

    expect(getBalance(worker)).toBe(90_000);
  });

  test('polls after the socket has closed', async () => {
    sockets.at(-1).emit('open');
    await jest.advanceTimersByTimeAsync(0);
    sockets.at(-1).emit('close');
    await recordAdminPayment(30_000);

    await jest.advanceTimersByTimeAsync(WORKER_POLL_INTERVAL_MS);

    expect(worker.root.sync.isLive).toBe(false);
    expect(getBalance(worker)).toBe(90_000);
  });

  test('sends no request while idle in the background', async () => {
    worker.services.lifecycle.setForeground(false);
    api.requests.length = 0;

    await jest.advanceTimersByTimeAsync(10 * 60_000);

    expect(api.requests).toEqual([]);
    expect(sockets.at(-1).close).toHaveBeenCalled();
  });
});
