import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function recordSaleAndPayment({root}) {
  const {agreement} = await createTestSale({root});
  await recordTestPayment({root}, agreement, 30_000);
  await root.sync.syncNow();
}

function renderActivity(prepare) {
  return renderScreen(routes.Activity, {role: 'admin', prepare});
}

test('shows the empty state without activity', async () => {
  await renderActivity();

  expect(await screen.findByText('No activity yet.')).toBeOnTheScreen();
});

test('heads each day with its collections', async () => {
  await renderActivity(recordSaleAndPayment);

  expect(await screen.findByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  expect(screen.getByText('GHS 300.00 collected')).toBeOnTheScreen();
});

test('the type filter leaves only sales', async () => {
  const {user} = await renderActivity(recordSaleAndPayment);

  await user.press(
    await screen.findByRole('button', {name: 'Type: All types'}),
  );
  await user.press(screen.getByRole('radio', {name: 'Sales'}));

  expect(await screen.findByRole('button', {name: 'Sale'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cash'})).not.toBeOnTheScreen();
});

test('a payment opens its agreement on the Payments tab', async () => {
  const {user} = await renderActivity(recordSaleAndPayment);

  await user.press(await screen.findByRole('button', {name: 'Cash'}));

  expect(await screen.findByRole('tab', {name: 'Payments'})).toBeSelected();
});

test('polls the feed while the live connection is down', async () => {
  const {api} = await renderActivity(recordSaleAndPayment);
  await screen.findByRole('button', {name: 'Cash'});

  api.stubRoute('GET /feed', () => ({items: [], dailyCollections: []}));

  expect(
    await screen.findByText('No activity yet.', {}, {timeout: 20_000}),
  ).toBeOnTheScreen();
});
