import {expect, test} from '../support';

test('a task that the worker finishes shows to the Admin as done, with its note', async ({
  admin,
  worker,
  customer,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await office.getTab('Menu').click();
  await office.getButton('Tasks').click();
  await office.getButton('New task').click();
  await office.getField('Title').fill('Collect arrears');
  await office.getField('Type').selectOption({label: 'Collect'});
  await office.getField('Assigned to').selectOption({label: worker.name});
  await office.getButton('Customer (optional)').click();
  await office.getButton(customer.fullName).click();
  await office.getButton('Assign task').click();

  const phone = await openDevice(worker);
  await phone.getButton('Collect arrears').click();
  await phone.getField('What happened (optional)').fill('Paid 200 in cash');
  await phone.getButton('Mark as done').click();

  await expect(office.getButton('Collect arrears')).toContainText('Done');
  await expect(office.getButton('Collect arrears')).toContainText(
    'Paid 200 in cash',
  );
});
