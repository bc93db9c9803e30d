import {ClockStore} from './ClockStore';
import {SessionStore} from './SessionStore';

const ACCOUNT_STORE_NAMES = [
  'sync',
  'outbox',
  'users',
  'products',
  'customers',
  'agreements',
  'history',
  'payments',
  'interactions',
  'collect',
  'tasks',
  'cash',
  'photos',
  'office',
];

/** Gives screens the clock, the session and the signed-in user's stores, each by its name in Account. */
export class RootStore {
  constructor(services) {
    this.clock = new ClockStore(services);
    this.session = new SessionStore(services, this.clock);
    for (const name of ACCOUNT_STORE_NAMES) {
      Object.defineProperty(this, name, {
        get: () => this.session.account?.[name],
      });
    }
  }

  /** Never rejects: a failure sets session.status to 'error'. */
  start() {
    this.clock.start();
    return this.session.restore();
  }

  stop() {
    this.clock.stop();
    return this.session.suspend();
  }
}
