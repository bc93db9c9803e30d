import {createUserClient} from '../services/api/client';
import {isRefused} from '../services/sync/outboxItems';
import {AgreementStore} from './AgreementStore';
import {CashStore} from './CashStore';
import {CollectStore} from './CollectStore';
import {CustomerStore} from './CustomerStore';
import {HistoryStore} from './HistoryStore';
import {InteractionStore} from './InteractionStore';
import {OfficeStore} from './office/OfficeStore';
import {OutboxStore} from './OutboxStore';
import {PaymentStore} from './PaymentStore';
import {PhotoStore} from './PhotoStore';
import {ProductStore} from './ProductStore';
import {SyncStore} from './SyncStore';
import {TaskStore} from './TaskStore';
import {UserStore} from './UserStore';

function createCache(database) {
  const getKey = name => `cache/${name}`;
  return {
    readValue: name => database.store.readValue(getKey(name)),
    writeValue: (name, value) =>
      database.runExclusive(() =>
        database.store.writeValues({[getKey(name)]: value}),
      ),
  };
}

/** One signed-in user's client, local database and stores. Each store receives it as its context. */
export class Account {
  #abortController = new AbortController();
  #onSignOut;

  constructor({services, clock, session, credentials, database, onSignOut}) {
    Object.assign(this, {services, clock, session, credentials, database});
    this.#onSignOut = onSignOut;
    this.userId = database.userId;
    this.cache = createCache(database);
    this.client = createUserClient({
      services,
      credentials,
      signal: this.#abortController.signal,
      onAccessDenied: reason => this.#handleAccessDenied(reason),
    });
    this.outbox = new OutboxStore(this);
    this.sync = new SyncStore(this);
    this.users = new UserStore(this);
    this.products = new ProductStore(this);
    this.customers = new CustomerStore(this);
    this.agreements = new AgreementStore(this);
    this.history = new HistoryStore(this);
    this.payments = new PaymentStore(this);
    this.interactions = new InteractionStore(this);
    this.collect = new CollectStore(this);
    this.tasks = new TaskStore(this);
    this.cash = new CashStore(this);
    this.photos = new PhotoStore(this);
    this.office = new OfficeStore(this);
  }

  start() {
    this.sync.start();
  }

  /** Stops at once, and resolves when the running local write has ended. */
  stop() {
    if (!this.#abortController.signal.aborted) {
      this.#abortController.abort();
      this.sync.stop();
      this.office.stop?.();
    }
    return this.database.close();
  }

  #handleAccessDenied(reason) {
    if (reason !== 'deactivated') {
      this.#onSignOut(reason);
      return;
    }
    // A deactivated user cannot sign in again, so every item needs a result
    // first. The check runs between writes, and so cannot miss a payment.
    this.database
      .runExclusive(() => {
        if (this.outbox.items.every(isRefused)) {
          this.#onSignOut(reason);
        } else {
          this.sync.retryFailedItems();
        }
      })
      .catch(() => {});
  }
}
