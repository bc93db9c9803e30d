import {createMemoryServices} from '../../../dev/memoryServices';
import {
  createTestFirm,
  createTestSale,
  getUserStorage,
  recordTestPayment,
  stopTestDevices,
  TEST_PASSWORD,
  WORKER_PHONE,
} from '../../../dev/testing/testFirm';
import {EncryptedStore, FORMAT_VERSION_KEY} from './EncryptedStore';

afterEach(stopTestDevices);

async function dumpStorage(storage) {
  const entries = Object.entries(
    await storage.getMany(await storage.getAllKeys()),
  );
  return entries
    .flatMap(([key, value]) => [
      key,
      value,
      Buffer.from(value, 'base64').toString(),
    ])
    .join('\n');
}

test('leaves no personal detail, password or token readable in AsyncStorage', async () => {
  const {worker} = await createTestFirm();
  const {agreement} = await createTestSale(worker);
  worker.setOnline(false);
  await recordTestPayment(worker, agreement, 30_000, {reference: '0098765432'});
  await worker.root.customers.create({
    fullName: 'Yaw Darko',
    phone: '0244000000',
  });
  await worker.root.session.account.cache.writeValue('feed', [
    'Akosua Boateng',
  ]);
  const secrets = [
    ...['Akosua Boateng', '0241234567', 'Bantama', 'Yaw Darko', '0244000000'],
    ...['0098765432', 'Kofi Mensah', 'Adom Home', WORKER_PHONE, TEST_PASSWORD],
    worker.root.session.account.credentials.token,
  ];

  const dump =
    (await dumpStorage(getUserStorage(worker))) +
    (await dumpStorage(worker.services.openStorage('kakra-device')));

  expect(dump).toContain('outbox');
  expect(secrets.filter(secret => dump.includes(secret))).toEqual([]);
});

test('refuses a store in a newer format, and leaves it unchanged', async () => {
  const services = createMemoryServices();
  await (
    await EncryptedStore.open(services, 'test')
  ).writeValues({outbox: [1]});
  await services.openStorage('test').setMany({[FORMAT_VERSION_KEY]: '2'});

  const actual = EncryptedStore.open(services, 'test');

  await expect(actual).rejects.toMatchObject({
    code: 'unsupported_store_version',
  });
  expect(await services.openStorage('test').getAllKeys()).toContain('outbox');
});

test('starts empty when the values have moved to a phone without their key', async () => {
  const oldPhone = createMemoryServices();
  await (
    await EncryptedStore.open(oldPhone, 'test')
  ).writeValues({name: 'Ama'});
  const newPhone = createMemoryServices({openStorage: oldPhone.openStorage});

  const store = await EncryptedStore.open(newPhone, 'test');

  expect(await store.readValue('name')).toBeNull();
});
