import {computed, makeObservable, observable, runInAction} from 'mobx';
import {isConnectionError} from '../services/api/errors';
import {LiveConnection} from '../services/sync/LiveConnection';
import {Synchronizer} from '../services/sync/Synchronizer';
import {SyncLoop} from '../services/sync/SyncLoop';

const ADMIN_POLL_INTERVAL_MS = 5000;
export const WORKER_POLL_INTERVAL_MS = 30_000;
// A socket can die without closing, so a live phone still polls.
const LIVE_POLL_INTERVAL_MS = 120_000;

/** Decides when to sync, and reports the state for the banner. */
export class SyncStore {
  isOnline = true;
  isLive = false;
  /** Increments when the firm has changes. */
  changeCount = 0;
  manualSyncCount = 0;
  #account;
  #synchronizer;
  #loop;
  #live;
  #isForeground = true;
  #unsubscribers = [];

  constructor(account) {
    const {database, client, services, credentials} = account;
    const isOnline = () => this.isOnline;
    this.#account = account;
    this.#synchronizer = new Synchronizer({
      database,
      client,
      services,
      isOnline,
      onChanges: () => !this.isLive && this.#countChange(),
    });
    this.#loop = new SyncLoop({
      isOnline,
      getPollIntervalMs: () => this.#getPollIntervalMs(),
      runRound: async () => {
        await this.#synchronizer.runRound();
        account.photos.uploadQueuedPhotos();
      },
    });
    this.#live = new LiveConnection({
      services,
      credentials,
      onStatus: isLive => {
        this.#setState({isLive});
        this.#loop.scheduleRound();
      },
      onNotification: () => {
        this.#countChange();
        this.requestRound();
      },
    });
    makeObservable(this, {
      isOnline: observable,
      isLive: observable,
      changeCount: observable,
      manualSyncCount: observable,
      status: computed,
      firstSync: computed,
      hasRecords: computed,
      hasHistory: computed,
    });
  }

  /** @returns {'offline' | 'noData' | 'serverError' | 'firstSync' | 'syncing' | 'idle'} */
  get status() {
    if (!this.isOnline) {
      return 'offline';
    }
    if (this.error) {
      return isConnectionError(this.error) ? 'noData' : 'serverError';
    }
    if (!this.hasHistory) {
      return 'firstSync';
    }
    const isBusy =
      this.#account.outbox.pendingCount > 0 ||
      this.#synchronizer.state.hasMorePages ||
      this.manualSyncCount > 0;
    return isBusy ? 'syncing' : 'idle';
  }

  get error() {
    return this.#loop.state.error;
  }

  get isClockWrong() {
    return this.#synchronizer.state.isClockWrong;
  }

  get lastSyncAt() {
    return this.#getProgress().lastSyncAt;
  }

  get firstSync() {
    return this.#getProgress().firstSync ?? null;
  }

  get firstSyncFraction() {
    const {sentCount = 0, totalCount = 0} = this.firstSync ?? {};
    return this.hasHistory ? 1 : Math.min(sentCount / (totalCount || 1), 1);
  }

  get hasRecords() {
    return this.hasHistory || this.firstSync?.stage === 'history';
  }

  get hasHistory() {
    return this.#getProgress().isComplete;
  }

  start() {
    const {network, lifecycle} = this.#account.services;
    this.#unsubscribers = [
      network.subscribe(isOnline => {
        this.#setState({isOnline});
        this.#handleEnvironmentChange();
      }),
      lifecycle.subscribe(isForeground => {
        this.#isForeground = isForeground;
        this.#handleEnvironmentChange();
      }),
    ];
  }

  stop() {
    this.#unsubscribers.forEach(unsubscribe => unsubscribe());
    this.#loop.stop();
    this.#live.setEnabled(false);
  }

  requestRound() {
    return this.#loop.requestRound();
  }

  /** Never rejects: when storage fails, the items stay failed and the round reports the error. */
  async retryFailedItems() {
    await this.#synchronizer.requeueFailedItems().catch(() => {});
    await this.requestRound();
  }

  async syncNow() {
    this.#setState({manualSyncCount: this.manualSyncCount + 1});
    await this.retryFailedItems();
    this.#setState({manualSyncCount: this.manualSyncCount - 1});
  }

  #handleEnvironmentChange() {
    this.#live.setEnabled(this.isOnline && this.#isForeground);
    const hasWork = this.#isForeground || this.#account.outbox.unsentCount > 0;
    if (this.isOnline && hasWork) {
      this.retryFailedItems();
    } else {
      this.#loop.scheduleRound();
    }
  }

  #getPollIntervalMs() {
    if (!this.#isForeground) {
      return null;
    }
    if (this.isLive) {
      return LIVE_POLL_INTERVAL_MS;
    }
    return this.#account.session.isAdmin
      ? ADMIN_POLL_INTERVAL_MS
      : WORKER_POLL_INTERVAL_MS;
  }

  #getProgress() {
    return this.#account.database.state.progress;
  }

  #countChange() {
    this.#setState({changeCount: this.changeCount + 1});
  }

  #setState(values) {
    runInAction(() => Object.assign(this, values));
  }
}
