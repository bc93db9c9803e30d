import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {
  createTestSale,
  recordTestPayment,
  syncDevice,
} from '../../dev/testing/testFirm';
import {ListRow} from '../components/lists/ListRow';
import {routes} from '../constants/routes';
import {myCashStrings} from '../constants/strings/myCash';
import {CallButton} from './shared/CallButton';

jest.mock('../components/lists/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../components/lists/ListRow').ListRow),
}));
jest.mock('./shared/CallButton', () => ({CallButton: jest.fn(() => null)}));

const NAMES = ['Adwoa Darko', 'Efua Opoku', 'Yaw Boateng'];

/** Shows three overdue agreements, each with a payment. Only Adwoa Darko's payment is unsent. */
async function renderList(routeName, {tabLabel, ...options}) {
  const sales = {};
  const app = await renderScreen(routeName, {
    ...options,
    async prepare({device}) {
      for (const fullName of NAMES) {
        const sale = await createTestSale(device, {
          customer: {fullName},
          firstDueDate: '2027-02-07',
        });
        await recordTestPayment(device, sale.agreement, 100);
        sales[fullName] = sale;
      }
      await syncDevice(device);
      device.setOnline(false);
      await recordTestPayment(device, sales['Adwoa Darko'].agreement, 200);
    },
  });
  if (tabLabel) {
    await app.user.press(screen.getByText(tabLabel));
  }
  await screen.findAllByText('Yaw Boateng');
  jest.clearAllMocks();
  return {...app, sales};
}

/** The customers whose rows have rendered since renderList. Only a Collect row has a CallButton. */
function listRenderedNames() {
  const names = [
    ...ListRow.mock.calls.map(([{title}]) => title),
    ...CallButton.mock.calls.map(([{customer}]) => customer.fullName),
  ];
  return [...new Set(names)].filter(name => /^(Adwoa|Efua|Yaw) /.test(name));
}

describe.each([
  [routes.Customers, {}],
  [routes.Collect, {}],
  [routes.MyCash, {tabLabel: myCashStrings.tabs.payments}],
  [routes.AgreementList, {role: 'admin', params: {filter: 'open'}}],
])('%s', (routeName, options) => {
  test('renders only the row of a new payment', async () => {
    const {device, sales} = await renderList(routeName, options);

    await act(() =>
      recordTestPayment(device, sales['Yaw Boateng'].agreement, 300),
    );

    expect(listRenderedNames()).toEqual(['Yaw Boateng']);
  });

  test('renders only the row of an edited customer', async () => {
    const {root, sales} = await renderList(routeName, options);
    const {id} = sales['Yaw Boateng'].customer;

    await act(() => root.customers.update(id, {fullName: 'Yaw Mensah'}));

    expect(listRenderedNames()).toEqual(['Yaw Mensah']);
  });

  test('renders no other row when a payment is synced', async () => {
    const {device} = await renderList(routeName, options);

    await act(() => syncDevice(device));

    expect(listRenderedNames().filter(name => name !== 'Adwoa Darko')).toEqual(
      [],
    );
  });
});

test('Activity renders only the row of a new event', async () => {
  const {device, sales} = await renderList(routes.Activity, {
    role: 'admin',
  });
  await act(() => syncDevice(device));
  await act(() => device.setOnline(false));
  await act(() =>
    recordTestPayment(device, sales['Yaw Boateng'].agreement, 300),
  );
  jest.clearAllMocks();

  await act(() => syncDevice(device));

  expect(listRenderedNames()).toEqual(['Yaw Boateng']);
});
