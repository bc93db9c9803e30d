import {computed} from 'mobx';
import {mergeRecords} from '../domain/collections';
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
  #all = createCachedValue(() => this.overlay(this.#collection.listRecords()));

  /**
   * @param {import('./Account').Account} account
   * @param {keyof typeof ENTITIES} entity
   * @param {object} [options]
   * @param {string} [options.collectionName] The resident collection, when it is not the entity's own.
   * @param {(record: object) => object} [options.deriveFields] The fields that the server would add to a new record.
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

  /** Adds to records the unsynced ones that satisfy isIncluded. */
  overlay(records, isIncluded = () => true) {
    const pendingRecords = [...this.pending.values()].filter(isIncluded);
    return pendingRecords.length > 0
      ? mergeRecords(records, pendingRecords)
      : records;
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
        records.set(id, this.#buildRecord(item));
        continue;
      }
      const record = records.get(id) ?? this.#collection.getById(id);
      if (record && item.status !== 'rejected') {
        records.set(id, {
          ...record,
          ...item.payload,
          ...this.#options.deriveUpdatedFields?.(item),
          isPending: true,
        });
      }
    }
    return records;
  }

  #buildRecord(item) {
    const {authorField} = ENTITIES[this.#entity];
    const record = {
      ...item.payload,
      ...(authorField && {[authorField]: this.#account.userId}),
      ...(isRefused(item) && {isRejected: true}),
      id: item.recordId,
      isPending: true,
    };
    return {...this.#options.deriveFields?.(record), ...record};
  }
}
