import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

// The worker holds a cash deposit of 200.00 and a cash payment of 300.00.
async function openHandoverSheet() {
  const app = await renderScreen(routes.MyCash, {
    prepare: async device => {
      const {agreement} = await createTestSale(device);
      await recordTestPayment(device, agreement, 30_000);
      await recordTestPayment(device, agreement, 7000, {method: 'momo'});
    },
  });
  await pressButton('Hand over cash');
  return app;
}

test('suggests handing over the cash without the mobile money', async () => {
  await openHandoverSheet();

  expect(screen.getByLabelText('Amount handed over')).toHaveDisplayValue(
    '500.00',
  );
});

test('shows a declared handover as waiting to be counted', async () => {
  await openHandoverSheet();

  await pressButton('Declare handover');

  expect(
    await screen.findByText('500.00 waiting to be counted'),
  ).toBeOnTheScreen();
});

test('keeps a typed note when closing the sheet is not confirmed', async () => {
  await openHandoverSheet();
  fireEvent.changeText(screen.getByLabelText(/^Note/), 'Two torn notes');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Two torn notes');
});
