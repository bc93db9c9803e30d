import {sumAmounts} from './money';
import {getPaymentDate} from './payments';

/** @typedef {import('../services/api/schema').components['schemas']['Interaction']} Interaction */

/**
 * @param {Interaction} promise
 * @param {import('./payments').Payment[]} payments
 * @returns {number} What the customer paid between making the promise and the end of its date.
 */
export function sumPaidTowardPromise(promise, payments) {
  const createdAtMs = Date.parse(promise.createdAt);
  return sumAmounts(
    payments.filter(
      payment =>
        !payment.voidedAt &&
        payment.customerId === promise.customerId &&
        (!promise.agreementId || payment.agreementId === promise.agreementId) &&
        Date.parse(payment.recordedAt) >= createdAtMs &&
        getPaymentDate(payment) <= promise.promiseDate,
    ),
  );
}

/**
 * Any payment keeps a promise that has no amount.
 * @param {Interaction} promise
 * @param {import('./payments').Payment[]} payments
 * @param {string} today
 * @returns {'kept' | 'broken' | 'open'}
 */
export function getPromiseStatus(promise, payments, today) {
  const requiredPesewas = promise.promisePesewas ?? 1;
  if (sumPaidTowardPromise(promise, payments) >= requiredPesewas) {
    return 'kept';
  }
  return promise.promiseDate < today ? 'broken' : 'open';
}
