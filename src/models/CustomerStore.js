import {updateSortedItems} from '../domain/collections';
import {summarizeCustomer} from '../domain/customerSummary';
import {memoizeByRecord} from '../domain/memoize';
import {normalizeNationalId} from '../domain/nationalId';
import {normalizePhone} from '../domain/phone';
import {getCustomerSearchText, searchCustomers} from '../domain/search';
import {createCachedValue, RecordView, selectValue} from './RecordView';

function isOpen(agreement) {
  return agreement.balancePesewas > 0 && !agreement.cancelledAt;
}

// These read stored fields only, because they run over every agreement of the firm.
const AGREEMENT_FILTERS = {
  owing: () => isOpen,
  delinquent:
    ({clock: {today}}) =>
    agreement =>
      isOpen(agreement) && agreement.delinquentFromDate <= today,
  mine:
    ({userId}) =>
    agreement =>
      agreement.collectorId === userId && isOpen(agreement),
};

// A list renders twice for each keystroke, first with the previous query.
const getSearchResult = memoizeByRecord(searchCustomers);

export class CustomerStore {
  #account;
  #view;
  #sortedCustomers = [];
  #lists = {all: createCachedValue(() => this.#sortCustomers())};

  constructor(account) {
    this.#account = account;
    this.#view = new RecordView(account, 'customer');
    for (const [name, createFilter] of Object.entries(AGREEMENT_FILTERS)) {
      this.#lists[name] = createCachedValue(() => {
        const ids = this.#findCustomerIds(createFilter(account));
        return this.all.filter(customer => ids.has(customer.id));
      });
    }
  }

  get all() {
    return this.#lists.all.get();
  }

  get count() {
    return this.#view.all.length;
  }

  getById(id) {
    return this.#view.getById(id);
  }

  getName(id) {
    return selectValue(() => this.getById(id)?.fullName);
  }

  /** @param {'all' | 'owing' | 'delinquent' | 'mine'} filter */
  search(query, filter = 'all') {
    return getSearchResult(this.#lists[filter].get(), query);
  }

  getSummary(customerId) {
    const {agreements, clock} = this.#account;
    return selectValue(() =>
      summarizeCustomer(agreements.listByCustomer(customerId), clock.today),
    );
  }

  findDuplicates({phone, nationalId, excludeId}) {
    const normalizedPhone = phone && normalizePhone(phone);
    const normalizedId = nationalId && normalizeNationalId(nationalId);
    return this.#view.all.filter(
      customer =>
        customer.id !== excludeId &&
        (customer.phone === normalizedPhone ||
          (normalizedId && customer.nationalId === normalizedId)),
    );
  }

  create({id, ...fields}) {
    return this.#view.create(id, () => fields);
  }

  update(id, fields) {
    return this.#view.update(id, fields);
  }

  // The search text starts with the name, and sorting by it prepares the first search.
  #sortCustomers() {
    this.#sortedCustomers = updateSortedItems(
      this.#sortedCustomers,
      this.#view.all,
      getCustomerSearchText,
    );
    return this.#sortedCustomers;
  }

  #findCustomerIds(isIncluded) {
    const agreements = this.#account.agreements.all.filter(isIncluded);
    return new Set(agreements.map(agreement => agreement.customerId));
  }
}
