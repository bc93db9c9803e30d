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
  async load(customerId) {
    if (this.getStatus(customerId) === 'ready') {
      return;
    }
    runInAction(() => this.#failedCustomerIds.delete(customerId));
    try {
      await this.#database.runExclusive(() =>
        this.#database.history.loadCustomer(customerId),
      );
    } catch {
      runInAction(() => this.#failedCustomerIds.add(customerId));
    }
  }

  /** @param {'payments' | 'interactions'} collectionName */
  listRecords(collectionName, customerId) {
    return this.#database.history.getRecords(collectionName, customerId) ?? [];
  }
}
