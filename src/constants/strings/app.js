import {routes} from '../routes';

export const appStrings = {
  starting: 'Starting Kakra',
  startErrorTitle: 'Kakra could not start',
  startErrorMessage:
    'The records on this phone could not be opened, and nothing has been deleted. Unlock or restart the phone and try again.',
  crashTitle: 'This screen stopped working',
  crashMessage:
    'Everything you saved is safe on this phone and will still be sent to the office.',
  tabLabels: {
    [routes.WorkerHome]: 'Home',
    [routes.AdminHome]: 'Home',
    [routes.Collect]: 'Collect',
    [routes.Activity]: 'Activity',
    [routes.Customers]: 'Customers',
    [routes.Tasks]: 'Tasks',
    [routes.Workers]: 'Workers',
    [routes.Menu]: 'Menu',
  },
};
