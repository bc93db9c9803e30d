import {createEmail, expect, test} from '../support';

test('an invited worker lands on Worker Home and is listed as active', async ({
  admin,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await office.getTab('Workers').click();
  await office.getButton(/^Invite$/).click();
  await office.getField('Their email or phone').fill(createEmail());
  await office.getButton('Create invite').click();
  await office.getButton('Copy code').click();
  const {text: code} = await office.waitForOutput('clipboard');
  await office.getButton('Done').click();

  const phone = await openDevice();
  await phone.getButton('Skip').click();
  await phone.getButton('I have an invite code').click();
  await phone.getField('Invite code').fill(code);
  await phone.getField('Your name').fill('Kofi Mensah');
  await phone.getField('Password').fill('little by little');
  await phone.getButton('Join firm').click();

  await expect(phone.getText('Hello, Kofi')).toBeVisible();
  await expect(office.getButton('Kofi Mensah')).toContainText('Active');
  await expect(office.getText('Waiting to join')).toBeHidden();
});
