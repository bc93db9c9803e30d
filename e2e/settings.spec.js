import {expect, test} from './support';

async function openSettings(phone) {
  await phone.getTab('Menu').click();
  await phone.getButton('Settings').click();
}

async function completeTaskOffline(phone, task) {
  await phone.getButton(task.title).click();
  await phone.goOffline();
  await phone.getButton('Mark as done').click();
  await expect(phone.getText('1 item waiting to sync')).toBeVisible();
}

async function listTaskStatuses(admin) {
  const {items} = await admin.sendRequest('GET', '/tasks');
  return items.map(task => task.status);
}

test('an item that the server refused is listed, and sent once the role is restored', async ({
  admin,
  openDevice,
}) => {
  const manager = await admin.createWorker({name: 'Esi Owusu', role: 'admin'});
  const setManagerRole = role =>
    admin.sendRequest('PUT', `/workers/${manager.id}/role`, {role});
  const phone = await openDevice(manager);
  await phone.getTab('Menu').click();
  await phone.getButton('Products').click();
  await phone.goOffline();
  await phone.getButton('Add product').click();
  await phone.getField('Product name').fill('Radio');
  await phone.getField('Cash price').fill('90');
  await phone.getButton('Save product').click();
  await expect(phone.getButton('Radio')).toContainText('Not synced');
  await setManagerRole('worker');
  await phone.goOnline();
  await expect(phone.getTab('Collect')).toBeVisible();
  await openSettings(phone);
  await expect(
    phone.getText('Your account is not allowed to do this.'),
  ).toBeVisible();

  await setManagerRole('admin');

  await expect
    .poll(() => admin.sendRequest('GET', '/products'))
    .toMatchObject({items: [{name: 'Radio'}]});
  await expect(phone.getText('Could not be sent', {exact: true})).toBeHidden();
});

test('an unsent item survives signing out and is sent at the next sign-in', async ({
  admin,
  worker,
  openDevice,
}) => {
  const task = await admin.createTask(worker);
  const phone = await openDevice(worker);
  await completeTaskOffline(phone, task);
  await openSettings(phone);
  await phone.getButton('Sign out').click();
  await expect(
    phone.getText('The office has not received 1 item yet.'),
  ).toBeVisible();
  await phone.getButton('Sign out anyway').click();
  await expect(phone.getText('Welcome to Kakra')).toBeVisible();

  await phone.goOnline();
  await phone.getField('Email or phone').fill(worker.email);
  await phone.getField('Password').fill(worker.password);
  await phone.getButton('Sign in').click();

  await expect.poll(() => listTaskStatuses(admin)).toEqual(['done']);
});
