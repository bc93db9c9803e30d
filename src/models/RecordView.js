import {compareStructural, computed} from 'mobx';
import {groupItems, mergeRecords} from '../domain/collections';
import {memoizeByRecord} from '../domain/memoize';
import {AppError} from '../services/api/errors';
import {
  buildCreatePayload,
  buildUpdatePayload,
  ENTITIES,
} from '../services/sync/entities';
import {isRefused} from '../services/sync/outboxItems';

/** Creates a computed value that stays cached while no screen observes it. */
export function createCachedValue(compute) {
  return computed(compute, {keepAlive: true});
}

/** Reads part of a collection. The calling observer renders again only when that part differs. */
export function selectValue(compute) {
  return computed(compute, {equals: compareStructural}).get();
}

/**
 * The server's records of one entity with the outbox applied. Unsynced records
 * are derived from their items and never stored, so the two cannot disagree.
 */
export class RecordView {
  #account;
  #entity;
  #collection;
  #options;
  #pending = createCachedValue(() => this.#applyItems());
  #all = createCachedValue(() =>
    mergeRecords(this.#collection.listRecords(), [...this.pending.values()]),
  );
  #pendingByCustomer = createCachedValue(() =>
    groupItems([...this.pending.values()], record => record.customerId),
  );
  // An unchanged record keeps its identity, so its row does not render again.
  #getCreatedRecord = memoizeByRecord((item, dependency) =>
    this.#buildRecord(item, dependency),
  );
  #getUpdatedRecord = memoizeByRecord((item, record) => ({
    ...record,
    ...item.payload,
    ...this.#options.deriveUpdatedFields?.(item),
    isPending: true,
  }));

  /**
   * @param {import('./Account').Account} account
   * @param {keyof typeof ENTITIES} entity
   * @param {object} [options]
   * @param {string} [options.collectionName] The resident collection, when it is not the entity's own.
   * @param {(payload: object) => any} [options.readDependency] Reads the one value that deriveFields needs from other stores.
   * @param {(record: object, dependency: any) => object} [options.deriveFields] The fields that the server would add to a new record.
   * @param {(item: object) => object} [options.deriveUpdatedFields] The fields that the server would add to an update.
   */
  constructor(account, entity, options = {}) {
    const {collectionName = ENTITIES[entity].collectionName} = options;
    this.#account = account;
    this.#entity = entity;
    this.#collection = account.database.collections[collectionName];
    this.#options = options;
  }

  /** @returns {Map<string, object>} The records that an outbox item creates or changes. */
  get pending() {
    return this.#pending.get();
  }

  get all() {
    return this.#all.get();
  }

  getById(id) {
    return this.pending.get(id) ?? this.#collection.getById(id);
  }

  /** Adds a customer's unsynced records to their stored ones. */
  overlayCustomer(records, customerId) {
    const pendingRecords = this.#pendingByCustomer.get().get(customerId);
    return mergeRecords(records, pendingRecords ?? []);
  }

  /**
   * Queues a new record, unless one with id exists.
   * @param {string} id
   * @param {(context: {timestamp: string, takeReceiptNumber: () => string}) => object} buildFields
   */
  async create(id, buildFields) {
    const entity = this.#entity;
    const recordId = id ?? this.#account.services.createUuid();
    await this.#account.outbox.enqueue(context => {
      if (this.getById(recordId)) {
        return null;
      }
      const fields = {...buildFields(context), createdAt: context.timestamp};
      const payload = buildCreatePayload(entity, fields);
      return {entity, recordId, op: 'create', payload};
    });
    return this.getById(recordId);
  }

  /** Queues the fields that differ, so that another user's edit of other fields survives. */
  async update(id, fields) {
    const entity = this.#entity;
    await this.#account.outbox.enqueue(() => {
      const payload = buildUpdatePayload(this.requireRecord(id), fields);
      return Object.keys(payload).length > 0
        ? {entity, recordId: id, op: 'update', payload}
        : null;
    });
    return this.getById(id);
  }

  requireRecord(id) {
    const record = this.getById(id);
    if (!record) {
      throw new AppError('not_found', `${this.#entity} ${id} does not exist`);
    }
    return record;
  }

  #applyItems() {
    const records = new Map();
    for (const item of this.#account.outbox.listByEntity(this.#entity)) {
      const id = item.recordId;
      if (item.op === 'create') {
        const dependency = this.#options.readDependency?.(item.payload);
        records.set(id, this.#getCreatedRecord(item, dependency));
        continue;
      }
      const record = records.get(id) ?? this.#collection.getById(id);
      if (record && item.status !== 'rejected') {
        records.set(id, this.#getUpdatedRecord(item, record));
      }
    }
    return records;
  }

  #buildRecord(item, dependency) {
    const {authorField} = ENTITIES[this.#entity];
    const record = {
      ...item.payload,
      ...(authorField && {[authorField]: this.#account.userId}),
      ...(isRefused(item) && {isRejected: true}),
      id: item.recordId,
      isPending: true,
    };
    return {...this.#options.deriveFields?.(record, dependency), ...record};
  }
}
