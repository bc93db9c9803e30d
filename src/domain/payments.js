import {getBusinessDate} from './dates';
import {listInstalments} from './ledger';
import {sumAmounts} from './money';

/** @typedef {import('../services/api/schema').components['schemas']} Schemas */
/** @typedef {Schemas['Payment'] & {isPending?: boolean}} Payment */
/** @typedef {import('./ledger').AgreementSummary} AgreementSummary */

export const PAYMENT_METHODS = ['cash', 'momo'];

const LARGE_AMOUNT_FACTOR = 5;

/** @type {(payment: Payment) => string} The date on which the payment counts. */
export function getPaymentDate(payment) {
  return payment.countedDate ?? getBusinessDate(payment.recordedAt);
}

/**
 * Oldest first. Unsynced payments come last whatever the phone's clock said.
 * @type {(first: Payment, second: Payment) => number}
 */
export function comparePayments(first, second) {
  return (
    Boolean(first.isPending) - Boolean(second.isPending) ||
    Date.parse(getPaymentDate(first)) - Date.parse(getPaymentDate(second)) ||
    Date.parse(first.recordedAt) - Date.parse(second.recordedAt) ||
    first.receiptNo.localeCompare(second.receiptNo)
  );
}

/** @type {(summary: AgreementSummary) => number} The amount due, or else the next instalment. */
export function getExpectedAmount(summary) {
  return summary.amountDuePesewas || (summary.nextDue?.amountPesewas ?? 0);
}

/**
 * @param {import('./ledger').Agreement} agreement
 * @param {number} amountPesewas
 * @param {string} today
 * @returns {ReturnType<typeof listInstalments>} The instalments that the amount changes, as they would be afterwards.
 */
export function previewAllocation(agreement, amountPesewas, today) {
  const totalPaidPesewas = agreement.totalPaidPesewas + amountPesewas;
  const instalmentsBefore = listInstalments(agreement, today);
  return listInstalments({...agreement, totalPaidPesewas}, today).filter(
    (instalment, index) =>
      instalment.amountPaidPesewas > instalmentsBefore[index].amountPaidPesewas,
  );
}

/**
 * @param {object} input
 * @param {number} input.amountPesewas
 * @param {AgreementSummary} input.summary
 * @param {Payment[]} input.customerPayments
 * @param {string} input.today
 * @returns {{kind: 'repeat', payment: Payment} | {kind: 'large', expectedPesewas: number} | null}
 */
export function findPaymentWarning({
  amountPesewas,
  summary,
  customerPayments,
  today,
}) {
  const repeatedPayment = customerPayments.find(
    payment =>
      !payment.voidedAt &&
      payment.amountPesewas === amountPesewas &&
      getPaymentDate(payment) === today,
  );
  if (repeatedPayment) {
    return {kind: 'repeat', payment: repeatedPayment};
  }
  const expectedPesewas = getExpectedAmount(summary);
  return amountPesewas > expectedPesewas * LARGE_AMOUNT_FACTOR
    ? {kind: 'large', expectedPesewas}
    : null;
}

/**
 * False while a payment of the agreement is missing, as during a first sync.
 * @type {(agreement: Schemas['Agreement'], customerPayments: Payment[]) => boolean}
 */
export function hasAllPayments(agreement, customerPayments) {
  const {totalPaidPesewas, openingPaidPesewas = 0} = agreement;
  const payments = listCountedPayments(agreement, customerPayments);
  return openingPaidPesewas + sumAmounts(payments) === totalPaidPesewas;
}

function listCountedPayments(agreement, customerPayments) {
  return customerPayments.filter(
    payment => payment.agreementId === agreement.id && !payment.voidedAt,
  );
}

/**
 * customerPayments must include every payment that is later than payment.
 * @param {Schemas['Agreement']} agreement
 * @param {Payment} payment
 * @param {Payment[]} customerPayments
 * @returns {number} totalPaidPesewas as it stood just after payment.
 */
export function getTotalPaidAfter(agreement, payment, customerPayments) {
  const laterPayments = listCountedPayments(agreement, customerPayments).filter(
    other => comparePayments(other, payment) > 0,
  );
  return agreement.totalPaidPesewas - sumAmounts(laterPayments);
}
