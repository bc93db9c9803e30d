import {Account, createEmail, expect, test} from '../support';
import {openWorker, pressInSheet} from './navigation';

async function getCollectorId(admin, sale) {
  return (await admin.sendRequest('GET', `/agreements/${sale.id}`)).collectorId;
}

test('selected agreements move to another collector', async ({
  admin,
  worker,
  customer,
  product,
  sale,
  openDevice,
}) => {
  const otherSale = await worker.createSale(customer, product);
  const collector = await admin.createWorker({name: 'Esi Owusu'});
  const office = await openDevice(admin);
  await office.getButton('Outstanding balance').click();

  await office.getButton('Change collector').click();
  await office.getButton('Select all').click();
  await office.getButton('Reassign').click();
  await office.getField('New collector').selectOption({label: 'Esi Owusu'});
  await pressInSheet(office, 'Reassign');

  await expect(office.getButton('Esi Owusu')).toHaveCount(2);
  expect(await getCollectorId(admin, sale)).toBe(collector.id);
  expect(await getCollectorId(admin, otherSale)).toBe(collector.id);
});

test('deactivating a worker can reassign their open agreements', async ({
  admin,
  sale,
  openDevice,
}) => {
  const collector = await admin.createWorker({name: 'Esi Owusu'});
  const office = await openDevice(admin);
  await openWorker(office, 'Kofi Mensah');

  await office.getButton('Deactivate').click();
  await office
    .getField('Who takes over 1 open agreement?')
    .selectOption({label: 'Esi Owusu'});
  await pressInSheet(office, 'Deactivate');

  await expect(office.getText('Worker deactivated')).toBeVisible();
  expect(await getCollectorId(admin, sale)).toBe(collector.id);
});

test('a reactivated worker can sign in again', async ({
  admin,
  worker,
  openDevice,
}) => {
  await admin.sendRequest('PUT', `/workers/${worker.id}/status`, {
    status: 'deactivated',
  });
  const office = await openDevice(admin);
  await openWorker(office, 'Kofi Mensah');

  await office.getButton('Reactivate').click();
  await pressInSheet(office, 'Reactivate');

  await expect(office.getText('Active', {exact: true})).toBeVisible();
  const {email, password} = worker;
  expect((await Account.signIn({email, password})).id).toBe(worker.id);
});

test('a lost phone is signed out, and shows no customers when reopened offline', async ({
  admin,
  worker,
  customer,
  openDevice,
}) => {
  const phone = await openDevice(worker);
  await phone.getTab('Customers').click();
  await expect(phone.getText(customer.fullName)).toBeVisible();
  const office = await openDevice(admin);

  await openWorker(office, 'Kofi Mensah');
  await office.getButton('Sign out a lost phone').click();
  await pressInSheet(office, 'Sign out phones');

  await expect(phone.getButton(/^Sign in$/)).toBeVisible();
  await phone.goOffline();
  await phone.reopenApp();
  await expect(phone.getButton(/^Sign in$/)).toBeVisible();
  await expect(phone.getText(customer.fullName)).toBeHidden();
});

test('an issued reset code sets a new password', async ({
  admin,
  worker,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await openWorker(office, 'Kofi Mensah');

  await office.getButton('Issue a reset code').click();
  await office.getButton('Copy code').click();

  const {text: code} = await office.waitForOutput('clipboard');
  const body = {email: worker.email, code, password: 'a new password'};
  const session = await worker.sendRequest('POST', '/auth/confirm-reset', body);
  expect(session.user.id).toBe(worker.id);
});

test('a revoked invite cannot be accepted', async ({admin, openDevice}) => {
  const email = createEmail();
  const {code} = await admin.sendRequest('POST', '/invites', {email});
  const office = await openDevice(admin);
  await office.getTab('Workers').click();

  await office.getButton(email).click();
  await office.getButton('Revoke invite').click();

  await expect(office.getText('Invite revoked')).toBeVisible();
  await expect(office.getButton(email)).toBeHidden();
  const body = {code, name: 'Yaw Boateng', password: 'little by little'};
  await expect(
    admin.sendRequest('POST', '/auth/accept-invite', body),
  ).rejects.toThrow('410');
});
