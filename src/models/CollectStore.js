import {computed, makeObservable} from 'mobx';
import {buildCollectList} from '../domain/collect';
import {getBusinessDate} from '../domain/dates';

/** The user's visits. Home and Collect share one computation of them. */
export class CollectStore {
  #account;
  // Cached apart from list, which every payment recomputes.
  #firmPromises = computed(() => {
    const {interactions, clock} = this.#account;
    const {today} = clock;
    return interactions.recentPromises.filter(
      promise => promise.promiseDate >= today,
    );
  });

  constructor(account) {
    this.#account = account;
    makeObservable(this, {list: computed});
  }

  /** The result of buildCollectList, and the customers whose history it reads. */
  get list() {
    const {userId, clock, agreements, interactions, payments} = this.#account;
    const {today} = clock;
    const ownAgreements = agreements.listByCollector(userId);
    const ownCustomerIds = new Set(ownAgreements.map(item => item.customerId));
    const isOwn = interaction => ownCustomerIds.has(interaction.customerId);
    const promises = this.#firmPromises.get().filter(isOwn);
    const historyCustomerIds = this.#listCustomerIdsPaidSince(promises);
    const list = buildCollectList({
      agreements: ownAgreements,
      interactions: [
        ...promises,
        ...interactions.today.filter(item => item.outcome && isOwn(item)),
      ],
      payments: historyCustomerIds.flatMap(id => payments.listByCustomer(id)),
      today,
    });
    return {...list, historyCustomerIds};
  }

  /** Loads the history that list lacks. Never rejects. */
  loadHistory() {
    const {history} = this.#account;
    return history.load(
      ...this.list.historyCustomerIds.filter(
        customerId => history.getStatus(customerId) === 'loading',
      ),
    );
  }

  // History is needed only where a payment may have kept a promise.
  #listCustomerIdsPaidSince(promises) {
    const customerIds = promises
      .filter(({customerId, createdAt}) =>
        this.#account.agreements
          .listByCustomer(customerId)
          .some(
            ({lastPaymentDate}) =>
              lastPaymentDate >= getBusinessDate(createdAt),
          ),
      )
      .map(promise => promise.customerId);
    return [...new Set(customerIds)];
  }
}
