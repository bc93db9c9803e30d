// An entry point that opens any screen directly, for e2e/gallery/.
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {AppProviders} from '../../src/AppProviders';
import {routes} from '../../src/constants/routes';
import {RootStore} from '../../src/models/RootStore';
import {RootNavigator} from '../../src/navigation/RootNavigator';
import {listScreensForRole} from '../../src/navigation/roleScreens';
import {browserServices} from './browserServices';

const root = new RootStore(browserServices);
const reactRoot = createRoot(document.getElementById('root'));

function listScreens() {
  return listScreensForRole(root.session.user.role);
}

function createRoute(name, params) {
  const isTab =
    root.session.status === 'signedIn' &&
    listScreens().some(screen => screen.name === name && screen.isTab);
  return isTab
    ? {name: routes.Tabs, state: {routes: [{name, params}]}}
    : {name, params};
}

function showScreen(name, params) {
  flushSync(() => reactRoot.render(null));
  flushSync(() =>
    reactRoot.render(
      <AppProviders root={root} services={browserServices}>
        <RootNavigator initialState={{routes: [createRoute(name, params)]}} />
      </AppProviders>,
    ),
  );
}

root.start().then(() => {
  window.gallery = {root, listScreens, showScreen};
});
