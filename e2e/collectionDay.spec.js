import {addDaysToDate} from '../src/domain/dates';
import {expect, getToday, test} from './support';
import {fillFields} from './support/fieldSteps';

const DAYS_LATE_BY_CUSTOMER = {
  'Yaw Boateng': 10,
  'Ama Serwaa': 0,
  'Abena Dufie': 3,
  'Ibrahim Salifu': 0,
  'Kwame Asante': 0,
};

async function createDueSales(worker, product) {
  for (const [fullName, daysLate] of Object.entries(DAYS_LATE_BY_CUSTOMER)) {
    const customer = await worker.createCustomer({fullName});
    await worker.createSale(customer, product, {
      depositPesewas: 0,
      markupBasisPoints: 0,
      firstDueDate: addDaysToDate(getToday(), -daysLate),
    });
  }
}

async function chooseVisitAction(phone, customerName, actionName) {
  await phone.getButton(new RegExp(`^${customerName}`)).click();
  await phone.getButton(actionName).click();
}

test('an offline day ends in a short handover that both devices agree on', async ({
  admin,
  worker,
  product,
  openDevice,
}) => {
  test.slow();
  await createDueSales(worker, product);
  const phone = await openDevice(worker);
  await phone.getButton('5 customers to visit').click();
  await expect(phone.getText('GHS 1,000.00', {exact: true})).toBeVisible();
  await phone.goOffline();

  await test.step('three taps collect the amount due', async () => {
    await chooseVisitAction(phone, 'Yaw Boateng', 'Log payment of GHS 200.00');
    await phone.getButton('Confirm GHS 200.00').click();
    await expect(phone.getText('Payment recorded')).toBeVisible();
    await phone.getButton('Done').click();
  });

  await test.step('a customer pays by mobile money', async () => {
    await chooseVisitAction(phone, 'Ama Serwaa', 'Log payment of GHS 200.00');
    await phone.page.getByRole('radio', {name: 'Mobile money'}).click();
    await fillFields(phone, {'Reference (optional)': '0012345'});
    await phone.getButton('Confirm GHS 200.00').click();
    await phone.getButton('Done').click();
  });

  await test.step('one customer promises and another is not at home', async () => {
    await chooseVisitAction(phone, 'Abena Dufie', 'Promised to pay');
    await fillFields(phone, {'Amount (optional)': '150'});
    await phone.getButton('Save promise').click();
    await chooseVisitAction(phone, 'Ibrahim Salifu', /^Not at home/);
    await expect(phone.getButton(/^Abena Dufie.*Promised/)).toBeVisible();
    await expect(phone.getButton(/^Ibrahim Salifu.*Not at home/)).toBeVisible();
  });

  await test.step('the worker reports a payment as a mistake', async () => {
    await chooseVisitAction(phone, 'Kwame Asante', 'Log payment of GHS 200.00');
    await phone.getButton('Confirm GHS 200.00').click();
    await phone.getButton('Report a mistake').click();
    await fillFields(phone, {Reason: 'Wrong customer'});
    await phone.getButton('Send to the office').click();
    await expect(
      phone.getText('Reported to the office as a mistake'),
    ).toBeVisible();
    await phone.getButton('Done').click();
    await expect(
      phone.getText('3 of 5 customers have paid today'),
    ).toBeVisible();
  });

  await test.step('the worker declares the cash and syncs', async () => {
    await phone.getTab('Home').click();
    await phone.getButton('Cash in hand 400.00').click();
    await phone.getButton('Hand over cash').click();
    await fillFields(phone, {'Amount handed over': '200'});
    await phone.getButton('Declare handover').click();
    await expect(
      phone.getText('Offline. 7 items waiting to sync.'),
    ).toBeVisible();
    await phone.goOnline();
    await expect(phone.getText('Waiting', {exact: true})).toBeVisible();
  });

  const office = await openDevice(admin);

  await test.step('the Admin voids the mistake', async () => {
    await office.getTab('Menu').click();
    await office.getButton('Review').click();
    await expect(office.getText('Wrong customer')).toBeVisible();
    await office.getButton(/^Resolve/).click();
    await office.page.getByRole('radio', {name: 'Void'}).click();
    await fillFields(office, {Note: 'Confirmed by phone'});
    await office.getButton('Save decision').click();
    await expect(office.getText('Nothing to review.')).toBeVisible();
    await office.getButton('Back').click();
  });

  await test.step('the Admin counts 20.00 less than declared', async () => {
    await office.getButton('Cash with agents').click();
    await office.getButton(/^Kofi Mensah.*Count$/).click();
    await fillFields(office, {'Amount counted': '180'});
    await office.getButton('Confirm handover').click();
  });

  await test.step('both devices show the shortfall as cash still held', async () => {
    await expect(office.getText('20.00 short', {exact: true})).toBeVisible();
    await expect(office.getText('GHS 20.00', {exact: true})).toBeVisible();
    await expect(phone.getText('20.00 short')).toBeVisible();
    await expect(phone.getText('GHS 20.00', {exact: true})).toBeVisible();
  });

  await test.step('both devices show the same collections', async () => {
    await office.getButton('Back').click();
    await office.getTab('Home').click();
    await phone.getButton('Back').click();
    await expect(office.getButton(/Collected today.*400\.00/)).toBeVisible();
    await expect(phone.getButton(/Collected today.*400\.00/)).toBeVisible();
  });
});
