import {
  fireEvent,
  render,
  screen,
  userEvent,
  act,
} from '@testing-library/react-native';
import {setTimeout} from 'node:timers/promises';
import {Platform} from 'react-native';
import {AppProviders} from '../../src/AppProviders';
import {routes} from '../../src/constants/routes';
import {listScreensForRole} from '../../src/navigation/roleScreens';
import {RootNavigator} from '../../src/navigation/RootNavigator';
import {createTestFirm, stopTestDevices} from './testFirm';

const MOUNT_TIMER_DELAY_MS = 50;

// An animation would update the tree outside act().
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  useReducedMotion: () => true,
}));

afterEach(() => act(stopTestDevices));

/** Opens the route above Sign in or above the Menu tab, so that it has a screen to return to. */
function buildNavigationState(role, name, params) {
  if (!role) {
    const stack = name === routes.SignIn ? [] : [{name, params}];
    return {routes: [{name: routes.SignIn}, ...stack]};
  }
  const {isTab} = listScreensForRole(role).find(route => route.name === name);
  if (isTab) {
    return {routes: [{name: routes.Tabs, params: {screen: name, params}}]};
  }
  return {
    routes: [
      {name: routes.Tabs, params: {screen: routes.Menu}},
      {name, params},
    ],
  };
}

async function createSignedOutDevice(firm) {
  const device = await firm.createDevice();
  await device.root.session.markIntroSeen();
  return device;
}

/**
 * Renders the whole app at one route, on a device of a new test firm.
 * @param {string} routeName
 * @param {object} [options]
 * @param {'worker' | 'admin' | null} [options.role] Null is signed out.
 * @param {object} [options.params]
 * @param {object} [options.services] Services that replace the device's own.
 * @param {(context: {root, services, api, firm, device}) => Promise<object | void>} [options.prepare]
 *   Runs before the first render, and may return the route's params.
 */
export async function renderScreen(
  routeName,
  {role = 'worker', params, services: overrides, prepare} = {},
) {
  const firm = await createTestFirm();
  const device = role ? firm[role] : await createSignedOutDevice(firm);
  const {root, services} = device;
  Object.assign(services, overrides);

  const context = {root, services, api: firm.api, firm, device};
  const routeParams = (await prepare?.(context)) ?? params;

  render(
    <AppProviders root={root} services={services}>
      <RootNavigator
        initialState={buildNavigationState(role, routeName, routeParams)}
      />
    </AppProviders>,
  );
  // The tab navigator and FlashList finish mounting on timers.
  await act(() => setTimeout(MOUNT_TIMER_DELAY_MS));

  return {...context, params: routeParams, user: userEvent.setup()};
}

/** Chooses the option with this value in a SelectField, as each platform presents it. */
export async function selectOption(label, value) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) {
    await userEvent.press(screen.getByRole('button', {name: label}));
  }
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  if (isWheel) {
    await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  }
}
