import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {pressButton} from '../../../dev/testing/screenActions';
import {ADMIN_EMAIL, TEST_PASSWORD} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

test('lists the records when a failed first sync is retried', async () => {
  const {api} = await renderScreen(routes.Products, {
    role: 'admin',
    prepare: async ({api, root}) => {
      await root.session.signOut();
      api.setFault(({route}) => (route === 'GET /sync' ? 500 : null));
      await root.session.signIn({login: ADMIN_EMAIL, password: TEST_PASSWORD});
    },
  });
  await screen.findByText('Your records are not here yet');
  api.setFault(null);

  await pressButton('Try again');

  expect(await screen.findByText('Chest freezer')).toBeOnTheScreen();
});
