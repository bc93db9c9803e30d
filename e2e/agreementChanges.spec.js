import {expect, test} from './support';
import {
  fillFields,
  fillSale,
  getDetail,
  openPortfolio,
} from './support/fieldSteps';

async function openAgreementMenu(office, customer, product) {
  await openPortfolio(office, customer.fullName);
  await office.getButton(product.name).click();
  await office.getTab('Terms').click();
  await office.getButton('More actions').click();
}

test('an Admin changes the collector', async ({
  admin,
  customer,
  product,
  sale,
  openDevice,
}) => {
  const collector = await admin.createWorker({name: 'Esi Appiah'});
  const office = await openDevice(admin);
  await openAgreementMenu(office, customer, product);

  await office.getButton('Change collector').click();
  await office.getButton(collector.name).click();

  await expect(getDetail(office, 'Collector')).toHaveText(collector.name);
  const actual = await admin.sendRequest('GET', `/agreements/${sale.id}`);
  expect(actual.collectorId).toBe(collector.id);
});

test('an Admin repossesses protected goods with a court order', async ({
  admin,
  worker,
  customer,
  product,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 50_000});
  const office = await openDevice(admin);
  await openAgreementMenu(office, customer, product);

  await office.getButton('Cancel agreement').click();
  await office.getField('What happened').selectOption({label: 'Repossessed'});
  await fillFields(office, {
    'Court order reference': 'DC/41/27',
    Reason: 'Stopped paying',
  });
  await office.getButton('Yes, cancel it').click();

  await expect(getDetail(office, 'Court order')).toHaveText('DC/41/27');
  await expect(office.getButton('Log payment')).toBeHidden();
});

test('an existing agreement reduces the balance and is not a collection', async ({
  admin,
  customer,
  product,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await openPortfolio(office, customer.fullName);
  await office.getButton('New sale').click();
  await office.page.getByRole('switch', {name: 'Existing agreement'}).click();
  await fillSale(office, product.name, {Deposit: '200', 'Paid so far': '400'});

  await office.getButton('Confirm sale').click();

  await expect(office.getText('GHS 800.00')).toBeVisible();
  await expect
    .poll(() => admin.sendRequest('GET', '/analytics'))
    .toMatchObject({outstandingPesewas: 80_000, collectedTodayPesewas: 0});
});
