import {createAtom} from 'mobx';
import {groupItems, mergeRecords} from '../../domain/collections';
import {containsRecords} from './equalRecords';

/**
 * The server's records of one kind, in memory and in the buckets in which they
 * are stored. Records are plain objects, and the collection is one observable.
 */
export class ResidentCollection {
  #layout;
  #atom;
  #buckets = new Map();
  #recordsById = new Map();

  /** @param {object} layout An entry of RESIDENT_COLLECTIONS. */
  constructor(name, layout) {
    this.name = name;
    this.#layout = {source: name, ...layout};
    this.#atom = createAtom(name);
  }

  getById(id) {
    this.#atom.reportObserved();
    return this.#recordsById.get(id);
  }

  listRecords() {
    this.#atom.reportObserved();
    return [].concat(...this.#buckets.values());
  }

  /** Lists the records whose bucket field equals value, and reads only their bucket. */
  listByBucketField(value) {
    this.#atom.reportObserved();
    const {bucketField} = this.#layout;
    return this.#getBucket(this.#getBucketId(value)).filter(
      record => record[bucketField] === value,
    );
  }

  listBucketIds() {
    const {prefixLength} = this.#layout;
    return Array.from({length: 16 ** prefixLength}, (_, index) =>
      index.toString(16).padStart(prefixLength, '0').slice(0, prefixLength),
    );
  }

  /**
   * Computes the buckets that changes would alter, and leaves the collection as it is.
   * @param {object} changes
   * @param {{userId: string, today: string}} scope
   * @returns {Map<string, object[]>}
   */
  mergeChanges(changes, scope) {
    const {source, removalSource, bucketField, createFilter} = this.#layout;
    const buckets = new Map();
    for (const id of changes[removalSource] ?? []) {
      const bucketId = this.#getBucketId(id);
      const records = buckets.get(bucketId) ?? this.#getBucket(bucketId);
      buckets.set(
        bucketId,
        records.filter(record => record.id !== id),
      );
    }
    if (!changes[source]) {
      return buckets;
    }
    const isIncluded = createFilter?.(scope) ?? (() => true);
    const groups = groupItems(changes[source].filter(isIncluded), record =>
      this.#getBucketId(record[bucketField]),
    );
    for (const [bucketId, newRecords] of groups) {
      const records = buckets.get(bucketId) ?? this.#getBucket(bucketId);
      if (!containsRecords(records, newRecords)) {
        buckets.set(
          bucketId,
          mergeRecords(records.filter(isIncluded), newRecords),
        );
      }
    }
    return buckets;
  }

  /** @param {Map<string, object[]>} buckets */
  setBuckets(buckets) {
    for (const [bucketId, records] of buckets) {
      for (const record of this.#getBucket(bucketId)) {
        this.#recordsById.delete(record.id);
      }
      for (const record of records) {
        this.#recordsById.set(record.id, record);
      }
      this.#buckets.set(bucketId, records);
    }
    if (buckets.size > 0) {
      this.#atom.reportChanged();
    }
  }

  clear() {
    this.#buckets.clear();
    this.#recordsById.clear();
    this.#atom.reportChanged();
  }

  #getBucketId(value) {
    return value.slice(0, this.#layout.prefixLength);
  }

  #getBucket(bucketId) {
    return this.#buckets.get(bucketId) ?? [];
  }
}
