import WebSocket from 'ws';
import {RootStore} from '../src/models/RootStore';

const WRITE_FAULT_WEIGHTS = {
  none: 972,
  failedStorageWrite: 20,
  appKilledBeforeWrite: 4,
  appKilledAfterWrite: 4,
};

/**
 * One run of the app, from its start until it is killed. A killed process
 * neither writes nor hears anything again: its calls never settle.
 */
export class AppProcess {
  isKilled = false;
  #journal;
  #random;
  #resolveKill;
  #kill = new Promise(resolve => {
    this.#resolveKill = resolve;
  });

  /** @param {object} services The phone's services, which outlive the process. */
  constructor(services, journal, random) {
    this.#journal = journal;
    this.#random = random;
    this.root = new RootStore({
      ...services,
      httpAdapter: config =>
        this.#runWhileAlive(() => services.httpAdapter(config)),
      openSocket: (url, token) =>
        new WebSocket(url, {headers: {Authorization: `Bearer ${token}`}}),
      openStorage: name =>
        this.#injectWriteFaults(services.openStorage(name), [
          'setMany',
          'removeMany',
          'clear',
        ]),
      keychain: this.#injectWriteFaults(services.keychain, [
        'setSecret',
        'deleteSecret',
      ]),
    });
  }

  kill() {
    this.isKilled = true;
    this.root.stop();
    this.#resolveKill();
  }

  /** Settles as promise does, or with undefined when the process is killed first. */
  waitFor(promise) {
    return Promise.race([this.#kill, promise]);
  }

  async #runWhileAlive(operation) {
    const hangIfKilled = () => this.isKilled && new Promise(() => {});
    await hangIfKilled();
    try {
      return await operation();
    } finally {
      await hangIfKilled();
    }
  }

  #injectWriteFaults(target, writeNames) {
    const methods = Object.entries(target).map(([name, method]) => [
      name,
      (...parameters) =>
        this.#runWhileAlive(() =>
          writeNames.includes(name)
            ? this.#runWrite(() => method(...parameters))
            : method(...parameters),
        ),
    ]);
    return Object.fromEntries(methods);
  }

  async #runWrite(write) {
    const fault = this.#journal.drawFault(this.#random, WRITE_FAULT_WEIGHTS);
    if (fault === 'failedStorageWrite') {
      throw new Error('database or disk is full');
    }
    if (fault !== 'appKilledBeforeWrite') {
      await write();
    }
    if (fault) {
      this.kill();
    }
  }
}
