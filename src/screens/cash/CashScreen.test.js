import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';

async function enterCount(countedText) {
  const confirmHandover = jest.fn();
  const {user} = await renderScreen(routes.Cash, {
    role: 'admin',
    prepare: async ({root, api}) => {
      api.stubRoute('GET /cash-balances', () => ({items: []}));
      api.stubRoute('POST /handovers/{id}/confirm', confirmHandover);
      await root.cash.declareHandover({declaredPesewas: 50_000});
      await root.sync.syncNow();
    },
  });
  await user.press(await screen.findByRole('button', {name: /Count/}));
  await user.paste(screen.getByLabelText('Amount counted'), countedText);
  return {user, confirmHandover};
}

test.each([
  ['480', 'GHS 20.00 short. It stays in Ama Owusu’s cash held.'],
  ['500.00', 'This matches what was declared.'],
  ['510,50', /^GHS 10.50 more than declared/],
])(
  'explains a count of %s before it is confirmed',
  async (countedText, expected) => {
    await enterCount(countedText);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('confirms a count of zero', async () => {
  const {user, confirmHandover} = await enterCount('0');

  await user.press(screen.getByRole('button', {name: 'Confirm handover'}));

  await screen.findByText('Handover confirmed');
  expect(confirmHandover.mock.lastCall[0].body).toEqual({countedPesewas: 0});
});
