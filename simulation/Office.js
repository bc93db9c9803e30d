import {randomUUID} from 'node:crypto';
import {create as createAxios} from 'axios';

const PASSWORD = 'simulation password';
const REQUEST_TIMEOUT_MS = 30_000;

/** The firm's Admin on a reliable connection, who does what needs the server's answer. */
export class Office {
  /** Each has `id`, `role`, `login` and `password`. The first is the Admin. */
  users = [];
  #apiUrl;

  constructor(apiUrl) {
    this.#apiUrl = apiUrl;
    this.client = this.#createClient();
  }

  async createFirm(workerNames) {
    const createEmail = () => `${randomUUID()}@example.com`;
    const session = await this.#addUser('/auth/signup', {
      email: createEmail(),
      name: 'Ama Owusu',
      firmName: 'Adom Home Appliances',
    });
    this.firmId = session.firm.id;
    this.client = this.#createClient(session.token);
    await this.client.put(`/products/${randomUUID()}`, {
      name: 'Chest freezer',
      cashPricePesewas: 120_000,
    });
    for (const name of workerNames) {
      const {data: invite} = await this.client.post('/invites', {
        email: createEmail(),
      });
      await this.#addUser('/auth/accept-invite', {code: invite.code, name});
    }
  }

  setStatus(userId, status) {
    return this.client.put(`/workers/${userId}/status`, {status});
  }

  /** Reads everything that user may receive, by a first sync that involves none of the app's code. */
  async readSnapshot({login, password}) {
    const {data: session} = await this.client.post('/auth/login', {
      email: login,
      password,
    });
    const client = this.#createClient(session.token);
    const recordsByName = {};
    let page = {hasMore: true};
    let cashHeldPesewas;
    while (page.hasMore) {
      page = (await client.get('/sync', {params: {since: page.cursor}})).data;
      cashHeldPesewas = page.changes.cashHeldPesewas ?? cashHeldPesewas;
      for (const [name, records] of Object.entries(page.changes)) {
        if (Array.isArray(records)) {
          recordsByName[name] = [...(recordsByName[name] ?? []), ...records];
        }
      }
    }
    return {
      listRecords: name => recordsByName[name] ?? [],
      graceDays: session.firm.graceDays,
      cashHeldPesewas,
    };
  }

  async #addUser(path, fields) {
    const {data: session} = await this.client.post(path, {
      ...fields,
      password: PASSWORD,
    });
    const {id, role, email} = session.user;
    this.users.push({id, role, login: email, password: PASSWORD});
    return session;
  }

  #createClient(token) {
    return createAxios({
      baseURL: this.#apiUrl,
      headers: {Authorization: token && `Bearer ${token}`},
      proxy: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }
}
