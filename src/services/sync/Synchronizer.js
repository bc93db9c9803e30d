import {observable, runInAction} from 'mobx';
import {DAY_MS, getBusinessDate} from '../../domain/dates';
import {getSyncPage} from '../api/sync';
import {buildChangesUpdate} from './buildChangesUpdate';
import {requeueLostRecords} from './lostRecords';
import {hasFailedInOutage, selectBatch} from './outboxItems';
import {OutboxPusher} from './OutboxPusher';

/** Exchanges data with the server, one request at a time: push, then pull. */
export class Synchronizer {
  state = observable({isClockWrong: false, hasMorePages: false});
  #database;
  #client;
  #services;
  #pusher;
  #onChanges;
  #hasLastPullFailed = false;

  /**
   * @param {object} options
   * @param {import('../storage/LocalDatabase').LocalDatabase} options.database
   * @param {import('../api/client').Client} options.client
   * @param {object} options.services
   * @param {() => boolean} options.isOnline
   * @param {() => void} options.onChanges Called after the server's changes are stored.
   */
  constructor({database, client, services, isOnline, onChanges}) {
    this.#database = database;
    this.#client = client;
    this.#services = services;
    this.#onChanges = onChanges;
    this.#pusher = new OutboxPusher({
      database,
      client,
      isOnline,
      getTimestamp: () => this.#getTimestamp(),
      onStored: isClockWrong => {
        this.#setState({isClockWrong});
        onChanges();
      },
    });
  }

  /**
   * Resolves when the phone and the server are level. A failed push ends the
   * round before any pull, because a pulled balance may already include a
   * payment that is still in the outbox.
   */
  async runRound() {
    let hasMore = true;
    while (hasMore) {
      await this.#pusher.pushItems();
      hasMore = await this.#pullPages();
      if (!hasMore && this.#database.state.hasStaleRecords) {
        await requeueLostRecords(this.#database, this.#services);
      }
      hasMore ||=
        selectBatch(this.#database.state.outbox, new Set()).length > 0;
    }
  }

  requeueFailedItems() {
    return this.#pusher.requeueFailedItems();
  }

  /** @returns {Promise<boolean>} True when another page is needed. */
  async #pullPages() {
    const {progress, outbox} = this.#database.state;
    const hasItemsToRetry = outbox.some(
      item =>
        hasFailedInOutage(item) ||
        (this.#hasLastPullFailed && item.status === 'failed'),
    );
    let page = await this.#fetchPage(progress.cursor);

    // The server answers again, so failed items are pushed before a page is stored.
    if (hasItemsToRetry) {
      await this.requeueFailedItems();
      return true;
    }
    while (page.hasMore && this.#database.state.outbox.length === 0) {
      page = await this.#storePageAndFetchNext(page);
    }
    await this.#storePage(page);
    return page.hasMore;
  }

  /** Settles only when both have ended, so that neither runs on into the next round. */
  async #storePageAndFetchNext(page) {
    const operations = [this.#fetchPage(page.cursor), this.#storePage(page)];
    await Promise.allSettled(operations);
    const [nextPage] = await Promise.all(operations);
    return nextPage;
  }

  async #fetchPage(cursor) {
    this.#hasLastPullFailed = true;
    const page = await getSyncPage(this.#client, cursor);
    this.#hasLastPullFailed = false;
    return page;
  }

  async #storePage({cursor, hasMore, isReset, firstSync, changes, serverTime}) {
    if (isReset) {
      await this.#database.startGeneration();
    }
    await this.#database.commit(state => ({
      ...buildChangesUpdate(state, changes),
      serverDate: serverTime && getBusinessDate(serverTime),
      progress: hasMore
        ? {
            ...state.progress,
            cursor,
            firstSync: firstSync ?? state.progress.firstSync,
          }
        : {cursor, isComplete: true, lastSyncAt: this.#getTimestamp()},
    }));
    this.#setState({hasMorePages: hasMore});
    if (serverTime) {
      const skewMs = Math.abs(serverTime - this.#services.getCurrentTime());
      this.#setState({isClockWrong: skewMs > DAY_MS});
    }
    if (!hasMore && Object.keys(changes).length > 0) {
      this.#onChanges();
    }
  }

  #getTimestamp() {
    return new Date(this.#services.getCurrentTime()).toISOString();
  }

  #setState(values) {
    runInAction(() => Object.assign(this.state, values));
  }
}
