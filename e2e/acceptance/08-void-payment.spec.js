import {expect, test} from '../support';
import {fillFields, openPortfolio} from '../support/fieldSteps';

test('a voided payment restores the balance and stays in the history', async ({
  admin,
  worker,
  customer,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 30_000});
  const office = await openDevice(admin);
  await openPortfolio(office, customer.fullName);
  await expect(office.getText('GHS 900.00')).toBeVisible();

  await office.getButton(/300\.00/).click();
  await office.getButton('Void payment').click();
  await fillFields(office, {Reason: 'Wrong amount typed'});
  await office.getButton('Yes, void it').click();
  await expect(office.getText('Payment voided')).toBeVisible();
  await office.getButton(/^Back$/).click();

  await expect(office.getText('GHS 1,200.00')).toBeVisible();
  await expect(
    office.getButton(/300\.00.*Wrong amount typed.*voided/),
  ).toBeVisible();
  const actual = await admin.sendRequest('GET', `/agreements/${sale.id}`);
  expect(actual.balancePesewas).toBe(120_000);
});
