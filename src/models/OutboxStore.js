import {compareShallow, computed, makeObservable} from 'mobx';
import {getBusinessDate} from '../domain/dates';
import {formatReceiptNumber} from '../domain/receiptNumber';
import {buildCreatePayload, ENTITIES} from '../services/sync/entities';
import {
  isDiscardedByAdmin,
  isRefused,
  listDependencyIds,
  toPendingItem,
} from '../services/sync/outboxItems';

/** The user's writes that the server has not accepted yet, oldest first. */
export class OutboxStore {
  #account;
  #itemsByEntity = new Map();

  constructor(account) {
    this.#account = account;
    for (const entity of Object.keys(ENTITIES)) {
      const items = computed(
        () =>
          this.items.filter(
            item => item.entity === entity && !isDiscardedByAdmin(item),
          ),
        {equals: compareShallow, keepAlive: true},
      );
      this.#itemsByEntity.set(entity, items);
    }
    makeObservable(this, {
      pendingCount: computed,
      unsentCount: computed,
      failedItems: computed,
    });
  }

  /** @returns {import('../services/sync/outboxItems').OutboxItem[]} */
  get items() {
    return this.#account.database.state.outbox;
  }

  get pendingCount() {
    return this.items.length - this.failedItems.length;
  }

  get unsentCount() {
    return this.items.length;
  }

  get failedItems() {
    return this.items.filter(item => item.status !== 'pending');
  }

  getById(itemId) {
    return this.items.find(item => item.id === itemId);
  }

  /** The items that count in the phone's records and totals. */
  listByEntity(entity) {
    return this.#itemsByEntity.get(entity).get();
  }

  /**
   * Commits one write, with the receipt number that it took, if any.
   * @param {(context: {timestamp: string, takeReceiptNumber: () => string}) =>
   *   {entity: string, recordId: string, op: string, payload: object} | null} buildWrite
   *   Called when no other write is running. Null commits nothing.
   */
  async enqueue(buildWrite) {
    const {database, clock, services, sync} = this.#account;
    await database.commit(({outbox, receiptSequences, user}) => {
      const timestamp = clock.getTimestamp();
      const update = {};
      const takeReceiptNumber = () => {
        const date = getBusinessDate(timestamp);
        const sequence = (receiptSequences[date] ?? 0) + 1;
        update.receiptSequences = {...receiptSequences, [date]: sequence};
        return formatReceiptNumber(user.name, date, sequence);
      };
      const write = buildWrite({timestamp, takeReceiptNumber});
      if (!write) {
        return null;
      }
      const item = {...write, id: services.createUuid(), createdAt: timestamp};
      return {...update, outbox: [...outbox, toPendingItem(item)]};
    });
    sync.requestRound();
  }

  retry(itemId) {
    return this.#changeItems(items =>
      items.map(item => (item.id === itemId ? toPendingItem(item) : item)),
    );
  }

  /** The corrected item has a new id, because the server recognises a repeat by its id and payload. */
  correct(itemId, fields) {
    return this.#changeRefusedItem(itemId, (items, item) => {
      // The form showed the record with its later edits, so fields replace those too.
      const laterEdits = items
        .slice(items.indexOf(item) + 1)
        .filter(other => other.recordId === item.recordId && isRefused(other));
      const values = Object.assign(
        {},
        ...[item, ...laterEdits].map(({payload}) => payload),
        fields,
      );
      const correctedItem = toPendingItem({
        ...item,
        id: this.#account.services.createUuid(),
        payload:
          item.op === 'create'
            ? buildCreatePayload(item.entity, values)
            : values,
      });
      return items
        .filter(other => !laterEdits.includes(other))
        .map(other => (other === item ? correctedItem : other));
    });
  }

  canDiscard(item) {
    const isDependency =
      item.op === 'create' &&
      this.items.some(other =>
        listDependencyIds(other).includes(item.recordId),
      );
    return isRefused(item) && !isDependency;
  }

  discard(itemId) {
    return this.#changeRefusedItem(itemId, (items, item) =>
      this.canDiscard(item) ? items.filter(other => other !== item) : items,
    );
  }

  // An item without a result may already be on the server, so it never changes.
  #changeRefusedItem(itemId, changeItems) {
    return this.#changeItems(items => {
      const item = this.getById(itemId);
      return item && isRefused(item) ? changeItems(items, item) : items;
    });
  }

  async #changeItems(changeItems) {
    const {database, sync} = this.#account;
    await database.commit(({outbox}) => ({outbox: changeItems(outbox)}));
    sync.requestRound();
  }
}
