import {RootStore} from '../../src/models/RootStore';
import {FakeApi} from '../fakeApi/FakeApi';
import {createMemoryServices} from '../memoryServices';

export const TEST_TIME = '2027-02-15T09:00:00.000Z';
export const TEST_PASSWORD = 'correct horse battery';
export const ADMIN_EMAIL = 'ama@example.com';
export const WORKER_PHONE = '0201112222';

const runningDevices = new Set();

/** Stops the timers of every device. Call it in `afterEach`. */
export async function stopTestDevices() {
  await Promise.all([...runningDevices].map(device => device.root.stop()));
  runningDevices.clear();
}

/**
 * Starts the app's stores, signed out, on memory services and the fake API.
 * @param {FakeApi} api
 * @param {object} [overrides] Services that replace the defaults.
 */
async function createTestDevice(api, overrides) {
  const services = createMemoryServices({
    httpAdapter: api.adapter,
    ...overrides,
  });
  const device = {
    services,
    root: new RootStore(services),
    setOnline: services.network.setOnline,
    async restart() {
      await device.root.stop();
      device.root = new RootStore(services);
      await device.root.start();
    },
  };
  runningDevices.add(device);
  await device.root.start();
  return device;
}

/** Invites a worker to the firm, and returns their signed-in device. */
export async function createTestWorker(firm, {name, phone}, overrides) {
  const {client} = firm.admin.root.session.account;
  const {data: invite} = await client.post('/invites', {phone});
  const device = await firm.createDevice(overrides);
  await device.root.session.acceptInvite({
    code: invite.code,
    name,
    password: TEST_PASSWORD,
  });
  await device.root.sync.syncNow();
  return device;
}

/**
 * Creates a firm with one product, and the synced devices of its Admin, Ama
 * Owusu, and its worker, Kofi Mensah. The clock stands at TEST_TIME.
 * @param {object} [workerOverrides] Services that replace the worker's defaults.
 */
export async function createTestFirm(workerOverrides) {
  let time = Date.parse(TEST_TIME);
  const getCurrentTime = () => time;
  const api = new FakeApi({getCurrentTime});
  const firm = {
    api,
    createDevice: overrides =>
      createTestDevice(api, {getCurrentTime, ...overrides}),
    setTime(timestamp) {
      time = Date.parse(timestamp);
      runningDevices.forEach(device => device.root.clock.refreshDate());
    },
  };
  firm.admin = await firm.createDevice();
  const {root} = firm.admin;
  await root.session.signUp({
    name: 'Ama Owusu',
    firmName: 'Adom Home Appliances',
    email: ADMIN_EMAIL,
    password: TEST_PASSWORD,
  });
  const {id: productId} = await root.products.create({
    name: 'Chest freezer',
    cashPricePesewas: 120_000,
    defaultMarkupBasisPoints: 2000,
  });
  await root.sync.syncNow();
  firm.product = root.products.getById(productId);
  firm.worker = await createTestWorker(
    firm,
    {name: 'Kofi Mensah', phone: WORKER_PHONE},
    workerOverrides,
  );
  await root.sync.syncNow();
  return firm;
}

/**
 * Records a customer and a sale with a balance of GHS 1,200.00 in 6 monthly
 * instalments, and syncs them when the device is online.
 * @param {object} [overrides] Fields of the sale, and of its customer under `customer`.
 */
export async function createTestSale({root}, overrides = {}) {
  const {customer: customerFields, ...saleFields} = overrides;
  const customerId =
    saleFields.customerId ??
    (
      await root.customers.create({
        fullName: 'Akosua Boateng',
        phone: '0241234567',
        addressText: 'Behind Bantama market',
        ...customerFields,
      })
    ).id;
  const {id} = await root.agreements.create({
    productId: root.products.active[0].id,
    cashPricePesewas: 120_000,
    depositPesewas: 20_000,
    depositMethod: 'cash',
    markupBasisPoints: 2000,
    instalmentCount: 6,
    frequency: 'monthly',
    firstDueDate: '2027-03-15',
    ...saleFields,
    customerId,
  });
  await root.sync.syncNow();
  return {
    customer: root.customers.getById(customerId),
    agreement: root.agreements.getById(id),
  };
}

/** Records a cash payment, without waiting for it to sync. */
export function recordTestPayment({root}, agreement, amountPesewas, overrides) {
  return root.payments.record({
    agreementId: agreement.id,
    amountPesewas,
    method: 'cash',
    ...overrides,
  });
}

/** Goes online and resolves after a sync round. */
export async function syncDevice(device) {
  device.setOnline(true);
  await device.root.sync.syncNow();
}

/** Returns the key-value storage of the device's present or last user. */
export function getUserStorage({root, services}) {
  return services.openStorage(`kakra-user-${root.session.user.id}`);
}

/**
 * Delays the next request to route until `release` is called.
 * @returns {{arrival: Promise<void>, release: () => void}}
 */
export function holdRequest(api, route) {
  let release;
  const released = new Promise(resolve => {
    release = () => resolve(null);
  });
  const arrival = new Promise(resolve => {
    api.setFault(request => {
      if (request.route !== route) {
        return null;
      }
      api.setFault(null);
      resolve();
      return released;
    });
  });
  return {arrival, release};
}

/** Makes the fake API reject every item of each later push with this error code. */
export function rejectOutboxItems(api, code) {
  const error = {code, message: `rejected with ${code}`};
  api.stubRoute('POST /outbox', ({body}) => ({
    results: body.items.map(({id}) => ({id, status: 'rejected', error})),
    changes: {},
  }));
}
