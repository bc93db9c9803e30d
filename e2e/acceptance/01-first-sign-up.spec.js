import {createEmail, expect, test} from '../support';

test('a first sign-up opens an empty Admin Home with every card at zero', async ({
  openDevice,
}) => {
  const phone = await openDevice();
  await phone.getButton('Skip').click();
  await phone.getButton('Create an account').click();
  await phone.getField('Firm name').fill('Adom Appliances');
  await phone.getField('Your name').fill('Nana Adom');
  await phone.getField('Email').fill(createEmail());
  await phone.getField('Password').fill('little by little');
  await phone.getButton('Create account').click();

  await expect(
    phone.page.getByRole('heading', {name: 'Adom Appliances'}),
  ).toBeVisible();
  await expect(phone.getText('No sales yet.')).toBeVisible();
  await expect(phone.getText('Invite workers or record a sale.')).toBeVisible();
  await expect(phone.getButton('Collected today')).toContainText('GHS 0.00');
  await expect(phone.getButton('Collected this month')).toContainText(
    'GHS 0.00',
  );
  await expect(phone.getButton('Outstanding balance')).toContainText(
    'GHS 0.00',
  );
  await expect(
    phone.getButton('Delinquency rate').getByText('0%', {exact: true}),
  ).toBeVisible();
  await expect(
    phone.getButton('Active agreements').getByText('0', {exact: true}),
  ).toBeVisible();
});
