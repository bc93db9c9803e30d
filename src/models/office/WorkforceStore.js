import {parseLogin} from '../../domain/login';
import * as invitesApi from '../../services/api/invites';
import * as workersApi from '../../services/api/workers';

/** The firm's users with their figures, their access, and pending invites. */
export class WorkforceStore {
  /** @param {import('./QueryRegistry').QueryRegistry} queries */
  constructor(queries) {
    this.queries = queries;
  }

  getWorkersQuery() {
    return this.queries.getQuery('workers', workersApi.listWorkers);
  }

  getInvitesQuery() {
    return this.queries.getQuery('invites', invitesApi.listInvites);
  }

  /** @param {{login: string, role: string}} invite login is an email or a phone number, as typed. */
  createInvite({login, role}) {
    return this.queries.sendChange(client =>
      invitesApi.createInvite(client, {...parseLogin(login), role}),
    );
  }

  revokeInvite(inviteId) {
    return this.queries.sendChange(client =>
      invitesApi.revokeInvite(client, inviteId),
    );
  }

  setStatus(userId, status) {
    return this.queries.sendChange(client =>
      workersApi.setWorkerStatus(client, userId, status),
    );
  }

  setRole(userId, role) {
    return this.queries.sendChange(client =>
      workersApi.setWorkerRole(client, userId, role),
    );
  }

  issueResetCode(userId) {
    return this.queries.sendChange(client =>
      workersApi.issueResetCode(client, userId),
    );
  }

  signOutDevices(userId) {
    return this.queries.sendChange(client =>
      workersApi.signOutWorker(client, userId),
    );
  }
}
