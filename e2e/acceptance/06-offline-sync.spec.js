import {expect, test} from '../support';
import {confirmPayment} from '../support/fieldSteps';

const FEED_TIMEOUT_MS = 10_000;

test('an offline payment reaches the feed after reconnecting', async ({
  admin,
  worker,
  customer,
  sale,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await office.getTab('Activity').click();
  const phone = await openDevice(worker);
  await phone.getButton('Log payment').click();
  await phone.getButton(customer.fullName).click();
  await phone.goOffline();

  await confirmPayment(phone, '300');
  await phone.getButton('Done').click();

  await expect(phone.getText('Offline. 1 item waiting to sync.')).toBeVisible();

  await phone.goOnline();

  await expect(office.getButton(/Akosua Boateng.*300\.00/)).toBeVisible({
    timeout: FEED_TIMEOUT_MS,
  });
  await expect(phone.getText(/waiting to sync|Syncing/)).toBeHidden();
  const actual = await admin.sendRequest('GET', `/agreements/${sale.id}`);
  expect(actual.payments).toMatchObject([{amountPesewas: 30_000}]);
});
