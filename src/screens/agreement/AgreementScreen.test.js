import {act, screen} from '@testing-library/react-native';
import {renderScreen, selectOption} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function openMenu(role, paidPesewas = 30_000) {
  const app = await renderScreen(routes.Agreement, {
    role,
    prepare: async device => {
      const {agreement} = await createTestSale(device);
      await recordTestPayment(device, agreement, paidPesewas);
      await device.root.sync.syncNow();
      return {agreementId: agreement.id};
    },
  });
  await pressButton('More actions');
  return app;
}

async function startRepossession(paidPesewas) {
  const app = await openMenu('admin', paidPesewas);
  await pressButton('Cancel agreement');
  await screen.findByText('Cancel this agreement?');
  await selectOption('What happened', 'repossessed');
  await fillFields({Reason: 'Stopped paying'});
  return app;
}

const confirmCancellation = () => pressButton('Yes, cancel it');

test('does not offer cancelling or reassigning to a worker', async () => {
  await openMenu('worker');

  expect(
    screen.queryByRole('button', {name: /Cancel agreement|Change collector/}),
  ).toBeNull();
});

test('says that cancelling needs internet while offline', async () => {
  const {services} = await openMenu('admin');

  await act(async () => services.network.setOnline(false));

  const action = screen.getByRole('button', {name: 'Cancel agreement'});
  expect(action).toBeDisabled();
  expect(action).toHaveTextContent(/Needs internet/);
});

test('asks for a court order to repossess goods that are half paid', async () => {
  await startRepossession(50_000);

  await confirmCancellation();

  expect(screen.getByText(/may be protected by law/)).toBeOnTheScreen();
  expect(
    await screen.findByText('Enter the court order’s reference.'),
  ).toBeOnTheScreen();
});

test('cancels without a court order when under half is paid', async () => {
  const {api} = await startRepossession(49_999);
  const cancelAgreement = jest.fn();
  api.stubRoute('POST /agreements/{id}/cancel', ({body}) =>
    cancelAgreement(body),
  );

  await confirmCancellation();

  await screen.findByText('Agreement cancelled');
  expect(cancelAgreement).toHaveBeenCalledWith({
    outcome: 'repossessed',
    reason: 'Stopped paying',
  });
});

test('offers a retry for an agreement that is not on the phone', async () => {
  await renderScreen(routes.Agreement, {params: {agreementId: 'missing'}});

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
});

test('marks the instalment that falls due today', async () => {
  await renderScreen(routes.Agreement, {
    prepare: async device => {
      const {agreement} = await createTestSale(device, {
        firstDueDate: device.root.clock.today,
      });
      return {agreementId: agreement.id};
    },
  });

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});
