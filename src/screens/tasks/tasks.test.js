import {screen, waitFor} from '@testing-library/react-native';
import {renderScreen, selectOption} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function assignTask({admin, worker}, fields) {
  const {id} = await admin.root.tasks.create({
    assigneeId: worker.root.session.user.id,
    title: 'Collect arrears',
    type: 'collect',
    dueDate: '2027-02-15',
    ...fields,
  });
  await admin.root.sync.syncNow();
  await worker.root.sync.syncNow();
  return {taskId: id};
}

test('shows how late an overdue task is', async () => {
  await renderScreen(routes.Tasks, {
    prepare: ({firm}) => assignTask(firm, {dueDate: '2027-02-12'}),
  });

  expect(
    await screen.findByRole('button', {name: 'Collect arrears'}),
  ).toHaveTextContent(/3 days late/);
});

test('filters the list by status', async () => {
  const {user} = await renderScreen(routes.Tasks, {
    role: 'admin',
    prepare: async ({firm, root}) => {
      await assignTask(firm);
      const {taskId} = await assignTask(firm, {title: 'Deliver television'});
      await root.tasks.cancel(taskId);
    },
  });

  await user.press(screen.getByRole('radio', {name: 'Cancelled 1'}));

  expect(screen.getByText('Deliver television')).toBeOnTheScreen();
  expect(screen.queryByText('Collect arrears')).toBeNull();
});

test('assigns a task to the chosen worker, due today by default', async () => {
  const {root, firm} = await renderScreen(routes.TaskForm, {role: 'admin'});
  const assigneeId = firm.worker.root.session.user.id;
  await fillFields({Title: 'Deliver television'});
  await selectOption('Type', 'deliver');
  await selectOption('Assigned to', assigneeId);

  await pressButton('Assign task');

  const expected = {
    title: 'Deliver television',
    type: 'deliver',
    assigneeId,
    dueDate: '2027-02-15',
  };
  await waitFor(() => expect(root.tasks.all).toMatchObject([expected]));
});

test('requires an assignee', async () => {
  await renderScreen(routes.TaskForm, {role: 'admin'});
  await fillFields({Title: 'Deliver television'});

  await pressButton('Assign task');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose who will do this.',
  );
});

test('removes the customer from an edited task', async () => {
  const {root} = await renderScreen(routes.TaskForm, {
    role: 'admin',
    prepare: async ({firm}) => {
      const {customer} = await createTestSale(firm.admin);
      return assignTask(firm, {customerId: customer.id});
    },
  });

  await pressButton('Clear Customer (optional)');
  await pressButton('Save changes');

  await waitFor(() => expect(root.tasks.all[0].customerId).toBeFalsy());
});

test('completes a task with a note while offline', async () => {
  const {root} = await renderScreen(routes.TaskDetail, {
    prepare: async ({firm, device}) => {
      const params = await assignTask(firm);
      device.setOnline(false);
      return params;
    },
  });
  await fillFields({'What happened (optional)': 'Paid in full'});

  await pressButton('Mark as done');

  const expected = {status: 'done', doneNote: 'Paid in full', isPending: true};
  await waitFor(() => expect(root.tasks.all).toMatchObject([expected]));
});

test('lets an Admin cancel a task after a confirmation', async () => {
  await renderScreen(routes.TaskDetail, {
    role: 'admin',
    prepare: ({firm}) => assignTask(firm),
  });

  await pressButton('Cancel task');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
