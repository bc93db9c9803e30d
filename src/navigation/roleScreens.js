import {menuScreens} from './menuScreens';
import {fieldScreens} from './fieldScreens';
import {officeScreens} from './officeScreens';

const signedInScreens = [...fieldScreens, ...officeScreens, ...menuScreens];

/** A screen without a role is open to both. Another role's screens are not registered at all. */
export function listScreensForRole(role) {
  return signedInScreens.filter(screen => (screen.role ?? role) === role);
}
