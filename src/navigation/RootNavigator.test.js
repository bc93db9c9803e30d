import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {routes} from '../constants/routes';
import {listScreensForRole} from './roleScreens';

test.each([
  ['worker', ['Home', 'Collect', 'Customers', 'Tasks', 'Menu']],
  ['admin', ['Home', 'Activity', 'Customers', 'Workers', 'Menu']],
])('shows the tabs of the role %s', async (role, expected) => {
  await renderScreen(routes.Menu, {role});

  const actual = screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLabel ?? tab.props['aria-label']);
  expect(actual).toEqual(expected);
});

test.each([
  routes.AdminHome,
  routes.Workers,
  routes.ProductForm,
  routes.TaskForm,
  routes.Review,
  routes.Reports,
])('does not register %s for a worker', routeName => {
  expect(listScreensForRole('worker').map(({name}) => name)).not.toContain(
    routeName,
  );
});
