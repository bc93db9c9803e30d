import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function renderCustomers() {
  const app = await renderScreen(routes.Customers, {
    prepare: async device => {
      await createTestSale(device, {customer: {fullName: 'Efua Ɔpɔku'}});
      await createTestSale(device, {
        customer: {fullName: 'Yaw Boateng'},
        firstDueDate: '2027-02-07',
      });
    },
  });
  await screen.findByText('Yaw Boateng');
  return app;
}

test('shows the empty state without customers', async () => {
  await renderScreen(routes.Customers);

  expect(await screen.findByText('No customers yet.')).toBeOnTheScreen();
});

test('finds a name with Ghanaian letters from Latin ones', async () => {
  await renderCustomers();

  await fillFields({'Search customers': 'opoku'});

  expect(screen.getByText('Efua Ɔpɔku')).toBeOnTheScreen();
  expect(screen.queryByText('Yaw Boateng')).toBeNull();
});

test('filters to delinquent customers', async () => {
  const {user} = await renderCustomers();

  await user.press(screen.getByRole('radio', {name: 'Delinquent'}));

  expect(screen.getByText('Yaw Boateng')).toBeOnTheScreen();
  expect(screen.queryByText('Efua Ɔpɔku')).toBeNull();
});
