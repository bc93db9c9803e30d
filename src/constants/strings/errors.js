export const unknownErrorMessage = 'Something went wrong. Please try again.';

const signInAgain = 'You have been signed out. Sign in again to continue.';
const serverTrouble =
  'Kakra is having trouble right now. Try again in a few minutes.';

// Keys are the error codes of server/api/openapi.yaml and src/services/api/errors.js.
export const errorMessages = {
  offline: 'No internet connection. Check your data or Wi-Fi and try again.',
  timeout: 'The connection is too slow. Check your data bundle and try again.',
  storage_failed:
    'This could not be saved because the phone’s storage is full or unavailable. Free some space and try again.',
  unsupported_store_version:
    'This version of Kakra is too old for the records on this phone. Update the app.',
  amount_above_balance: 'This is more than the balance.',
  agreement_closed: 'This agreement is closed and takes no more payments.',

  validation_failed:
    'Some details were not accepted. Check them and try again.',
  instalment_too_small:
    'Each instalment must be at least GHS 0.01. Use fewer instalments.',
  unreadable_file:
    'This file could not be read. Save it as CSV or Excel (.xlsx) and try again.',
  unsupported_image: 'This photo could not be used. Take it again.',
  wrong_password: 'This is not your current password.',
  invalid_reset_code:
    'This code is wrong, used or expired. Check it or ask for a new one.',
  invalid_credentials: 'Email or password is incorrect',
  unauthenticated: signInAgain,
  session_revoked: signInAgain,
  forbidden: 'Your account is not allowed to do this.',
  user_deactivated: 'Your account has been deactivated. Speak to your Admin.',
  not_found: 'This record could not be found. Sync and try again.',
  account_exists: 'An account already uses this email or phone number.',
  last_admin: 'A firm needs at least one active Admin.',
  already_voided: 'This payment has already been voided.',
  already_cancelled: 'This agreement has already been cancelled.',
  already_resolved: 'Someone has already resolved this.',
  already_confirmed: 'This handover has already been confirmed.',
  record_still_invalid:
    'This record still cannot be accepted. Ask the worker to correct it.',
  invite_unavailable:
    'This invite code is wrong, used or expired. Check it or ask your Admin for a new one.',
  too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  id_conflict: 'The office already has this record with different details.',
  recorded_after_deactivation:
    'This was recorded after your account was deactivated.',
  internal: serverTrouble,
  unavailable: serverTrouble,
};
