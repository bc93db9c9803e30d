import {computed, makeObservable} from 'mobx';
import {sortNewestFirst} from '../domain/collections';
import {getBusinessDate} from '../domain/dates';
import {getPromiseFromDate} from '../services/storage/layout';
import {RecordView} from './RecordView';

export class InteractionStore {
  #account;
  #view;

  constructor(account) {
    this.#account = account;
    this.#view = new RecordView(account, 'interaction', {
      collectionName: 'recentInteractions',
    });
    makeObservable(this, {recentPromises: computed, today: computed});
  }

  get recentPromises() {
    const fromDate = getPromiseFromDate(this.#account.clock.today);
    return this.#view.all.filter(({promiseDate}) => promiseDate >= fromDate);
  }

  /** The visit outcomes and promises that were recorded today, unsorted. */
  get today() {
    const {today} = this.#account.clock;
    return this.#view.all.filter(
      ({outcome, promiseDate, createdAt}) =>
        (outcome || promiseDate) && getBusinessDate(createdAt) === today,
    );
  }

  listByCustomer(customerId) {
    return sortNewestFirst(
      this.#view.overlayCustomer(
        this.#account.history.listRecords('interactions', customerId),
        customerId,
      ),
    );
  }

  create({id, ...fields}) {
    return this.#view.create(id, () => fields);
  }
}
