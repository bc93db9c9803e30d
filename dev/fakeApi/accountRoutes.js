import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../src/domain/dates';
import {normalizePhone} from '../../src/domain/phone';
import {Refusal} from './Refusal';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

function normalizeContact({email, phone}) {
  return email
    ? {email: email.trim().toLowerCase()}
    : {phone: normalizePhone(phone ?? '')};
}

function findLogin(database, body) {
  const {email, phone} = normalizeContact(body);
  return database
    .listRecords('logins')
    .find(login => login.contact === (email ?? phone));
}

function buildSession(database, {id, firmId, userId, tokenVersion}) {
  return {
    token: `${id}.${tokenVersion}`,
    user: database.getRecord(firmId, 'users', userId),
    firm: database.getRecord(firmId, 'firm', firmId),
  };
}

function createUser(database, firmId, {name, role, password, ...body}) {
  if (findLogin(database, body)) {
    throw new Refusal(409, 'account_exists');
  }
  const contact = normalizeContact(body);
  const user = {id: randomUUID(), name, role, status: 'active', ...contact};
  database.putRecord(firmId, 'users', user);
  return database.putRecord(firmId, 'logins', {
    id: randomUUID(),
    firmId,
    userId: user.id,
    contact: contact.email ?? contact.phone,
    password,
    tokenVersion: 1,
  });
}

function updateLogin({database, firmId}, userId, getFields) {
  const login = database
    .listRecords('logins', firmId)
    .find(candidate => candidate.userId === userId);
  return database.putRecord(firmId, 'logins', {...login, ...getFields(login)});
}

function updateUser({database, firmId}, userId, fields) {
  const user = database.getRecord(firmId, 'users', userId);
  return database.putRecord(firmId, 'users', {...user, ...fields});
}

function revokeTokens(request, userId, fields) {
  return updateLogin(request, userId, ({tokenVersion}) => ({
    ...fields,
    tokenVersion: tokenVersion + 1,
  }));
}

/** @returns {{firmId: string, user: object, login: object}} */
export function authenticate(database, authorization = '') {
  const [loginId, tokenVersion] = authorization
    .replace('Bearer ', '')
    .split('.');
  const login = database.rows.get(loginId)?.record;
  if (!login) {
    throw new Refusal(401, 'unauthenticated');
  }
  if (login.tokenVersion !== Number(tokenVersion)) {
    throw new Refusal(401, 'session_revoked');
  }
  const user = database.getRecord(login.firmId, 'users', login.userId);
  return {firmId: login.firmId, user, login};
}

export const accountRoutes = {
  'POST /auth/signup': ({database, body, timestamp}) => {
    const id = randomUUID();
    const name = body.name || 'Admin';
    const login = createUser(database, id, {...body, name, role: 'admin'});
    database.putRecord(id, 'firm', {
      id,
      name: body.firmName,
      currency: 'GHS',
      graceDays: 7,
      createdAt: timestamp,
    });
    return buildSession(database, login);
  },

  'POST /auth/login': ({database, body}) => {
    const login = findLogin(database, body);
    if (login?.password !== body.password) {
      const message = 'Email or password is incorrect';
      throw new Refusal(401, 'invalid_credentials', {message});
    }
    if (login.deactivatedAt) {
      throw new Refusal(403, 'user_deactivated');
    }
    return buildSession(database, login);
  },

  'POST /auth/accept-invite': ({database, body, timestamp}) => {
    const code = body.code.replace(/\s/g, '').toUpperCase();
    const invite = database
      .listRecords('invites')
      .find(row => row.code === code);
    if (!invite || invite.expiresAt < timestamp) {
      throw new Refusal(410, 'invite_unavailable');
    }
    const {firmId} = database.rows.get(invite.id);
    const login = createUser(database, firmId, {...invite, ...body});
    database.rows.delete(invite.id);
    return buildSession(database, login);
  },

  'POST /auth/reset': () => {},

  'POST /auth/change-password': request => {
    const {database, body, login} = request;
    if (body.currentPassword !== login.password) {
      throw new Refusal(400, 'wrong_password', {field: 'currentPassword'});
    }
    const fields = {password: body.newPassword};
    return buildSession(database, revokeTokens(request, login.userId, fields));
  },

  'PUT /profile': request => updateUser(request, request.user.id, request.body),

  'POST /invites': ({database, firmId, body, timestamp}) =>
    database.putRecord(firmId, 'invites', {
      id: randomUUID(),
      code: randomUUID().slice(0, 8).toUpperCase(),
      role: body.role ?? 'worker',
      ...normalizeContact(body),
      expiresAt: new Date(
        Date.parse(timestamp) + INVITE_LIFETIME_MS,
      ).toISOString(),
    }),

  'GET /invites': ({database, firmId}) => ({
    items: database.listRecords('invites', firmId),
  }),

  'PUT /workers/{id}/status': request => {
    const {params, body, timestamp} = request;
    updateUser(request, params.id, {status: body.status});
    updateLogin(request, params.id, () => ({
      deactivatedAt: body.status === 'deactivated' ? timestamp : undefined,
    }));
  },

  'POST /workers/{id}/sign-out': request => {
    revokeTokens(request, request.params.id);
  },
};
