import {createEmail, expect, test} from './support';
import {
  fillFields,
  fillSale,
  getDetail,
  logPayment,
  openPortfolio,
} from './support/fieldSteps';

const PASSWORD = 'end-to-end password';

test('a worker sells and collects offline, and the office sees it', async ({
  openDevice,
}) => {
  test.slow();
  const office = await openDevice();
  const phone = await openDevice();

  await test.step('the owner signs up and adds a product', async () => {
    await office.getButton('Skip').click();
    await office.getText('Create an account').click();
    await fillFields(office, {
      'Firm name': 'Adom Appliances',
      'Your name': 'Nana Adom',
      Email: createEmail(),
      Password: PASSWORD,
    });
    await office.getButton('Create account').click();
    await office.getTab('Menu').click();
    await office.getButton('Products').click();
    await office.getButton('Add product').first().click();
    await fillFields(office, {
      'Product name': 'Double-door fridge',
      'Cash price': '1,200',
      'Default markup': '20',
    });
    await office.getButton('Save product').click();
    await expect(office.getButton('Double-door fridge')).toBeVisible();
    await office.getButton('Back').click();
  });

  await test.step('the owner invites a worker, who joins', async () => {
    await office.getButton('Invite a worker').click();
    await office.getField('Their email or phone').fill(createEmail());
    await office.getButton('Create invite').click();
    await office.getButton('Copy code').click();
    const {text: inviteCode} = await office.waitForOutput('clipboard');

    await phone.getButton('Skip').click();
    await phone.getButton('I have an invite code').click();
    await fillFields(phone, {
      'Invite code': inviteCode,
      'Your name': 'Kofi Mensah',
      Password: PASSWORD,
    });
    await phone.getButton('Join firm').click();
    await expect(phone.getText('Hello, Kofi')).toBeVisible();
  });

  await test.step('the worker registers a customer and records a sale', async () => {
    await phone.getButton('New customer').click();
    await fillFields(phone, {
      'Full name': 'Efua Ɔpɔku',
      Phone: '+233 24 000 0142',
    });
    await phone.getButton('Save customer').click();
    await expect(phone.getText('024 000 0142')).toBeVisible();
    await phone.getButton('New sale').click();
    await fillSale(phone, 'Double-door fridge', {Deposit: '200'});
    await expect(getDetail(phone, 'Total payable')).toHaveText('1,400.00');
    await phone.getButton('Confirm sale').click();
    await expect(phone.getText('Sent to the office')).toBeVisible();
    await phone.getButton('Done').click();
  });

  await test.step('offline, the worker logs a payment and shares the receipt', async () => {
    await phone.goOffline();
    await logPayment(phone, '300');
    await phone.getButton('Share').click();
    const {message} = await phone.waitForOutput('share');
    expect(message).toMatch(
      /Adom Appliances.*GHS 300\.00.*Double-door fridge.*Balance: GHS 900\.00/s,
    );
  });

  await test.step('everything is there after reopening the app offline', async () => {
    await phone.reopenApp();
    await expect(phone.getText('1 item waiting to sync.')).toBeVisible();
    await openPortfolio(phone, 'Efua Ɔpɔku');
    await expect(phone.getText('GHS 900.00')).toBeVisible();
    await expect(phone.getButton(/300\.00.*Not synced/)).toBeVisible();
  });

  await test.step('back online, the payment appears in the feed', async () => {
    await phone.goOnline();
    await expect(phone.getText(/Not synced|waiting to sync/)).toHaveCount(0);
    await office.reopenApp();
    await office.getTab('Activity').click();
    await expect(office.getButton(/Efua Ɔpɔku.*300\.00/)).toBeVisible();
  });
});
