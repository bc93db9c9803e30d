import {isExistingAgreement} from '../domain/agreements';
import {
  groupItems,
  mergeRecords,
  sortItems,
  sortNewestFirst,
} from '../domain/collections';
import {getBusinessDate} from '../domain/dates';
import {
  applyPayment,
  createLedgerState,
  getBalance,
  summarizeAgreement,
} from '../domain/ledger';
import {memoizeByRecord} from '../domain/memoize';
import {calculatePricing} from '../domain/schedule';
import {createCachedValue, RecordView} from './RecordView';

function deriveSaleFields(sale, graceDays) {
  const ledger = createLedgerState(sale, graceDays, sale.openingPaidPesewas);
  return {
    ...ledger,
    isSalePending: true,
    collectorId: sale.agentId,
    depositMethod: 'cash',
    saleDate: getBusinessDate(sale.createdAt),
    totalPayablePesewas: calculatePricing(sale).totalPayablePesewas,
    balancePesewas: getBalance({...sale, ...ledger}),
  };
}

function applyUnsyncedPayments(agreement, graceDays, ...payloads) {
  const payments = payloads.map(({recordedAt, amountPesewas}) => ({
    date: getBusinessDate(recordedAt),
    amountPesewas,
  }));
  const result = {...agreement, isPending: true};
  for (const payment of sortItems(payments, ({date}) => date)) {
    Object.assign(result, applyPayment(result, payment, agreement, graceDays));
    if (payment.date > (result.lastPaymentDate ?? '')) {
      result.lastPaymentDate = payment.date;
    }
  }
  return {...result, balancePesewas: getBalance(result)};
}

const getPaidAgreement = memoizeByRecord(applyUnsyncedPayments);
const filterByCollector = memoizeByRecord((agreements, userId) =>
  agreements.filter(agreement => agreement.collectorId === userId),
);

export class AgreementStore {
  #account;
  #collection;
  #view;
  #pending = createCachedValue(() => this.#applyPaymentItems());
  #stored = createCachedValue(() => this.#collection.listRecords());
  #all = createCachedValue(() => this.#overlay(this.#stored.get(), () => true));
  #storedSalesToday = createCachedValue(() =>
    this.#stored.get().filter(this.#createOwnSaleFilter()),
  );

  constructor(account) {
    this.#account = account;
    this.#collection = account.database.collections.agreements;
    this.#view = new RecordView(account, 'agreement', {
      readDependency: () => this.#getGraceDays(),
      deriveFields: deriveSaleFields,
    });
  }

  get all() {
    return this.#all.get();
  }

  /** The user's new sales of today. */
  get ownToday() {
    return this.#overlay(
      this.#storedSalesToday.get(),
      this.#createOwnSaleFilter(),
    );
  }

  /** The sales that the server has not accepted yet. */
  get unsyncedSales() {
    return [...this.#view.pending.values()];
  }

  getById(id) {
    return this.#pending.get().get(id) ?? this.#collection.getById(id);
  }

  /** Unlike getById, it is not affected by unsynced payments. */
  getCustomerId(id) {
    return this.#view.getById(id)?.customerId;
  }

  listByCustomer(customerId) {
    const agreements = this.#view.overlayCustomer(
      this.#collection.listByBucketField(customerId),
      customerId,
    );
    return sortNewestFirst(agreements.map(({id}) => this.getById(id)));
  }

  listByCollector(userId) {
    return this.#overlay(
      filterByCollector(this.#stored.get(), userId),
      agreement => agreement.collectorId === userId,
    );
  }

  getSummary(agreement) {
    return summarizeAgreement(agreement, this.#account.clock.today);
  }

  create({id, ...fields}) {
    return this.#view.create(id, ({takeReceiptNumber}) => {
      const sale = {
        ...fields,
        productName: this.#account.products.getById(fields.productId)?.name,
        openingPaidPesewas: fields.saleDate
          ? (fields.openingPaidPesewas ?? 0)
          : undefined,
      };
      const hasReceipt = !isExistingAgreement(sale) && sale.depositPesewas > 0;
      return hasReceipt
        ? {...sale, depositReceiptNo: takeReceiptNumber()}
        : sale;
    });
  }

  #applyPaymentItems() {
    const agreements = new Map(this.#view.pending);
    const payloadsByAgreement = groupItems(
      this.#account.outbox.listByEntity('payment').map(item => item.payload),
      payload => payload.agreementId,
    );
    const graceDays = this.#getGraceDays();
    for (const [id, payloads] of payloadsByAgreement) {
      const agreement = this.#view.getById(id);
      if (agreement) {
        agreements.set(id, getPaidAgreement(agreement, graceDays, ...payloads));
      }
    }
    return agreements;
  }

  #overlay(agreements, isIncluded) {
    const pending = [...this.#pending.get().values()].filter(isIncluded);
    return mergeRecords(agreements, pending);
  }

  #createOwnSaleFilter() {
    const {userId, clock} = this.#account;
    const {today} = clock;
    return sale =>
      sale.saleDate === today &&
      sale.agentId === userId &&
      !isExistingAgreement(sale);
  }

  #getGraceDays() {
    return this.#account.database.state.firm.graceDays;
  }
}
