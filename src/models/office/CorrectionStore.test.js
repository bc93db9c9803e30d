import {
  createTestFirm,
  createTestSale,
  recordTestPayment,
  stopTestDevices,
} from '../../../dev/testing/testFirm';

afterEach(stopTestDevices);

test('voidPayment resolves with the balance restored in the local records', async () => {
  const {admin} = await createTestFirm();
  const {agreement} = await createTestSale(admin);
  const payment = await recordTestPayment(admin, agreement, 30_000);
  await admin.root.sync.syncNow();

  await admin.root.office.corrections.voidPayment(payment.id, 'Entered twice');

  expect(admin.root.agreements.getById(agreement.id).balancePesewas).toBe(
    120_000,
  );
});

test('reassignAgreements sends at most 1,000 ids a request', async () => {
  const {admin, api} = await createTestFirm();
  const batchSizes = [];
  api.stubRoute('POST /collector-assignments', ({body}) => {
    batchSizes.push(body.agreementIds.length);
  });
  const agreementIds = Array.from({length: 2001}, admin.services.createUuid);

  await admin.root.office.corrections.reassignAgreements(
    agreementIds,
    admin.root.session.user.id,
  );

  expect(batchSizes).toEqual([1000, 1000, 1]);
});
