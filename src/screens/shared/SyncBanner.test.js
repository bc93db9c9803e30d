import {act, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {routes} from '../../constants/routes';

const createCustomer = root =>
  root.customers.create({fullName: 'Yaw Boateng', phone: '0500000127'});

test('counts the waiting items while offline', async () => {
  await renderScreen(routes.Tasks, {
    prepare: async ({device, root}) => {
      device.setOnline(false);
      await createCustomer(root);
    },
  });

  expect(
    screen.getByText('Offline. 1 item waiting to sync.'),
  ).toBeOnTheScreen();
});

test.each([
  ['timeout', 'Connected, but no data is getting through.'],
  [500, 'Kakra cannot be reached. Trying again.'],
])('explains the fault %p', async (fault, expected) => {
  const {api, root} = await renderScreen(routes.Tasks);
  api.setFault(fault);

  await act(() => root.sync.syncNow());

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('clears the warning when Try now reaches the server', async () => {
  const {api, root} = await renderScreen(routes.Tasks);
  api.setFault(500);
  await act(() => root.sync.syncNow());
  api.setFault(null);

  await pressButton('Try now');

  await waitFor(() =>
    expect(screen.queryByText(/cannot be reached/)).toBeNull(),
  );
});

test('asks the user to correct a wrong clock', async () => {
  await renderScreen(routes.Tasks, {
    services: {getCurrentTime: () => Date.parse('2028-02-15T09:00:00Z')},
    prepare: async ({root}) => {
      await createCustomer(root);
      await root.sync.syncNow();
    },
  });

  expect(screen.getByText(/date or time is wrong/)).toBeOnTheScreen();
});
