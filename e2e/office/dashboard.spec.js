import {addDaysToDate} from '../../src/domain/dates';
import {expect, getToday, test} from '../support';
import {chooseOption, openFromMenu} from './navigation';

test('the agent filter limits the cards and the list behind them', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 30_000});
  await admin.createPayment(sale, {amountPesewas: 5000});
  const office = await openDevice(admin);
  await expect(office.getButton('Collected today')).toContainText('GHS 350.00');

  await chooseOption(office, 'Agent: All agents', 'Kofi Mensah');

  await expect(office.getButton('Collected today')).toContainText('GHS 300.00');
  await office.getButton('Collected today').click();
  await expect(office.getButton('Akosua Boateng')).toHaveText(
    /300\.00.*Kofi Mensah/,
  );
});

test('chosen dates change the period figure and not the cards', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale);
  const office = await openDevice(admin);
  const periodRow = office.getButton('Collected in this period');
  await expect(periodRow).toContainText('GHS 300.00');

  await chooseOption(office, 'Date range', 'Choose dates');
  await office.pickDate(
    office.getButton(/^To\b/),
    addDaysToDate(getToday(), -1),
  );
  await office.getButton('Show these dates').click();

  await expect(periodRow).toContainText('GHS 0.00');
  await expect(office.getButton('Collected today')).toContainText('GHS 300.00');
});

test('tapping the bar of a week shows its exact amount', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 30_050});
  const office = await openDevice(admin);
  const chart = office.page.getByRole('img', {name: 'Collections per week'});
  const {width, height} = await chart.boundingBox();

  await chart.click({position: {x: width - 24, y: height / 2}});

  await expect(office.getText('Week of').locator('..')).toContainText(
    'GHS 300.50',
  );
});

test('reopened offline, Admin Home shows the last figures and their time', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale);
  const office = await openDevice(admin);
  await expect(office.getButton('Collected today')).toContainText('GHS 300.00');
  await office.getButton('Outstanding balance').click();
  await expect(office.getButton('Akosua Boateng')).toBeVisible();

  await office.goOffline();
  await office.reopenApp();

  await expect(office.getText(/Last updated: Today, \d\d:\d\d/)).toBeVisible();
  await expect(office.getButton('Collected today')).toContainText('GHS 300.00');
});

test('a payment appears in the open feed, and opens its agreement', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await office.getTab('Activity').click();
  await expect(office.getButton('Sale · Kofi Mensah')).toBeVisible();

  await worker.createPayment(sale);
  await office.getButton('Cash · Kofi Mensah').click();

  await expect(
    office.page.getByRole('heading', {name: 'Agreement'}),
  ).toBeVisible();
  await expect(office.getText('GHS 900.00').first()).toBeVisible();
});

test('shorter grace days make a late agreement delinquent', async ({
  admin,
  worker,
  customer,
  product,
  openDevice,
}) => {
  await worker.createSale(customer, product, {
    firstDueDate: addDaysToDate(getToday(), -3),
  });
  const office = await openDevice(admin);
  await expect(office.getButton('Delinquency rate')).toContainText('0 of 1');

  await openFromMenu(office, 'Firm settings');
  await office.getField('Grace days').fill('2');
  await office.getButton('Save settings').click();
  await office.getTab('Home').click();

  await expect(office.getButton('Delinquency rate')).toContainText('100%');
});
