import {observable, runInAction} from 'mobx';
import {splitIntoChunks} from '../../domain/collections';
import {getBusinessDate} from '../../domain/dates';
import {AppError} from '../api/errors';
import {EncryptedStore, MAX_KEYS_PER_CALL} from './EncryptedStore';
import {HistoryCache} from './HistoryCache';
import {
  CACHED_STATE,
  formatBucketKey,
  RESIDENT_COLLECTIONS,
  RETAINED_STATE,
} from './layout';
import {ResidentCollection} from './ResidentCollection';

// What is left of a call's keys after every resident bucket and state value.
const MAX_HISTORY_KEYS_PER_COMMIT = 200;

function toValues(buckets) {
  return Object.fromEntries(buckets.map(({key, records}) => [key, records]));
}

/**
 * One user's copy of the server's records, and their unsent writes. Commits run
 * one at a time, and memory changes only after storage has.
 */
export class LocalDatabase {
  /** @type {Record<keyof typeof RESIDENT_COLLECTIONS, ResidentCollection>} */
  collections = Object.fromEntries(
    Object.entries(RESIDENT_COLLECTIONS).map(([name, layout]) => [
      name,
      new ResidentCollection(name, layout),
    ]),
  );
  #getCurrentTime;
  #queue = Promise.resolve();
  #isClosed = false;

  /** @type {(services: object, userId: string) => Promise<LocalDatabase>} Reads the state; loadRecords reads the rest. */
  static async open(services, userId) {
    const store = await EncryptedStore.open(services, `kakra-user-${userId}`);
    const defaults = {...RETAINED_STATE, ...CACHED_STATE};
    const values = await store.readValues(Object.keys(defaults));
    const state = {...defaults, ...values};
    return new LocalDatabase({services, userId, store, state});
  }

  constructor({services, userId, store, state}) {
    this.userId = userId;
    this.store = store;
    this.state = observable(state, {}, {deep: false});
    this.history = new HistoryCache(store, this.state);
    this.#getCurrentTime = services.getCurrentTime;
  }

  async loadRecords() {
    await Promise.all(
      Object.values(this.collections).map(async collection => {
        const bucketIds = collection.listBucketIds();
        const keys = bucketIds.map(id => this.#getKey(collection, id));
        const values = await this.store.readValues(keys);
        collection.setBuckets(
          new Map(
            bucketIds.map((id, index) => [id, values[keys[index]] ?? []]),
          ),
        );
      }),
    );
  }

  /** Runs task after every earlier one, unless the database has been closed by then. */
  runExclusive(task) {
    const result = this.#queue.then(() => {
      if (this.#isClosed) {
        throw new AppError('unauthenticated', 'the local database is closed');
      }
      return task();
    });
    this.#queue = result.catch(() => {});
    return result;
  }

  /**
   * Writes new state values and the server's `changes` atomically.
   * @param {(state: object) => object | null} createUpdate Called when no other commit is running. Null writes nothing.
   */
  commit(createUpdate) {
    return this.runExclusive(async () => {
      const update = createUpdate(this.state);
      if (update) {
        await this.#writeUpdate(update);
      }
    });
  }

  /** Empties the records for a new first sync. The old buckets stay in storage until they are checked for lost records. */
  startGeneration() {
    return this.runExclusive(async () => {
      const values = {
        generation: this.state.generation + 1,
        hasStaleRecords: true,
        progress: CACHED_STATE.progress,
      };
      await this.store.writeValues(values);
      runInAction(() => {
        Object.assign(this.state, values);
        this.clearMemory();
      });
    });
  }

  clearMemory() {
    runInAction(() => {
      Object.values(this.collections).forEach(collection => collection.clear());
      this.history.clear();
    });
  }

  /** Refuses further tasks at once, and resolves when the running one has ended. */
  close() {
    this.#isClosed = true;
    return this.#queue;
  }

  async #writeUpdate({changes = {}, ...stateValues}) {
    const historyBuckets = await this.history.mergeChanges(changes);
    const {serverDate = this.state.serverDate} = stateValues;
    const scope = {
      userId: this.userId,
      today: this.#getEarliestDate(serverDate),
    };
    const residentUpdates = Object.values(this.collections).map(collection => ({
      collection,
      buckets: collection.mergeChanges(changes, scope),
    }));

    const values = {...stateValues};
    for (const {collection, buckets} of residentUpdates) {
      for (const [bucketId, records] of buckets) {
        values[this.#getKey(collection, bucketId)] = records;
      }
    }
    const unstoredHistory = historyBuckets.filter(({isStored}) => !isStored);
    // History that exceeds one call is written first. No balance is computed
    // from it, and the repeat of a failed commit writes it again.
    const overflow = unstoredHistory.slice(MAX_HISTORY_KEYS_PER_COMMIT);
    for (const chunk of splitIntoChunks(overflow, MAX_KEYS_PER_CALL)) {
      await this.store.writeValues(toValues(chunk));
    }
    await this.store.writeValues({
      ...toValues(unstoredHistory.slice(0, MAX_HISTORY_KEYS_PER_COMMIT)),
      ...values,
    });

    runInAction(() => {
      Object.assign(this.state, stateValues);
      this.history.updateLoadedBuckets(historyBuckets);
      for (const {collection, buckets} of residentUpdates) {
        collection.setBuckets(buckets);
      }
    });
  }

  // A clock that is ahead must not expire the records that are still recent.
  #getEarliestDate(serverDate) {
    const phoneDate = getBusinessDate(this.#getCurrentTime());
    return serverDate && serverDate < phoneDate ? serverDate : phoneDate;
  }

  #getKey(collection, bucketId) {
    return formatBucketKey(this.state.generation, collection.name, bucketId);
  }
}
