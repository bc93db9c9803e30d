import {formatPhone} from '../../domain/phone';

/** @type {(account: {email?: string, phone?: string}) => string} What the person signs in with. */
export function formatLogin({email, phone}) {
  return email ?? formatPhone(phone);
}
