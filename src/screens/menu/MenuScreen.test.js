import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';
import {listScreensForRole} from '../../navigation/roleScreens';
import {menuGroups} from './menuGroups';

test.each(['admin', 'worker'])(
  'links only screens that the role %s can open',
  role => {
    const registeredRoutes = listScreensForRole(role).map(({name}) => name);
    const linkedRoutes = menuGroups[role].flatMap(({items}) =>
      items.map(({route}) => route),
    );

    expect(registeredRoutes).toEqual(expect.arrayContaining(linkedRoutes));
  },
);

test('shows a worker none of the office items', async () => {
  await renderScreen(routes.Menu);

  expect(screen.getByRole('button', {name: 'My cash'})).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Products|Review|Reports/}),
  ).toBeNull();
});
