import {addDaysToDate} from '../../src/domain/dates';
import {getToday} from '../support';

const SETTLE_DELAY_MS = 300;
const SIGNED_OUT_SCREENS = [
  'SignIn',
  'SignUp',
  'AcceptInvite',
  'ForgotPassword',
  'ResetPassword',
];

/** The params of each screen that needs some. An undefined value skips the screen. */
function getScreenParams({customerId, agreementId, paymentId, taskId, userId}) {
  const to = getToday();
  return {
    Customer: {customerId},
    Agreement: {agreementId},
    LogPayment: {agreementId},
    Receipt: {customerId, paymentId},
    InteractionForm: {customerId},
    TaskDetail: {taskId},
    WorkerDetail: {userId},
    PaymentList: {title: 'This week', from: addDaysToDate(to, -6), to},
    AgreementList: {filter: 'open'},
  };
}

/** Runs in the page. Prefers an agreement in arrears, which shows the most. */
async function findRecordIds() {
  const {agreements, history, payments, tasks, users} = window.gallery.root;
  const candidates = agreements.all.filter(
    item =>
      item.lastPaymentDate && item.balancePesewas > 0 && !item.cancelledAt,
  );
  const agreement =
    candidates.find(item => item.isPending) ??
    candidates.find(item => agreements.getSummary(item).arrearsPesewas > 0) ??
    candidates[0];
  const customerId = agreement?.customerId;
  if (customerId) {
    await history.load(customerId);
  }
  return {
    customerId,
    agreementId: agreement?.id,
    paymentId: customerId && payments.listByCustomer(customerId)[0]?.id,
    taskId: tasks.all.find(task => task.status === 'open')?.id,
    userId: users.active.find(user => user.role === 'worker')?.id,
  };
}

/** Opens the app's screens one after another, through dev/preview/gallery.js. */
export class Gallery {
  #requests = new Set();

  constructor(device) {
    this.device = device;
    this.page = device.page;
    this.page.on('request', request => this.#requests.add(request));
    this.page.on('requestfinished', request => this.#requests.delete(request));
    this.page.on('requestfailed', request => this.#requests.delete(request));
  }

  static async open(device) {
    await device.page.goto('/gallery.html');
    await device.page.waitForFunction(() => window.gallery);
    return new Gallery(device);
  }

  async signIn({email, password}) {
    await this.page.evaluate(
      credentials => window.gallery.root.session.signIn(credentials),
      {login: email, password},
    );
  }

  async waitForSync() {
    await this.page.waitForFunction(() => window.gallery.root.sync.hasHistory);
  }

  /** From now on, no request is answered and no screen waits for one. */
  async holdRequests(urlPattern) {
    this.page.removeAllListeners('request');
    await this.page.route(urlPattern, () => {});
  }

  async *visitSignedOutScreens() {
    yield this.#showScreen('Intro');
    await this.page.evaluate(() => window.gallery.root.session.markIntroSeen());
    for (const name of SIGNED_OUT_SCREENS) {
      yield this.#showScreen(name);
    }
  }

  /** Yields the name of each of the user's screens while it is shown. */
  async *visitScreens() {
    const names = await this.page.evaluate(() =>
      window.gallery.listScreens().map(screen => screen.name),
    );
    const screenParams = getScreenParams(await this.findRecordIds());
    for (const name of names) {
      const params = screenParams[name];
      if (!Object.values(params ?? {}).includes(undefined)) {
        yield this.#showScreen(name, params);
      }
    }
  }

  /** Shows one screen, with a suitable record when it needs one. */
  async openScreen(name) {
    const params = SIGNED_OUT_SCREENS.includes(name)
      ? undefined
      : getScreenParams(await this.findRecordIds())[name];
    await this.#showScreen(name, params);
  }

  /** Shows each screen once, so that the app has figures to keep offline. */
  async loadScreens() {
    const screens = this.visitScreens();
    while (!(await screens.next()).done) {}
  }

  findRecordIds() {
    return this.page.evaluate(findRecordIds);
  }

  async waitUntilSettled() {
    do {
      await this.page.waitForTimeout(SETTLE_DELAY_MS);
    } while (this.#requests.size > 0);
  }

  async #showScreen(name, params) {
    await this.page.evaluate(
      route => window.gallery.showScreen(route.name, route.params),
      {name, params},
    );
    await this.waitUntilSettled();
    return name;
  }
}
