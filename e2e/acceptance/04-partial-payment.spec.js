import {expect, getToday, test} from '../support';
import {getDetail, logPayment, openPortfolio} from '../support/fieldSteps';

test('a payment of 300 pays instalment 1 and half of instalment 2', async ({
  worker,
  customer,
  product,
  sale,
  openDevice,
}) => {
  const expectedReceiptNumber = `KM${getToday().replaceAll('-', '')}0001`;
  const phone = await openDevice(worker);
  await openPortfolio(phone, customer.fullName);
  await phone.getButton(product.name).click();

  await logPayment(phone, '300');

  await expect(getDetail(phone, 'Receipt number')).toHaveText(
    expectedReceiptNumber,
  );
  await expect(getDetail(phone, 'Balance')).toHaveText('GHS 900.00');
  await expect(phone.getText('Sent to the office')).toBeVisible();

  await phone.getButton('Done').click();
  await expect(phone.getText('200.00 paid', {exact: true})).toBeVisible();
  await expect(phone.getText('100.00 of 200.00 paid')).toBeVisible();
  await expect(phone.getText(/^(Paid|Partial)$/)).toHaveText([
    'Paid',
    'Partial',
  ]);

  const actual = await worker.sendRequest('GET', `/agreements/${sale.id}`);
  expect(actual.balancePesewas).toBe(90_000);
});
