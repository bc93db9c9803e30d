import {act, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function renderPortfolio() {
  const app = await renderScreen(routes.Customer, {
    prepare: async device => ({
      customerId: (await createTestSale(device)).customer.id,
    }),
  });
  await screen.findByRole('button', {name: 'Deposit'});
  return app;
}

test('marks only the unsent payment as not synced', async () => {
  const app = await renderPortfolio();

  await act(async () => {
    app.services.network.setOnline(false);
    await recordTestPayment(app, app.root.agreements.all[0], 30_000);
  });

  expect(screen.getByRole('button', {name: /Not synced/})).toHaveTextContent(
    /300\.00/,
  );
});

test('shows a promise as kept once its amount is paid', async () => {
  const app = await renderPortfolio();
  const {user, root} = app;
  await pressButton('Add note');
  await user.press(await screen.findByRole('radio', {name: 'Promise'}));
  await fillFields({'Amount (optional)': '150'});
  await pressButton('Save promise');
  await user.press(await screen.findByRole('tab', {name: 'Notes'}));

  await act(() => recordTestPayment(app, root.agreements.all[0], 15_000));

  expect(screen.getByText('Promised GHS 150.00 on 16 Feb')).toBeOnTheScreen();
  expect(screen.getByText('Kept')).toBeOnTheScreen();
});

test('opens the statement in the SMS composer', async () => {
  const {services} = await renderPortfolio();

  await pressButton('Send statement');
  await pressButton('Send by SMS');

  const expected = [
    {
      phone: '0241234567',
      body: expect.stringContaining('Balance: GHS 1,200.00'),
    },
  ];
  await waitFor(() =>
    expect(services.links.openedLinks).toMatchObject(expected),
  );
});

test('withholds the PDF statement while the server lacks a payment', async () => {
  await renderScreen(routes.Customer, {
    prepare: async ({api, device}) => {
      const {customer, agreement} = await createTestSale(device);
      api.setFault(503);
      await recordTestPayment(device, agreement, 30_000);
      return {customerId: customer.id};
    },
  });

  await pressButton('Send statement');

  expect(screen.getByRole('button', {name: /Share as PDF/})).toBeDisabled();
});
