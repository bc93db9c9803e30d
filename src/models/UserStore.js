import {computed, makeObservable} from 'mobx';
import {sortItems} from '../domain/collections';
import {normalizeSearchText} from '../domain/search';
import {selectValue} from './RecordView';

export class UserStore {
  #account;

  constructor(account) {
    this.#account = account;
    makeObservable(this, {all: computed, active: computed});
  }

  get all() {
    const users = this.#account.database.collections.users.listRecords();
    return sortItems(users, user => normalizeSearchText(user.name));
  }

  get active() {
    return this.all.filter(user => user.status === 'active');
  }

  getById(id) {
    const {database, userId} = this.#account;
    return id === userId
      ? database.state.user
      : database.collections.users.getById(id);
  }

  getName(id) {
    return selectValue(() => this.getById(id)?.name ?? '');
  }
}
