import {parseLogin} from '../../domain/login';

/** @typedef {import('./client').Client} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

async function postData(client, path, body) {
  return (await client.post(path, body)).data;
}

/** @type {(client: Client, request: Schemas['SignUpRequest']) => Promise<Schemas['Session']>} */
export function signUp(client, {name, firmName, email, password}) {
  return postData(client, '/auth/signup', {name, firmName, email, password});
}

/** @type {(client: Client, request: {login: string, password: string}) => Promise<Schemas['Session']>} */
export function logIn(client, {login, password}) {
  return postData(client, '/auth/login', {...parseLogin(login), password});
}

/** @type {(client: Client, request: Schemas['AcceptInviteRequest']) => Promise<Schemas['Session']>} */
export function acceptInvite(client, {code, name, password}) {
  return postData(client, '/auth/accept-invite', {code, name, password});
}

/** @type {(client: Client, email: string) => Promise<void>} */
export async function requestReset(client, email) {
  await client.post('/auth/reset', {email});
}

/** @type {(client: Client, request: {login: string, code: string, password: string}) => Promise<Schemas['Session']>} */
export function confirmReset(client, {login, code, password}) {
  const body = {...parseLogin(login), code, password};
  return postData(client, '/auth/confirm-reset', body);
}

/** @type {(client: Client, request: Schemas['ChangePasswordRequest']) => Promise<Schemas['Session']>} */
export function changePassword(client, {currentPassword, newPassword}) {
  const body = {currentPassword, newPassword};
  return postData(client, '/auth/change-password', body);
}

/** @type {(client: Client, request: Schemas['ProfileRequest']) => Promise<Schemas['User']>} */
export async function updateProfile(client, {name}) {
  return (await client.put('/profile', {name})).data;
}
