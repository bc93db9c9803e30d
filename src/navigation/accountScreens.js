import {routes} from '../constants/routes';
import {MenuScreen} from '../screens/menu/MenuScreen';

export const accountScreens = [
  {name: routes.Menu, component: MenuScreen, isTab: true},
];
