import {computed, makeObservable} from 'mobx';
import {sortItems} from '../domain/collections';
import {RecordView} from './RecordView';

export class TaskStore {
  #account;
  #view;

  constructor(account) {
    this.#account = account;
    this.#view = new RecordView(account, 'task', {
      deriveFields: () => ({status: 'open'}),
      deriveUpdatedFields: ({payload, createdAt}) =>
        payload.status === 'done' ? {doneAt: createdAt} : {},
    });
    makeObservable(this, {all: computed, dueNow: computed});
  }

  get all() {
    return sortItems(this.#view.all, task => `${task.dueDate} ${task.title}`);
  }

  /** The user's open tasks that are due today or overdue. */
  get dueNow() {
    const {userId, clock} = this.#account;
    return this.listByAssignee(userId).filter(
      task => task.status === 'open' && task.dueDate <= clock.today,
    );
  }

  getById(id) {
    return this.#view.getById(id);
  }

  listByAssignee(userId) {
    return this.all.filter(task => task.assigneeId === userId);
  }

  create({id, ...fields}) {
    return this.#view.create(id, () => fields);
  }

  update(id, fields) {
    return this.#view.update(id, fields);
  }

  complete(id, doneNote) {
    return this.update(id, {status: 'done', doneNote});
  }

  cancel(id) {
    return this.update(id, {status: 'cancelled'});
  }
}
