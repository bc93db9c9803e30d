import {randomInt, randomUUID} from 'node:crypto';
import {addMonthsToDate, getBusinessDate} from '../../src/domain/dates';
import {formatReceiptNumber} from '../../src/domain/receiptNumber';
import {apiUrl} from './settings';

const PASSWORD = 'end-to-end password';

export const getToday = () => getBusinessDate(Date.now());
export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
const getTimestamp = () => new Date().toISOString();

async function sendRequest(method, path, body, token) {
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && {authorization: `Bearer ${token}`}),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Returns the last mail to `email`, or undefined while none has arrived. */
export async function readMail(email) {
  const response = await fetch(
    `${apiUrl}/dev/mail?to=${encodeURIComponent(email)}`,
  );
  return response.ok ? (await response.json()).text : undefined;
}

/** A user who acts through the API, to arrange what a test needs. */
export class Account {
  #token;
  #receiptCount = 0;

  constructor({token, user, firm}, {email, password = PASSWORD}) {
    this.#token = token;
    Object.assign(this, user, {firm, email, password});
  }

  static async signUp({
    name = 'Ama Owusu',
    firmName = 'Adom Electricals',
  } = {}) {
    const email = createEmail();
    const body = {email, password: PASSWORD, name, firmName};
    return new Account(await sendRequest('POST', '/auth/signup', body), {
      email,
    });
  }

  static async signIn(login) {
    return new Account(await sendRequest('POST', '/auth/login', login), login);
  }

  sendRequest(method, path, body) {
    return sendRequest(method, path, body, this.#token);
  }

  async createWorker({name = 'Kofi Mensah', role = 'worker'} = {}) {
    const email = createEmail();
    const {code} = await this.sendRequest('POST', '/invites', {email, role});
    const body = {code, name, password: PASSWORD};
    const session = await sendRequest('POST', '/auth/accept-invite', body);
    return new Account(session, {email});
  }

  /** Pushes one outbox item and returns its payload with the record's `id`. */
  async createRecord(entity, payload) {
    const recordId = randomUUID();
    const item = {
      id: randomUUID(),
      entity,
      recordId,
      op: 'create',
      payload,
      createdAt: getTimestamp(),
    };
    const {results} = await this.sendRequest('POST', '/outbox', {
      items: [item],
    });
    if (results[0].status !== 'accepted') {
      throw new Error(`${entity} was rejected: ${JSON.stringify(results[0])}`);
    }
    return {id: recordId, ...payload};
  }

  createProduct(fields) {
    return this.createRecord('product', {
      name: 'Nasco fridge 200 L',
      cashPricePesewas: 120_000,
      defaultMarkupBasisPoints: 2000,
      ...fields,
    });
  }

  createCustomer(fields) {
    return this.createRecord('customer', {
      fullName: 'Akosua Boateng',
      phone: `024${randomInt(1_000_000, 10_000_000)}`,
      addressText: 'Bantama, near the market',
      createdAt: getTimestamp(),
      ...fields,
    });
  }

  /** By default GHS 1,200.00 remains, in 6 monthly instalments of GHS 200.00. */
  createSale(customer, product, fields) {
    return this.createRecord('agreement', {
      customerId: customer.id,
      productId: product.id,
      cashPricePesewas: 120_000,
      depositPesewas: 20_000,
      markupBasisPoints: 2000,
      instalmentCount: 6,
      frequency: 'monthly',
      firstDueDate: addMonthsToDate(getToday(), 1),
      createdAt: getTimestamp(),
      ...fields,
    });
  }

  createPayment(agreement, fields) {
    this.#receiptCount += 1;
    return this.createRecord('payment', {
      agreementId: agreement.id,
      amountPesewas: 30_000,
      method: 'cash',
      receiptNo: formatReceiptNumber(this.name, getToday(), this.#receiptCount),
      recordedAt: getTimestamp(),
      ...fields,
    });
  }

  createTask(assignee, fields) {
    return this.createRecord('task', {
      assigneeId: assignee.id,
      title: 'Collect from Akosua',
      type: 'collect',
      dueDate: getToday(),
      ...fields,
    });
  }
}
