import {expect, test} from '../support';
import {openPortfolio} from '../support/fieldSteps';

test('a payment of 950 on a balance of 900 is blocked', async ({
  worker,
  customer,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 30_000});
  const phone = await openDevice(worker);
  await openPortfolio(phone, customer.fullName);
  await phone.getButton('Log payment').click();

  await phone.getField('Amount received').fill('950');

  await expect(
    phone.getText('This is more than the balance of GHS 900.00.'),
  ).toBeVisible();
  await expect(phone.getButton('Confirm')).toBeDisabled();
});
