import {Account, expect, readMail, test} from './support';

const NEW_PASSWORD = 'a different password';

async function readMailedCode(email) {
  await expect.poll(() => readMail(email)).toBeDefined();
  return (await readMail(email)).match(/\b[A-Z0-9]{8}\b/)[0];
}

async function openForgotPassword(openDevice) {
  const phone = await openDevice();
  await phone.getButton('Skip').click();
  await phone.getButton('Forgot password?').click();
  return phone;
}

async function submitReset(phone, code) {
  await phone.getField('Reset code').fill(code);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save and sign in').click();
}

test('a mailed code sets a new password and signs in', async ({
  admin,
  openDevice,
}) => {
  const phone = await openForgotPassword(openDevice);
  await phone.getField('Email').fill(admin.email);
  await phone.getButton('Email me a code').click();

  await submitReset(phone, await readMailedCode(admin.email));

  await expect(phone.getTab('Workers')).toBeVisible();
  const actual = await Account.signIn({
    email: admin.email,
    password: NEW_PASSWORD,
  });
  expect(actual.id).toBe(admin.id);
});

test('a code from the Admin works when typed in lower case', async ({
  admin,
  worker,
  openDevice,
}) => {
  const {code} = await admin.sendRequest(
    'POST',
    `/workers/${worker.id}/reset-code`,
  );
  const phone = await openForgotPassword(openDevice);
  await phone.getButton('I have a reset code').click();
  await phone.getField('Email or phone').fill(worker.email);

  await submitReset(phone, code.toLowerCase());

  await expect(phone.getTab('Collect')).toBeVisible();
});

test('a wrong code is refused beside its field', async ({
  worker,
  openDevice,
}) => {
  const phone = await openForgotPassword(openDevice);
  await phone.getButton('I have a reset code').click();
  await phone.getField('Email or phone').fill(worker.email);

  await submitReset(phone, 'AAAA2222');

  await expect(
    phone.getText('This code is wrong, used or expired.'),
  ).toBeVisible();
});

test('changing the password signs out the other phone with a reason', async ({
  worker,
  openDevice,
}) => {
  const otherPhone = await openDevice(worker);

  const phone = await openDevice(worker);
  await phone.getTab('Menu').click();
  await phone.getButton('Settings').click();
  await phone.getButton('Change password').click();
  await phone.getField('Current password').fill(worker.password);
  await phone.getField('New password').fill(NEW_PASSWORD);
  await phone.getButton('Save new password').click();
  await expect(phone.getText('Password changed')).toBeVisible();

  await otherPhone.reopenApp();

  await expect(otherPhone.getText('This phone was signed out')).toBeVisible();
  await expect(phone.getButton('Sync now')).toBeVisible();
});
