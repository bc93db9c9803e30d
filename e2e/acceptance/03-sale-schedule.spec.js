import {expect, test} from '../support';
import {fillSale, getDetail, openPortfolio} from '../support/fieldSteps';

test('a sale of 1200 with deposit 200 and markup 20% has 6 instalments of 200.00', async ({
  worker,
  customer,
  product,
  openDevice,
}) => {
  const phone = await openDevice(worker);
  await openPortfolio(phone, customer.fullName);
  await phone.getButton('New sale').click();

  await fillSale(phone, product.name, {
    'Cash price': '1200',
    Deposit: '200',
    Markup: '20',
    Instalments: '6',
  });

  await expect(getDetail(phone, 'Total payable')).toHaveText('1,400.00');
  await expect(getDetail(phone, '6 monthly instalments of')).toHaveText(
    'GHS 200.00',
  );

  await phone.getButton('Confirm sale').click();
  await expect(phone.getText('Sent to the office')).toBeVisible();

  const {changes} = await worker.sendRequest('GET', '/sync');
  const actual = await worker.sendRequest(
    'GET',
    `/agreements/${changes.agreements[0].id}`,
  );
  expect(actual).toMatchObject({
    totalPayablePesewas: 140_000,
    instalments: Array(6).fill({amountDuePesewas: 20_000}),
  });
});
