import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useReducedMotion} from 'react-native-reanimated';
import {routes} from '../constants/routes';
import {colors} from '../constants/theme';
import {useStores} from '../hooks/useStores';
import {StartupScreen} from '../screens/startup/StartupScreen';
import {introScreens, signedOutScreens} from './authScreens';
import {listScreensForRole} from './roleScreens';
import {ScreenBoundary} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

function listStackScreens(session) {
  if (session.status === 'signedOut') {
    return session.hasSeenIntro ? signedOutScreens : introScreens;
  }
  return [
    {name: routes.Tabs, component: TabNavigator},
    ...listScreensForRole(session.user.role).filter(screen => !screen.isTab),
  ];
}

export const RootNavigator = observer(function RootNavigator({initialState}) {
  const {session} = useStores();
  const animation = useReducedMotion() ? 'none' : 'default';

  if (session.status === 'loading' || session.status === 'error') {
    return <StartupScreen />;
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation}}
        screenLayout={props => <ScreenBoundary {...props} />}>
        {listStackScreens(session).map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
