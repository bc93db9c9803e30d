import {observable, runInAction} from 'mobx';
import {groupItems, mergeRecords} from '../../domain/collections';
import {formatBucketKey, HISTORY_COLLECTIONS} from './layout';

/** The payments and interactions of the customers that a screen has asked for. */
export class HistoryCache {
  #store;
  #state;
  #buckets = observable.map(undefined, {deep: false});

  constructor(store, state) {
    this.#store = store;
    this.#state = state;
  }

  /** @returns {object[] | undefined} Undefined until the customer is loaded. */
  getRecords(collectionName, customerId) {
    return this.#buckets.get(`${collectionName}/${customerId}`);
  }

  async loadCustomers(customerIds) {
    const buckets = HISTORY_COLLECTIONS.flatMap(name =>
      customerIds.map(customerId => this.#describeBucket(name, customerId)),
    );
    const values = await this.#store.readValues(buckets.map(({key}) => key));
    runInAction(() => {
      for (const {cacheKey, key} of buckets) {
        this.#buckets.set(cacheKey, values[key] ?? []);
      }
    });
  }

  /**
   * Computes the buckets that changes would alter, and leaves the cache as it is.
   * @returns {Promise<{key: string, cacheKey: string, records: object[]}[]>}
   */
  async mergeChanges(changes) {
    const buckets = HISTORY_COLLECTIONS.flatMap(name =>
      [...groupItems(changes[name] ?? [], record => record.customerId)].map(
        ([customerId, records]) => ({
          ...this.#describeBucket(name, customerId),
          records,
        }),
      ),
    );
    const values = await this.#store.readValues(buckets.map(({key}) => key));
    return buckets.map(bucket => ({
      ...bucket,
      records: mergeRecords(values[bucket.key] ?? [], bucket.records),
    }));
  }

  updateLoadedBuckets(buckets) {
    for (const {cacheKey, records} of buckets) {
      if (this.#buckets.has(cacheKey)) {
        this.#buckets.set(cacheKey, records);
      }
    }
  }

  /** Loaded customers stay loaded, so that an open screen fills again during a resync. */
  clear() {
    for (const cacheKey of [...this.#buckets.keys()]) {
      this.#buckets.set(cacheKey, []);
    }
  }

  #describeBucket(collectionName, customerId) {
    return {
      cacheKey: `${collectionName}/${customerId}`,
      key: formatBucketKey(this.#state.generation, collectionName, customerId),
    };
  }
}
