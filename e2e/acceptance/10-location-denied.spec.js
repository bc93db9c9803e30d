import {expect, test} from '../support';
import {logPayment, openPortfolio} from '../support/fieldSteps';

async function payAndReadPayment({phone, admin, customer, sale}) {
  await openPortfolio(phone, customer.fullName);
  await logPayment(phone, '300');
  await expect(phone.getText('Sent to the office')).toBeVisible();
  const {payments} = await admin.sendRequest('GET', `/agreements/${sale.id}`);
  return payments[0];
}

test('a payment is saved without coordinates when location is denied', async ({
  admin,
  worker,
  customer,
  sale,
  openDevice,
}) => {
  const phone = await openDevice(worker);
  await phone.denyLocation();

  const actual = await payAndReadPayment({phone, admin, customer, sale});

  expect(actual.amountPesewas).toBe(30_000);
  expect([actual.lat, actual.lng]).toEqual([undefined, undefined]);
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a payment is saved with coordinates when location is granted', async ({
  admin,
  worker,
  customer,
  sale,
  openDevice,
}) => {
  const expected = {lat: 6.6885, lng: -1.6244};
  const phone = await openDevice(worker);
  await phone.grantLocation(expected);

  const actual = await payAndReadPayment({phone, admin, customer, sale});

  expect(actual).toMatchObject(expected);
});
