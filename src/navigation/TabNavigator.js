import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {observer} from 'mobx-react-lite';
import {icons} from '../components';
import {routes} from '../constants/routes';
import {appStrings} from '../constants/strings/app';
import {useStores} from '../hooks/useStores';
import {listScreensForRole} from './roleScreens';
import {ScreenBoundary} from './ScreenBoundary';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

// In display order.
const tabIcons = {
  [routes.WorkerHome]: icons.home,
  [routes.AdminHome]: icons.home,
  [routes.Collect]: icons.collect,
  [routes.Activity]: icons.activity,
  [routes.Customers]: icons.customers,
  [routes.Tasks]: icons.tasks,
  [routes.Workers]: icons.workers,
  [routes.Menu]: icons.menu,
};

function listTabScreens(role) {
  const screens = listScreensForRole(role).filter(screen => screen.isTab);
  return Object.keys(tabIcons).flatMap(name =>
    screens.filter(screen => screen.name === name),
  );
}

export const TabNavigator = observer(function TabNavigator() {
  const {session} = useStores();

  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={props => <ScreenBoundary {...props} />}
      tabBar={props => (
        <TabBar {...props} icons={tabIcons} labels={appStrings.tabLabels} />
      )}>
      {listTabScreens(session.user.role).map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
});
