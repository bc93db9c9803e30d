import {computed, makeObservable} from 'mobx';
import {sortItems} from '../domain/collections';
import {normalizeSearchText} from '../domain/search';
import {RecordView} from './RecordView';

export class ProductStore {
  #view;

  constructor(account) {
    this.#view = new RecordView(account, 'product', {
      deriveFields: () => ({defaultMarkupBasisPoints: 0, archived: false}),
    });
    makeObservable(this, {all: computed, active: computed, archived: computed});
  }

  get all() {
    return sortItems(this.#view.all, ({name}) => normalizeSearchText(name));
  }

  get active() {
    return this.all.filter(product => !product.archived);
  }

  get archived() {
    return this.all.filter(product => product.archived);
  }

  getById(id) {
    return this.#view.getById(id);
  }

  create({id, ...fields}) {
    return this.#view.create(id, () => fields);
  }

  update(id, fields) {
    return this.#view.update(id, fields);
  }
}
