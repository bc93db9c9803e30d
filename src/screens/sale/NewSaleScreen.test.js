import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen, selectOption} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

// The customer already has one agreement, whose terms earlierSale overrides.
async function renderSaleForm({role = 'worker', earlierSale} = {}) {
  const app = await renderScreen(routes.NewSale, {
    role,
    prepare: async device => {
      const {customer} = await createTestSale(device, {
        depositPesewas: 0,
        ...earlierSale,
      });
      return {customerId: customer.id};
    },
  });
  await pressButton(/Choose product/);
  await pressButton(/Chest freezer/);
  return app;
}

async function pickDate(label, date) {
  await pressButton(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', date),
  );
}

const confirmSale = () => pressButton('Confirm sale');

test('previews the schedule from the product’s price and markup', async () => {
  await renderSaleForm();

  await fillFields({Deposit: '200'});

  expect(screen.getByText('1,400.00')).toBeOnTheScreen();
  expect(screen.getByText('GHS 200.00')).toBeOnTheScreen();
  expect(screen.getByText('6 · 15 Aug 2027')).toBeOnTheScreen();
});

test('moves the suggested first due date with the frequency', async () => {
  await renderSaleForm();

  await selectOption('Frequency', 'weekly');

  expect(await screen.findByText('1 · 22 Feb 2027')).toBeOnTheScreen();
});

test('says that the first due date has passed', async () => {
  await renderSaleForm();

  await pickDate('First due date', '2027-02-14');

  expect(screen.getByText(/The first due date has passed/)).toBeOnTheScreen();
});

test('shows the customer’s existing arrears', async () => {
  await renderSaleForm({earlierSale: {firstDueDate: '2027-02-05'}});

  expect(
    screen.getByText(
      'Akosua Boateng is already GHS 240.00 behind, 10 days late.',
    ),
  ).toBeOnTheScreen();
});

test('gives a receipt for the deposit', async () => {
  const {user} = await renderSaleForm();
  await fillFields({Deposit: '200'});
  await user.press(screen.getByRole('radio', {name: 'Mobile money'}));

  await confirmSale();

  expect(await screen.findByText('Deposit recorded')).toBeOnTheScreen();
  expect(screen.getByText('KM202702150001')).toBeOnTheScreen();
  expect(screen.getByText('Mobile money')).toBeOnTheScreen();
});

test('lets an Admin enter an existing agreement with its amount paid', async () => {
  const {user} = await renderSaleForm({role: 'admin'});
  await user.press(screen.getByRole('switch', {name: /Existing agreement/}));
  await pickDate('Sale date', '2026-12-15');
  await fillFields({'Paid so far': '480'});

  await confirmSale();

  expect(
    await screen.findByText('Akosua Boateng · sold 15 Dec 2026'),
  ).toBeOnTheScreen();
  expect(screen.getByText('GHS 960.00')).toBeOnTheScreen();
});

test('does not offer an existing agreement to a worker', async () => {
  await renderSaleForm();

  expect(screen.queryByText('Existing agreement')).toBeNull();
});

test('returns from the customer form with the new customer chosen', async () => {
  await renderScreen(routes.NewSale);
  await pressButton(/Choose customer/);
  await pressButton('New customer');
  await fillFields({'Full name': 'Efua Ɔpɔku'});
  await fillFields({Phone: '0270000109'});

  await pressButton('Save customer');

  expect(await screen.findByRole('button', {name: 'Change'})).toHaveTextContent(
    /Efua Ɔpɔku/,
  );
});

test('corrects a rejected sale and keeps its deposit receipt', async () => {
  const {root} = await renderScreen(routes.NewSale, {
    prepare: async device => {
      await createTestSale(device, {serialNumber: '1'.repeat(61)});
      return {outboxItemId: device.root.outbox.failedItems[0].id};
    },
  });
  await fillFields({'Serial number (optional)': 'SN-1'});

  await confirmSale();

  await act(() => root.sync.syncNow());
  expect(root.outbox.items).toEqual([]);
  expect(root.agreements.all).toMatchObject([
    {serialNumber: 'SN-1', depositReceiptNo: 'KM202702150001'},
  ]);
});

test('counts the deposit of a rejected existing agreement that is corrected to a new sale', async () => {
  const {root, user} = await renderScreen(routes.NewSale, {
    role: 'admin',
    prepare: async device => {
      await createTestSale(device, {
        saleDate: '2027-01-15',
        serialNumber: '1'.repeat(61),
      });
      return {outboxItemId: device.root.outbox.failedItems[0].id};
    },
  });
  await fillFields({'Serial number (optional)': 'SN-1'});
  await user.press(screen.getByRole('switch', {name: 'Existing agreement'}));

  await confirmSale();

  await act(() => root.sync.syncNow());
  expect(root.cash.heldPesewas).toBe(20_000);
});

test('returns to the first customer when the customer form offers them as a duplicate', async () => {
  await renderScreen(routes.NewSale, {
    prepare: async device => {
      const {customer} = await createTestSale(device);
      await device.root.customers.create({
        fullName: 'Yaw Asante',
        phone: '0270000109',
      });
      return {customerId: customer.id};
    },
  });
  await pressButton('Change');
  await pressButton(/Yaw Asante/);
  await pressButton('Change');
  await pressButton('New customer');
  await fillFields({Phone: '0241234567'});

  await pressButton('Use');

  expect(await screen.findByRole('button', {name: 'Change'})).toHaveTextContent(
    /Akosua Boateng/,
  );
});
