import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {routes} from '../../constants/routes';

const FIGURES = {
  admin: {
    collectedThisMonthPesewas: 50_000,
    salesThisMonthCount: 1,
    onTimeRate: null,
  },
  worker: {
    collectedThisMonthPesewas: 3_845_000,
    salesThisMonthCount: 14,
    onTimeRate: 0.91,
    lastSyncAt: '2027-02-15T08:49:00Z',
  },
};

function renderWorkers() {
  return renderScreen(routes.Workers, {
    role: 'admin',
    prepare: ({root, api}) =>
      api.stubRoute('GET /workers', () => ({
        items: root.users.all.map(user => ({
          ...user,
          ...FIGURES[user.role],
          openTaskCount: 2,
          openAgreementCount: 0,
        })),
      })),
  });
}

async function findNames() {
  const names = await screen.findAllByText(/^(Ama Owusu|Kofi Mensah)$/);
  return names.map(name => name.props.children);
}

test('shows a worker with their status, last sync and figures', async () => {
  await renderWorkers();

  expect(
    await screen.findByRole('button', {name: /Kofi Mensah/}),
  ).toHaveTextContent(
    /Synced 11 minutes agoActiveGHS 38,450.00collected14 sales91% on time2 open tasks/,
  );
});

test('lists the largest collections first', async () => {
  await renderWorkers();

  expect(await findNames()).toEqual(['Kofi Mensah', 'Ama Owusu']);
});

test('disables the access actions while offline', async () => {
  const {user, services} = await renderWorkers();
  await user.press(await screen.findByRole('button', {name: /Kofi Mensah/}));
  await screen.findByRole('button', {name: /Deactivate/});

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', {name: /Deactivate/})).toBeDisabled();
});

test('offers no access actions on the Admin’s own account', async () => {
  const {user} = await renderWorkers();

  await user.press(await screen.findByRole('button', {name: /Ama Owusu/}));

  await screen.findByText('ama@example.com');
  expect(
    screen.queryByRole('button', {name: /Deactivate/}),
  ).not.toBeOnTheScreen();
});

test('makes a worker an Admin after a confirmation', async () => {
  const {api, firm} = await renderWorkers();
  const changeRole = jest.fn();
  api.stubRoute('PUT /workers/{id}/role', changeRole);
  await pressButton(/Kofi Mensah/);

  await pressButton('Make an Admin');
  await pressButton('Make Admin');

  await screen.findByText('Role changed');
  const expected = {
    params: {id: firm.worker.root.session.user.id},
    body: {role: 'admin'},
  };
  expect(changeRole.mock.calls).toMatchObject([[expected]]);
});
