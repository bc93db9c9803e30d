import {routes} from '../constants/routes';
import {MenuScreen} from '../screens/menu/MenuScreen';
import {ProductFormScreen} from '../screens/products/ProductFormScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {ChangePasswordScreen} from '../screens/settings/ChangePasswordScreen';
import {ProfileScreen} from '../screens/settings/ProfileScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TaskDetailScreen} from '../screens/tasks/TaskDetailScreen';
import {TaskFormScreen} from '../screens/tasks/TaskFormScreen';
import {TasksScreen} from '../screens/tasks/TasksScreen';

export const menuScreens = [
  {name: routes.Menu, component: MenuScreen, isTab: true},
  {name: routes.Settings, component: SettingsScreen},
  {name: routes.Profile, component: ProfileScreen},
  {name: routes.ChangePassword, component: ChangePasswordScreen},
  {name: routes.Tasks, component: TasksScreen, role: 'worker', isTab: true},
  {name: routes.Tasks, component: TasksScreen, role: 'admin'},
  {name: routes.TaskDetail, component: TaskDetailScreen},
  {name: routes.TaskForm, component: TaskFormScreen, role: 'admin'},
  {name: routes.Products, component: ProductsScreen, role: 'admin'},
  {name: routes.ProductForm, component: ProductFormScreen, role: 'admin'},
];
