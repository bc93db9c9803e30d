import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {
  createTestSale,
  getUserStorage,
  recordTestPayment,
  rejectOutboxItems,
} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

// Opens the receipt of a payment of 300.00 that a payment of 150.00 followed.
async function renderReceipt(role = 'worker', {isHistoryReadable = true} = {}) {
  const app = await renderScreen(routes.Receipt, {
    role,
    prepare: async device => {
      const {customer, agreement} = await createTestSale(device);
      const payment = await recordTestPayment(device, agreement, 30_000);
      await recordTestPayment(device, agreement, 15_000);
      await device.root.sync.syncNow();
      if (!isHistoryReadable) {
        jest
          .spyOn(getUserStorage(device), 'getMany')
          .mockRejectedValue(new Error('read failed'));
      }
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

describe('when the history cannot be read', () => {
  test('shows no balance', async () => {
    await renderReceipt('worker', {isHistoryReadable: false});

    expect(screen.getByText(/The balance is left out/)).toBeOnTheScreen();
  });

  test('sends no balance by SMS', async () => {
    const {services} = await renderReceipt('worker', {
      isHistoryReadable: false,
    });

    await pressButton('Send SMS');

    expect(services.links.openedLinks[0].body).not.toMatch(
      /Balance|Paid in full/,
    );
  });
});

test('offers the correction on the deposit receipt of a rejected sale', async () => {
  await renderScreen(routes.Receipt, {
    prepare: async device => {
      const {customer, agreement} = await createTestSale(device, {
        serialNumber: '1'.repeat(61),
      });
      return {customerId: customer.id, agreementId: agreement.id};
    },
  });

  expect(
    await screen.findByRole('button', {name: 'Correct'}),
  ).toBeOnTheScreen();
});

test('offers no correction for a rejection that an edit cannot resolve', async () => {
  await renderScreen(routes.Receipt, {
    prepare: async ({api, device, root}) => {
      const {customer, agreement} = await createTestSale(device);
      rejectOutboxItems(api, 'recorded_after_deactivation');
      const payment = await recordTestPayment(device, agreement, 30_000);
      await root.sync.syncNow();
      return {customerId: customer.id, paymentId: payment.id};
    },
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(/deactivated/);
  expect(screen.queryByRole('button', {name: 'Correct'})).toBeNull();
});

test('says when the payment settles the agreement', async () => {
  await renderScreen(routes.Receipt, {
    prepare: async device => {
      const {customer, agreement} = await createTestSale(device);
      const payment = await recordTestPayment(device, agreement, 120_000);
      return {customerId: customer.id, paymentId: payment.id};
    },
  });

  expect(await screen.findByText(/^Paid in full/)).toBeOnTheScreen();
});
