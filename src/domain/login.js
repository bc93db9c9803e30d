import {formatPhone, normalizePhone} from './phone';

/** @type {(text: string) => {email: string} | {phone: string}} text is an email or a phone number, as typed. */
export function parseLogin(text) {
  const login = text.trim();
  return login.includes('@')
    ? {email: login}
    : {phone: normalizePhone(login) ?? login};
}

/** @type {(account: {email?: string, phone?: string}) => string} What the person signs in with. */
export function formatLogin({email, phone}) {
  return email ?? formatPhone(phone);
}
