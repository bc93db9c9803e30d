import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

// Opens the receipt of a payment of 300.00 that a payment of 150.00 followed.
async function renderReceipt(role = 'worker') {
  const app = await renderScreen(routes.Receipt, {
    role,
    prepare: async device => {
      const {customer, agreement} = await createTestSale(device);
      const payment = await recordTestPayment(device, agreement, 30_000);
      await recordTestPayment(device, agreement, 15_000);
      await device.root.sync.syncNow();
      return {customerId: customer.id, paymentId: payment.id};
    },
  });
  await screen.findByText('Payment recorded');
  return app;
}

test('shows the balance as it stood after that payment', async () => {
  await renderReceipt();

  expect(screen.getByText('GHS 900.00')).toBeOnTheScreen();
  expect(screen.getByText('GHS 100.00 on 15 Apr')).toBeOnTheScreen();
});

test('addresses the SMS to the customer', async () => {
  const {services} = await renderReceipt();

  await pressButton('Send SMS');

  const expected = [
    {phone: '0241234567', body: expect.stringContaining('Balance: GHS 900.00')},
  ];
  expect(services.links.openedLinks).toMatchObject(expected);
});

test('copies the receipt number', async () => {
  const {services} = await renderReceipt();

  await pressButton('Copy receipt number');

  expect(services.clipboard.copiedTexts).toEqual(['KM202702150002']);
});

test('lets a worker report a mistake', async () => {
  await renderReceipt();

  await pressButton('Report a mistake');
  await fillFields({Reason: 'Wrong customer'});
  await pressButton('Send to the office');

  expect(
    await screen.findByText('Reported to the office as a mistake'),
  ).toBeOnTheScreen();
});

test('does not offer voiding to a worker', async () => {
  await renderReceipt();

  expect(screen.queryByRole('button', {name: /Void payment/})).toBeNull();
});

test('requires a reason to void', async () => {
  await renderReceipt('admin');

  await pressButton('Void payment');
  await pressButton('Yes, void it');

  expect(await screen.findByText('Say what went wrong.')).toBeOnTheScreen();
});

test('shows the reason after an Admin voids the payment', async () => {
  await renderReceipt('admin');

  await pressButton('Void payment');
  await fillFields({Reason: 'Typed twice'});
  await pressButton('Yes, void it');

  expect(await screen.findByText('Reason: Typed twice')).toBeOnTheScreen();
});
