import {
  ADMIN_EMAIL,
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

let firm, api, worker, workerId, customer, agreement;

beforeEach(async () => {
  firm = await createTestFirm();
  ({api, worker} = firm);
  workerId = worker.root.session.user.id;
  ({customer, agreement} = await createTestSale(worker));
  worker.setOnline(false);
});
afterEach(stopTestDevices);

const signIn = login =>
  worker.root.session.signIn({login, password: TEST_PASSWORD});
const getAdminClient = () => firm.admin.root.session.account.client;
const listRecordKeys = async () =>
  (await getUserStorage(worker).getAllKeys()).filter(key =>
    key.startsWith('records/'),
  );

// A forced sign-out ends after the round that met it.
async function syncAndSettle() {
  await syncDevice(worker);
  await new Promise(resolve => setTimeout(resolve, 0));
}

describe('sign-in', () => {
  test('survives a restart while offline', async () => {
    await worker.restart();

    expect(worker.root.session.status).toBe('signedIn');
    expect(worker.root.customers.all).toEqual([customer]);
  });

  test('accepts a phone number as typed', async () => {
    await worker.root.session.signOut();

    await signIn('+233 20 111 2222');

    expect(worker.root.session.user.name).toBe('Kofi Mensah');
  });

  test('rejects a wrong password with invalid_credentials', async () => {
    const {root} = await firm.createDevice();

    const actual = root.session.signIn({login: ADMIN_EMAIL, password: 'wrong'});

    await expect(actual).rejects.toMatchObject({code: 'invalid_credentials'});
  });

  test('starts signed out when only the keychain survived an uninstall', async () => {
    const {root} = await firm.createDevice({
      keychain: worker.services.keychain,
    });

    expect(root.session.status).toBe('signedOut');
  });

  test('reports a keychain failure, and loses nothing', async () => {
    await recordTestPayment(worker, agreement, 30_000);
    const getSecret = jest.spyOn(worker.services.keychain, 'getSecret');
    getSecret.mockRejectedValue(new Error('keychain is locked'));
    await worker.restart();
    expect(worker.root.session.error.code).toBe('storage_failed');

    getSecret.mockRestore();
    await worker.root.start();

    expect(worker.root.outbox.pendingCount).toBe(1);
  });

  test("stays signed in when its password change revokes a request's token", async () => {
    const pull = holdRequest(api, 'GET /sync');
    worker.setOnline(true);
    await pull.arrival;

    await worker.root.session.changePassword({
      currentPassword: TEST_PASSWORD,
      newPassword: 'another password',
    });
    pull.release();
    await syncAndSettle();

    expect(worker.root.session.status).toBe('signedIn');
  });
});

describe('sign-out with two unsent payments', () => {
  beforeEach(async () => {
    await recordTestPayment(worker, agreement, 100);
    await recordTestPayment(worker, agreement, 200);
    await worker.root.session.signOut();
  });

  test('deletes the cached records and the token', async () => {
    expect(await listRecordKeys()).toEqual([]);
    expect(
      await worker.services.keychain.getSecret(`token.${workerId}`),
    ).toBeNull();
  });

  test('shows none of them to the next user, who pushes none', async () => {
    await signIn(ADMIN_EMAIL);
    await syncDevice(worker);

    expect(worker.root.agreements.getById(agreement.id).totalPaidPesewas).toBe(
      0,
    );
    expect(api.database.listRecords('payments')).toEqual([]);
  });

  test("sends both at the same user's next sign-in", async () => {
    await signIn(WORKER_PHONE);
    await syncDevice(worker);

    expect(api.database.listRecords('payments')).toHaveLength(2);
  });
});

test('discards a response that arrives after the sign-out', async () => {
  await recordTestPayment(worker, agreement, 100);
  const push = holdRequest(api, 'POST /outbox');
  const round = syncDevice(worker);
  await push.arrival;

  await worker.root.session.signOut();
  push.release();
  await round;

  expect(await listRecordKeys()).toEqual([]);
});

test('completes an interrupted sign-out at the next start', async () => {
  const storage = getUserStorage(worker);
  jest
    .spyOn(storage, 'removeMany')
    .mockRejectedValueOnce(new Error('I/O error'));
  await worker.root.session.signOut();

  await worker.restart();

  expect(worker.root.session.status).toBe('signedOut');
  expect(await storage.getAllKeys()).not.toContain('progress');
});

test('keeps items pending after a 401, until the same user signs in again', async () => {
  await recordTestPayment(worker, agreement, 100);
  api.setFault(401);
  await syncAndSettle();
  expect(worker.root.session.signOutReason).toBe('session_expired');
  api.setFault(null);
  worker.setOnline(false);

  await signIn(WORKER_PHONE);

  expect(worker.root.outbox.items).toMatchObject([
    {status: 'pending', attempts: 0},
  ]);
});

test('deletes the temporary files at a sign-out', async () => {
  const deleteFiles = jest.spyOn(worker.services.files, 'deleteTemporaryFiles');

  await worker.root.session.signOut();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

test('deletes cached records and photos of a revoked session, and keeps unsent items', async () => {
  await recordTestPayment(worker, agreement, 100);
  await worker.root.photos.attach(
    customer.id,
    (await worker.services.camera.takePhoto()).uri,
  );
  const photoPath = worker.root.photos.getUri(customer).replace('memory:', '');
  await getAdminClient().post(`/workers/${workerId}/sign-out`);

  await syncAndSettle();

  expect(worker.root.session.signOutReason).toBe('session_revoked');
  expect(await listRecordKeys()).toEqual([]);
  expect(await worker.services.files.getUri(photoPath)).toBeNull();
  await signIn(WORKER_PHONE);
  await syncDevice(worker);
  expect(api.database.listRecords('payments')).toHaveLength(1);
});

describe('deactivation at 10:00, with payments at 09:00 and 11:00', () => {
  beforeEach(async () => {
    await recordTestPayment(worker, agreement, 100);
    firm.setTime('2027-02-15T10:00:00Z');
    await getAdminClient().put(`/workers/${workerId}/status`, {
      status: 'deactivated',
    });
    firm.setTime('2027-02-15T11:00:00Z');
    await recordTestPayment(worker, agreement, 200);
  });

  test('pushes both, then signs out', async () => {
    await syncAndSettle();

    expect(api.database.listRecords('payments')).toMatchObject([
      {amountPesewas: 100},
    ]);
    expect(worker.root.outbox.items).toMatchObject([
      {lastError: {code: 'recorded_after_deactivation'}},
    ]);
    expect(worker.root.session.signOutReason).toBe('deactivated');
  });

  test('still gives the reason after a restart', async () => {
    await syncAndSettle();

    await worker.restart();

    expect(worker.root.session.signOutReason).toBe('deactivated');
  });

  test('stays signed in while an item has no result', async () => {
    api.setFault(({route}) => (route === 'POST /outbox' ? 'timeout' : null));
    worker.setOnline(true);

    await worker.root.photos.load({...customer, photoId: customer.id});
    await syncAndSettle();

    expect(worker.root.session.status).toBe('signedIn');
  });
});
