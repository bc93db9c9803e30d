import {expect, test} from '../support';
import {openFromMenu, pressInSheet} from './navigation';

async function resolveItem(office, decision, note) {
  await office.getButton('Resolve').click();
  await office.page.getByRole('radio', {name: decision}).click();
  await office.getField('Note').fill(note);
  await office.getButton('Save decision').click();
  await expect(office.getText('Nothing to review.')).toBeVisible();
}

test('an overpayment is explained, and keeps its decision in the history', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  await admin.createPayment(sale, {amountPesewas: 70_000});
  await worker.createPayment(sale, {amountPesewas: 70_000});
  const office = await openDevice(admin);
  await office.getButton('Review, 1').click();
  await expect(
    office.getText(
      'Kofi Mensah collected GHS 200.00 more than the customer owed.',
    ),
  ).toBeVisible();

  await resolveItem(office, 'Refunded', 'Returned at the shop');

  await office.page.getByRole('tab', {name: 'Resolved'}).click();
  await expect(office.getText('Refunded by Ama Owusu')).toBeVisible();
  await expect(office.getText('Returned at the shop')).toBeVisible();
});

test('voiding a reported mistake restores the balance', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  const payment = await worker.createPayment(sale);
  await worker.createRecord('voidRequest', {
    paymentId: payment.id,
    reason: 'Wrong customer',
    createdAt: payment.recordedAt,
  });
  const office = await openDevice(admin);
  await office.getButton('Review, 1').click();
  await expect(office.getText('“Wrong customer”')).toBeVisible();

  await resolveItem(office, 'Void', 'Confirmed by phone');

  await office.getButton('Back').click();
  await expect(office.getButton('Outstanding balance')).toContainText(
    'GHS 1,200.00',
  );
});

test('a short handover leaves the difference in cash held', async ({
  admin,
  worker,
  sale,
  openDevice,
}) => {
  const {recordedAt} = await worker.createPayment(sale);
  await worker.createRecord('handover', {
    declaredPesewas: 50_000,
    createdAt: recordedAt,
  });
  const office = await openDevice(admin);
  await office.getButton('Cash, 1').click();

  await office.getButton(/Kofi Mensah.*Count/).click();
  await office.getField('Amount counted').fill('480');
  await pressInSheet(office, 'Confirm handover');

  await expect(office.getText('20.00 short', {exact: true})).toBeVisible();
  await expect(office.getButton('Kofi Mensah')).toContainText('20.00');
});

test('the audit log gives the actor and the values of each change', async ({
  admin,
  worker,
  product,
  sale,
  openDevice,
}) => {
  const payment = await worker.createPayment(sale);
  await admin.sendRequest('POST', `/payments/${payment.id}/void`, {
    reason: 'Entered twice',
  });
  await admin.sendRequest('PUT', `/products/${product.id}`, {
    name: product.name,
    cashPricePesewas: 135_000,
  });
  await admin.sendRequest('PUT', `/workers/${worker.id}/role`, {role: 'admin'});
  const office = await openDevice(admin);

  await openFromMenu(office, 'Audit log');

  await expect(office.getText('Reason: Entered twice')).toBeVisible();
  await expect(
    office.getText('Cash price: from GHS 1,200.00 to GHS 1,350.00'),
  ).toBeVisible();
  await expect(office.getText('Role: from Worker to Admin')).toBeVisible();
  await expect(office.getText('By Ama Owusu at')).toHaveCount(3);
});
