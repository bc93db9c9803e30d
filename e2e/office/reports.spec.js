import {readFile} from 'node:fs/promises';
import {createLateSales} from './lateSales';
import {expect, getToday, test} from '../support';
import {openFromMenu} from './navigation';

async function openReport(office, name) {
  await openFromMenu(office, 'Reports');
  await office.page.getByRole('tab', {name}).click();
}

test('an ageing band opens its agreements', async ({
  admin,
  worker,
  product,
  openDevice,
}) => {
  await createLateSales(worker, product, {
    'Yaw Boateng': 20,
    'Efua Sarpong': 3,
  });
  const office = await openDevice(admin);
  await openReport(office, 'Arrears');
  const band = office.getButton('8–30 days late');
  await expect(band).toHaveText(/1 agreement.*200\.00/);

  await band.click();

  await expect(office.getButton('Yaw Boateng')).toContainText('20 days late');
  await expect(office.getButton('Efua Sarpong')).toBeHidden();
});

test('the month summary separates cash from mobile money', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await worker.createPayment(sale, {amountPesewas: 30_000});
  await worker.createPayment(sale, {amountPesewas: 12_500, method: 'momo'});
  const office = await openDevice(admin);

  await openReport(office, 'Month');

  const agentCard = office.page
    .getByRole('heading', {name: 'Kofi Mensah'})
    .locator('../..');
  await expect(agentCard).toHaveText(
    /GHS 425\.00Cash300\.00Mobile money125\.00/,
  );
});

test('payments export as CSV through the share sheet', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  const payment = await worker.createPayment(sale);
  const office = await openDevice(admin);
  await openReport(office, 'Export');
  await office.getButton('Payments').click();
  await office.page.getByRole('radio', {name: 'CSV'}).click();

  const {fileName, path} = await office.receiveSharedFile(
    office.getButton(/^Export$/),
  );

  expect(fileName).toMatch(/^payments-.*\.csv$/);
  expect(await readFile(path, 'utf8')).toContain(
    `${payment.receiptNo},Akosua Boateng`,
  );
});

test('the month summary exports as a workbook', async ({admin, openDevice}) => {
  const office = await openDevice(admin);
  await openReport(office, 'Month');
  await office.getButton('Export this month').click();

  const {fileName, path} = await office.receiveSharedFile(
    office.getButton(/^Export$/),
  );

  expect(fileName).toBe(`month-summary-${getToday().slice(0, 7)}.xlsx`);
  expect(await readFile(path, 'latin1')).toContain('xl/workbook.xml');
});
