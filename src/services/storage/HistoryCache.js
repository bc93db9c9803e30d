import {observable, runInAction} from 'mobx';
import {groupItems, mergeRecords} from '../../domain/collections';
import {containsRecords, findEqualRecord} from './equalRecords';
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
   * @returns {Promise<{key: string, cacheKey: string, records: object[], isStored: boolean}[]>}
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
    return buckets.map(bucket => {
      const storedRecords = values[bucket.key] ?? [];
      return {
        ...bucket,
        records: mergeRecords(storedRecords, bucket.records),
        isStored: containsRecords(storedRecords, bucket.records),
      };
    });
  }

  /** An unchanged record keeps its identity, so its row does not render again. */
  updateLoadedBuckets(buckets) {
    for (const {cacheKey, records} of buckets) {
      const loadedRecords = this.#buckets.get(cacheKey);
      if (loadedRecords) {
        this.#buckets.set(
          cacheKey,
          records.map(
            record => findEqualRecord(loadedRecords, record) ?? record,
          ),
        );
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
