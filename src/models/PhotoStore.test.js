import {Refusal} from '../../dev/fakeApi/Refusal';
import {
  createTestFirm,
  createTestSale,
  holdRequest,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
} from '../../dev/testing/testFirm';

const UPLOAD_ROUTE = 'PUT /customers/{id}/photos/{photoId}';

let api, worker, photos, customer, agreement;

beforeEach(async () => {
  ({api, worker} = await createTestFirm());
  ({customer, agreement} = await createTestSale(worker));
  photos = worker.root.photos;
  api.stubRoute(UPLOAD_ROUTE, () => {});
  worker.setOnline(false);
  api.requests.length = 0;
});
afterEach(stopTestDevices);

async function attachPhoto() {
  const {uri} = await worker.services.camera.takePhoto();
  await photos.attach(customer.id, uri);
}

async function syncWithPhotos() {
  await syncDevice(worker);
  await photos.uploadQueuedPhotos();
}

test('syncs a payment before 100 earlier photos', async () => {
  for (let count = 0; count < 100; count++) {
    await attachPhoto();
  }
  await recordTestPayment(worker, agreement, 30_000);

  await syncWithPhotos();

  expect(api.requests[0].route).toBe('POST /outbox');
  expect(api.requests.filter(({route}) => route === UPLOAD_ROUTE)).toHaveLength(
    100,
  );
});

test('syncs a payment while an upload is stalled', async () => {
  await attachPhoto();
  const upload = holdRequest(api, UPLOAD_ROUTE);
  worker.setOnline(true);
  await upload.arrival;

  await recordTestPayment(worker, agreement, 30_000);
  await syncDevice(worker);

  expect(worker.root.outbox.items).toEqual([]);
  upload.release();
});

test('keeps a photo queued while the object store is unavailable', async () => {
  api.stubRoute(UPLOAD_ROUTE, () => {
    throw new Refusal(503, 'unavailable');
  });
  await attachPhoto();

  await syncWithPhotos();

  expect(photos.pendingCount).toBe(1);
});

test("holds a refused customer's photo, and drops it when the customer is discarded", async () => {
  const {customers, outbox} = worker.root;
  api.stubRoute(UPLOAD_ROUTE, () => {
    throw new Refusal(404, 'not_found');
  });
  customer = await customers.create({fullName: 'Yaw Darko', phone: '024'});
  await attachPhoto();
  await syncWithPhotos();
  expect(photos.pendingCount).toBe(1);

  await outbox.discard(outbox.items[0].id);
  await syncWithPhotos();

  expect(photos.pendingCount).toBe(0);
});

test('shows an unsent photo after a restart', async () => {
  await attachPhoto();
  const expected = photos.getUri(customer);
  await worker.restart();

  await worker.root.photos.load(customer);

  expect(worker.root.photos.getUri(customer)).toBe(expected);
});

test("downloads another phone's photo once", async () => {
  api.stubRoute(
    'GET /customers/{id}/photos/{photoId}',
    () => new ArrayBuffer(4),
  );
  const photoId = worker.services.createUuid();

  await photos.load({...customer, photoId});
  await photos.load({...customer, photoId});

  expect(photos.getUri(customer)).toContain(photoId);
  expect(api.requests).toHaveLength(1);
});
