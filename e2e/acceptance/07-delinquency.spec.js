import {createLateSales} from '../office/lateSales';
import {expect, test} from '../support';

test('an instalment 8 days late is delinquent and counts in the rate, and one 7 days late is not', async ({
  admin,
  worker,
  product,
  openDevice,
}) => {
  await createLateSales(worker, product, {'Yaw Boateng': 8, 'Efua Sarpong': 7});

  const office = await openDevice(admin);

  const rateCard = office.getButton('Delinquency rate');
  await expect(rateCard).toContainText('50%');
  await expect(rateCard).toContainText('1 of 2 agreements');
  await rateCard.click();
  await expect(office.getButton('Yaw Boateng')).toContainText('8 days late');
  await expect(office.getButton('Efua Sarpong')).toBeHidden();
  await office.getButton('Yaw Boateng').click();
  await expect(office.getText('Delinquent', {exact: true})).toBeVisible();
  await expect(
    office.getText('Nasco fridge 200 L', {exact: true}),
  ).toBeVisible();
});
