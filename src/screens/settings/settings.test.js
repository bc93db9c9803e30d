import {act, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {
  createTestSale,
  holdRequest,
  recordTestPayment,
  rejectOutboxItems,
} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function recordOfflinePayment({device}) {
  const {agreement} = await createTestSale(device);
  device.setOnline(false);
  await recordTestPayment(device, agreement, 12_000);
}

async function recordFailedPayment({api, device, root}) {
  const {agreement} = await createTestSale(device);
  api.setFault('timeout');
  await recordTestPayment(device, agreement, 12_000);
  while (root.outbox.failedItems.length === 0) {
    await root.sync.requestRound();
  }
}

async function createRejectedProduct({root}) {
  await root.products.create({name: 'R'.repeat(101), cashPricePesewas: 9000});
  await root.sync.syncNow();
}

test('shows the time of the last sync', async () => {
  await renderScreen(routes.Settings);

  expect(screen.getByText('Today, 09:00')).toBeOnTheScreen();
});

test('says that Sync now needs internet while offline', async () => {
  await renderScreen(routes.Settings, {prepare: recordOfflinePayment});

  expect(
    screen.getByRole('button', {name: 'Sync now (needs internet)'}),
  ).toBeDisabled();
});

test('warns about unsent items before signing out', async () => {
  await renderScreen(routes.Settings, {prepare: recordOfflinePayment});

  await pressButton('Sign out');

  expect(
    screen.getByText(/The office has not received 1 item yet/),
  ).toBeOnTheScreen();
});

test('sends a payment again that failed after 10 attempts', async () => {
  const {api, root} = await renderScreen(routes.Settings, {
    prepare: recordFailedPayment,
  });
  expect(await screen.findByText('Payment of GHS 120.00')).toBeOnTheScreen();
  expect(screen.getByText(/did not answer after 10 tries/)).toBeOnTheScreen();
  api.setFault(null);

  await pressButton('Try again');

  await waitFor(() => expect(root.outbox.unsentCount).toBe(0));
});

test('sends a rejected item once it is corrected', async () => {
  const {root} = await renderScreen(routes.Settings, {
    role: 'admin',
    prepare: createRejectedProduct,
  });

  await pressButton('Correct');
  await fillFields({'Product name': 'Radio'});
  await pressButton('Save product');

  await waitFor(() => expect(root.outbox.unsentCount).toBe(0));
  expect(root.products.all.map(product => product.name)).toEqual([
    'Chest freezer',
    'Radio',
  ]);
});

test('removes a rejected item after a confirmation', async () => {
  await renderScreen(routes.Settings, {
    role: 'admin',
    prepare: createRejectedProduct,
  });

  await pressButton('Remove');
  await pressButton('Yes, remove it');

  await waitFor(() =>
    expect(screen.queryByText('Could not be sent')).toBeNull(),
  );
});

test('offers no retry for a payment that the office has resolved', async () => {
  await renderScreen(routes.Settings, {
    prepare: async ({api, device, root}) => {
      const {agreement} = await createTestSale(device);
      rejectOutboxItems(api, 'already_resolved');
      await recordTestPayment(device, agreement, 12_000);
      await root.sync.syncNow();
    },
  });

  expect(
    screen.getByText(/The office has already dealt with this/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Try again|Correct/})).toBeNull();
});

test('reports a wrong current password beside its field', async () => {
  await renderScreen(routes.ChangePassword);
  await fillFields({
    'Current password': 'not the password',
    'New password': 'a new password',
  });

  await pressButton('Save new password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is not your current password.',
  );
});

test('shows a changed name on the Menu', async () => {
  await renderScreen(routes.Profile);
  await fillFields({'Your name': 'Kofi Ɔpɔku'});

  await pressButton('Save changes');

  expect(
    await screen.findByRole('button', {name: /Kofi Ɔpɔku/}),
  ).toBeOnTheScreen();
});

describe('Back during a slow save of the profile', () => {
  let request;

  beforeEach(async () => {
    const {api} = await renderScreen(routes.Settings);
    request = holdRequest(api, 'PUT /profile');
    await pressButton(/Kofi Mensah/);
    await fillFields({'Your name': 'Kofi Adjei'});
    await pressButton('Save changes');
    await request.arrival;
    await pressButton('Back');
  });

  test('asks before leaving', () => {
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes no other screen when the save ends', async () => {
    await pressButton('Discard');

    await act(async () => request.release());

    await screen.findByText('Profile saved');
    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});
