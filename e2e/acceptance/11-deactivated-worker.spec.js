import {openWorker, pressInSheet} from '../office/navigation';
import {expect, test} from '../support';

test('a deactivated worker is signed out at the next sync', async ({
  admin,
  worker,
  openDevice,
}) => {
  const phone = await openDevice(worker);
  const office = await openDevice(admin);
  await phone.goOffline();

  await openWorker(office, 'Kofi Mensah');
  await office.getButton('Deactivate').click();
  await pressInSheet(office, 'Deactivate');
  await expect(office.getText('Deactivated', {exact: true})).toBeVisible();
  await phone.goOnline();

  await expect(phone.getButton(/^Sign in$/)).toBeVisible();
  await expect(
    phone.getText('Your account has been deactivated'),
  ).toBeVisible();
});
