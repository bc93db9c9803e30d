import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

const SALES = [
  {
    firstDueDate: '2027-02-10',
    customer: {fullName: 'Yaw Boateng', addressText: 'Suame'},
  },
  {
    firstDueDate: '2027-02-15',
    customer: {fullName: 'Ama Serwaa', addressText: 'Tafo'},
  },
  {firstDueDate: '2027-02-17', customer: {fullName: 'Kwame Asante'}},
];

async function renderCollect() {
  const app = await renderScreen(routes.Collect, {
    prepare: async device => {
      for (const sale of SALES) {
        await createTestSale(device, sale);
      }
    },
  });
  await screen.findByText('0 of 2 customers have paid today');
  return app;
}

const getRow = name =>
  screen.getByRole('button', {name: new RegExp(`^${name}`)});

test('reaches the receipt for the amount due in three taps', async () => {
  await renderCollect();

  await pressButton(/^Yaw Boateng/);
  await pressButton('Log payment of GHS 200.00');
  await pressButton('Confirm GHS 200.00');

  expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
});

test('shows a recorded outcome on its row', async () => {
  await renderCollect();

  await pressButton(/^Ama Serwaa/);
  await pressButton('Not at home');

  await screen.findByText('Ama Serwaa: not at home');
  expect(getRow('Ama Serwaa')).toHaveTextContent(/Not at home/);
});

test('searches by address', async () => {
  const {user} = await renderCollect();

  await pressButton('Search this list');
  await user.paste(screen.getByPlaceholderText('Name, phone or area'), 'tafo');

  expect(getRow('Ama Serwaa')).toBeOnTheScreen();
  expect(screen.queryByText('Yaw Boateng')).toBeNull();
});

test('looks ahead to the next 7 days', async () => {
  const {user} = await renderCollect();

  await user.press(screen.getByRole('radio', {name: /Upcoming/}));

  expect(screen.getByText('Wednesday, 17 February')).toBeOnTheScreen();
  expect(getRow('Kwame Asante')).toBeOnTheScreen();
});

test('names the goods only for a customer with several rows', async () => {
  const {root} = await renderScreen(routes.Collect, {
    prepare: async device => {
      const {customer} = await createTestSale(device, SALES[0]);
      await createTestSale(device, {...SALES[0], customerId: customer.id});
      await createTestSale(device, SALES[1]);
    },
  });

  const actual = await screen.findAllByText(root.products.active[0].name);

  expect(actual).toHaveLength(2);
});
