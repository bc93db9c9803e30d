import {createMemoryServices} from '../dev/memoryServices';
import {AppError} from '../src/services/api/errors';
import {AppProcess} from './AppProcess';
import {createFaultyAdapter} from './faultyNetwork';
import {watchShownTotals} from './invariants';

/** One user's phone: its storage, clock and network, and the app's present process. */
export class Phone {
  clockOffsetMs = 0;
  process = null;

  /** @param {{id: string, role: string, login: string, password: string}} user */
  constructor({name, user, apiUrl, journal, random}) {
    Object.assign(this, {name, user, journal});
    this.random = random.fork('user');
    this.storageRandom = random.fork('storage');
    this.services = createMemoryServices({
      apiUrl,
      getCurrentTime: () => Date.now() + this.clockOffsetMs,
      httpAdapter: createFaultyAdapter(journal, random.fork('network')),
    });
  }

  get root() {
    return this.process.root;
  }

  get isSignedIn() {
    return (
      this.process?.isKilled === false &&
      this.root.session.status === 'signedIn'
    );
  }

  async restartApp() {
    this.process?.kill();
    this.process = new AppProcess(
      this.services,
      this.journal,
      this.storageRandom,
    );
    watchShownTotals(this);
    await this.process.waitFor(this.root.start());
  }

  /** Starts the app and signs in, as far as either is needed. A fault can leave it signed out. */
  async openApp() {
    if (
      !this.process ||
      this.process.isKilled ||
      this.root.session.status === 'error'
    ) {
      await this.restartApp();
    }
    if (!this.process.isKilled && this.root.session.status === 'signedOut') {
      await this.runAction(() => this.root.session.signIn(this.user));
    }
  }

  /** Resolves with undefined when the user saw an error, or the app was killed. Any other failure is a defect. */
  async runAction(action) {
    try {
      return await this.process.waitFor(action());
    } catch (error) {
      if (
        !(error instanceof AppError) ||
        (error.code === 'unknown' && !error.status)
      ) {
        throw error;
      }
    }
  }
}
