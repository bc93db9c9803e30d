import {computed, makeObservable} from 'mobx';
import {sortNewestFirst} from '../domain/collections';
import {getBalance} from '../domain/ledger';
import {sumAmounts} from '../domain/money';
import {getPaymentDate} from '../domain/payments';
import {AppError} from '../services/api/errors';
import {RecordView} from './RecordView';

const MAX_POSITION_AGE_MS = 300_000;

function checkAmount(agreement, amountPesewas) {
  if (!Number.isInteger(amountPesewas) || amountPesewas < 1) {
    throw new AppError(
      'validation_failed',
      `amountPesewas must be a positive integer, received ${amountPesewas}`,
      {field: 'amountPesewas'},
    );
  }
  if (!agreement || agreement.cancelledAt) {
    throw new AppError('agreement_closed', 'agreement is cancelled or missing');
  }
  const balancePesewas = getBalance(agreement);
  if (amountPesewas > balancePesewas) {
    throw new AppError(
      'amount_above_balance',
      `amountPesewas must be at most ${balancePesewas}, received ${amountPesewas}`,
      {field: 'amountPesewas', balancePesewas},
    );
  }
}

export class PaymentStore {
  #account;
  #view;
  #voidRequests;
  #lastFix = null;

  constructor(account) {
    this.#account = account;
    this.#view = new RecordView(account, 'payment', {
      collectionName: 'recentPayments',
      readDependency: ({agreementId}) =>
        account.agreements.getCustomerId(agreementId),
      deriveFields: (_, customerId) => ({customerId}),
    });
    this.#voidRequests = new RecordView(account, 'voidRequest');
    makeObservable(this, {ownToday: computed, todayTotals: computed});
  }

  get ownToday() {
    const {today} = this.#account.clock;
    const payments = this.#view.all.filter(
      payment => !payment.voidedAt && getPaymentDate(payment) === today,
    );
    return sortNewestFirst(payments, 'recordedAt');
  }

  get todayTotals() {
    const payments = this.ownToday;
    const deposits = this.#account.agreements.ownToday
      .filter(sale => sale.cancelOutcome !== 'mistake')
      .map(sale => ({
        amountPesewas: sale.depositPesewas,
        method: sale.depositMethod,
      }));
    const sumByMethod = (records, method) =>
      sumAmounts(records.filter(record => record.method === method));
    return {
      collectedPesewas: sumAmounts(payments),
      paymentCount: payments.length,
      cashPesewas: sumByMethod(payments, 'cash'),
      momoPesewas: sumByMethod(payments, 'momo'),
      cashDepositsPesewas: sumByMethod(deposits, 'cash'),
      momoDepositsPesewas: sumByMethod(deposits, 'momo'),
    };
  }

  /** The payments that the server has not accepted yet. */
  get unsynced() {
    return [...this.#view.pending.values()];
  }

  getById(paymentId, customerId) {
    return (
      this.#view.getById(paymentId) ??
      this.#account.history
        .listRecords('payments', customerId)
        .find(payment => payment.id === paymentId)
    );
  }

  listByCustomer(customerId) {
    const payments = this.#view.overlayCustomer(
      this.#account.history.listRecords('payments', customerId),
      customerId,
    );
    return sortNewestFirst(payments, 'recordedAt');
  }

  /** Starts to look for the position of the next payment. Without one, the payment has no coordinates. */
  async preparePosition({shouldPrompt = false} = {}) {
    const {location, getCurrentTime} = this.#account.services;
    this.#lastFix = null;
    const {status, lat, lng} = await location.getPosition({shouldPrompt});
    if (status === 'found') {
      this.#lastFix = {position: {lat, lng}, time: getCurrentTime()};
    }
  }

  record({id, agreementId, amountPesewas, method, reference}) {
    return this.#view.create(id, ({timestamp, takeReceiptNumber}) => {
      checkAmount(this.#account.agreements.getById(agreementId), amountPesewas);
      return {
        ...this.#getRecentPosition(),
        agreementId,
        amountPesewas,
        method,
        reference,
        receiptNo: takeReceiptNumber(),
        recordedAt: timestamp,
      };
    });
  }

  requestVoid({id, paymentId, reason}) {
    return this.#voidRequests.create(id, () => ({paymentId, reason}));
  }

  getVoidRequest(paymentId) {
    return sortNewestFirst(
      this.#voidRequests.all.filter(request => request.paymentId === paymentId),
    )[0];
  }

  #getRecentPosition() {
    const ageMs = this.#account.services.getCurrentTime() - this.#lastFix?.time;
    return ageMs <= MAX_POSITION_AGE_MS ? this.#lastFix.position : null;
  }
}
