import {observable, runInAction} from 'mobx';
import {DAY_MS, getBusinessDate} from '../../domain/dates';
import {getSyncPage, postOutbox} from '../api/sync';
import {buildChangesUpdate} from './buildChangesUpdate';
import {requeueLostRecords} from './lostRecords';
import {
  applyResults,
  isContentError,
  recordFailedAttempt,
  requeueFailedItems,
  selectBatch,
} from './outboxItems';

/** Exchanges data with the server, one request at a time: push, then pull. */
export class Synchronizer {
  state = observable({isClockWrong: false, hasMorePages: false});
  #database;
  #client;
  #services;
  #isOnline;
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
    this.#isOnline = isOnline;
    this.#onChanges = onChanges;
  }

  /**
   * Resolves when the phone and the server are level. A failed push ends the
   * round before any pull, because a pulled balance may already include a
   * payment that is still in the outbox.
   */
  async runRound() {
    let hasMore = true;
    while (hasMore) {
      await this.#pushOutbox();
      hasMore = await this.#pullPage();
      if (!hasMore && this.#database.state.hasStaleRecords) {
        await requeueLostRecords(this.#database, this.#services);
      }
      hasMore ||=
        selectBatch(this.#database.state.outbox, new Set()).length > 0;
    }
  }

  requeueFailedItems() {
    return this.#database.commit(({outbox}) =>
      outbox.some(item => item.status === 'failed')
        ? {outbox: requeueFailedItems(outbox)}
        : null,
    );
  }

  async #pushOutbox() {
    const skippedIds = new Set();
    let itemError = null;
    let batch;
    while (
      (batch = selectBatch(this.#database.state.outbox, skippedIds)).length
    ) {
      try {
        await this.#pushBatch(batch);
      } catch (error) {
        if (batch.length > 1 || !isContentError(error)) {
          throw error;
        }
        skippedIds.add(batch[0].id);
        itemError = error;
      }
    }
    if (itemError) {
      throw itemError;
    }
  }

  async #pushBatch(batch) {
    let response;
    try {
      response = await postOutbox(this.#client, batch, this.#getTimestamp());
    } catch (error) {
      if (error.status !== 401 && this.#isOnline()) {
        await this.#database.commit(({outbox}) => ({
          outbox: recordFailedAttempt(outbox, batch, error),
        }));
      }
      throw error;
    }
    const {results, changes, isClockSkewed = false} = response;
    await this.#database.commit(state =>
      buildChangesUpdate(state, changes, applyResults(state.outbox, results)),
    );
    this.#setState({isClockWrong: isClockSkewed});
    this.#onChanges();
  }

  /** @returns {Promise<boolean>} True when another page is needed. */
  async #pullPage() {
    const wasUnreachable = this.#hasLastPullFailed;
    const {progress} = this.#database.state;
    this.#hasLastPullFailed = true;
    const page = await getSyncPage(this.#client, progress.cursor);
    this.#hasLastPullFailed = false;

    // The server answers again, so failed items are pushed before a page is stored.
    const canRetry = ({status, lastError}) =>
      status === 'failed' && (wasUnreachable || !isContentError(lastError));
    if (this.#database.state.outbox.some(canRetry)) {
      await this.requeueFailedItems();
      return true;
    }
    if (page.isReset) {
      await this.#database.startGeneration();
    }
    await this.#storePage(page);
    return page.hasMore;
  }

  async #storePage({cursor, hasMore, firstSync, changes, serverTime}) {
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
