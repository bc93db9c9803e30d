import {screen} from '@testing-library/react-native';
import {renderScreen, selectOption} from '../../../dev/testing/renderScreen';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function renderAgreements(filter) {
  const assignCollector = jest.fn();
  const rendered = await renderScreen(routes.AgreementList, {
    role: 'admin',
    prepare: async ({root, api}) => {
      api.stubRoute('POST /collector-assignments', assignCollector);
      await createTestSale({root});
      await createTestSale(
        {root},
        {firstDueDate: '2027-02-01', customer: {fullName: 'Yaw Antwi'}},
      );
      return {filter};
    },
  });
  return {...rendered, assignCollector};
}

test('clearing a filter without matches lists every open agreement', async () => {
  const {user} = await renderAgreements('late91');

  await user.press(await screen.findByRole('button', {name: 'Clear filters'}));

  expect(
    await screen.findByRole('heading', {name: '2 agreements'}),
  ).toBeOnTheScreen();
});

test('reassigns only the selected agreement', async () => {
  const {root, user, assignCollector} = await renderAgreements('open');
  const collector = root.users.all.find(({role}) => role === 'worker');
  const lateAgreement = root.agreements.all.find(
    ({firstDueDate}) => firstDueDate === '2027-02-01',
  );

  await user.press(
    await screen.findByRole('button', {name: 'Change collector'}),
  );
  await user.press(screen.getByRole('checkbox', {name: /Yaw Antwi/}));
  await user.press(screen.getByRole('button', {name: 'Reassign'}));
  await selectOption('New collector', collector.id);
  await user.press(screen.getAllByRole('button', {name: 'Reassign'}).at(-1));

  await screen.findByText('Kofi Mensah now collects 1 agreement');
  expect(assignCollector.mock.lastCall[0].body).toEqual({
    collectorId: collector.id,
    agreementIds: [lateAgreement.id],
  });
});
