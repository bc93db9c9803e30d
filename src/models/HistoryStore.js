import {observable, runInAction} from 'mobx';

/** Loads one customer's payments and interactions from storage when a screen needs them. */
export class HistoryStore {
  #database;
  #failedCustomerIds = observable.set();

  constructor({database}) {
    this.#database = database;
  }

  /** @returns {'loading' | 'ready' | 'error'} */
  getStatus(customerId) {
    if (this.#database.history.getRecords('payments', customerId)) {
      return 'ready';
    }
    return this.#failedCustomerIds.has(customerId) ? 'error' : 'loading';
  }

  /** Never rejects: a failure shows in getStatus. */
  async load(...customerIds) {
    const ids = customerIds.filter(id => this.getStatus(id) !== 'ready');
    if (ids.length === 0) {
      return;
    }
    runInAction(() => ids.forEach(id => this.#failedCustomerIds.delete(id)));
    try {
      await this.#database.runExclusive(() =>
        this.#database.history.loadCustomers(ids),
      );
    } catch {
      runInAction(() => ids.forEach(id => this.#failedCustomerIds.add(id)));
    }
  }

  /** @param {'payments' | 'interactions'} collectionName */
  listRecords(collectionName, customerId) {
    return this.#database.history.getRecords(collectionName, customerId) ?? [];
  }
}
