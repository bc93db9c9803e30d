import {accountScreens} from './accountScreens';
import {fieldScreens} from './fieldScreens';
import {officeScreens} from './officeScreens';

const signedInScreens = [...fieldScreens, ...officeScreens, ...accountScreens];

/** A screen without a role is open to both. Another role's screens are not registered at all. */
export function listScreensForRole(role) {
  return signedInScreens.filter(screen => (screen.role ?? role) === role);
}
