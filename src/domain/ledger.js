import {addDaysToDate, countDaysBetween} from './dates';
import {
  buildSchedule,
  calculateFinancedAmount,
  calculatePricing,
  countInstalmentsDueBy,
  getDueDate,
  sumInstalments,
} from './schedule';

/** @typedef {import('./schedule').Terms} Terms */
/** @typedef {{totalPaidPesewas: number, delinquentFromDate?: string | null}} LedgerState */
/** @typedef {Terms & LedgerState & {cancelledAt?: string}} Agreement */
/** @typedef {'cancelled' | 'completed' | 'delinquent' | 'active'} AgreementStatus */

/**
 * @typedef {object} AgreementSummary
 * @property {AgreementStatus} status
 * @property {number} financedPesewas
 * @property {number} paidPesewas At most financedPesewas.
 * @property {number} balancePesewas
 * @property {number} creditPesewas
 * @property {number} dueByTodayPesewas Instalments due on or before today, paid or not.
 * @property {number} amountDuePesewas The unpaid part of dueByTodayPesewas.
 * @property {number} arrearsPesewas amountDuePesewas without an instalment due today.
 * @property {string | null} oldestUnpaidDueDate
 * @property {number} daysLate
 * @property {{date: string, amountPesewas: number} | null} nextDue What is left of the oldest unpaid instalment.
 */

function findOldestUnpaid(terms, pricing, totalPaidPesewas) {
  if (totalPaidPesewas >= pricing.financedPesewas) {
    return null;
  }
  const index = Math.min(
    Math.floor(totalPaidPesewas / pricing.instalmentPesewas),
    pricing.instalmentCount - 1,
  );
  return {
    date: getDueDate(terms, index),
    amountPesewas: sumInstalments(pricing, index + 1) - totalPaidPesewas,
  };
}

function isDelinquentOn({delinquentFromDate}, date) {
  return Boolean(delinquentFromDate) && delinquentFromDate <= date;
}

/** @type {(terms: Terms, graceDays: number, openingPaidPesewas?: number) => LedgerState} */
export function createLedgerState(terms, graceDays, openingPaidPesewas = 0) {
  const pricing = calculatePricing(terms);
  const unpaid = findOldestUnpaid(terms, pricing, openingPaidPesewas);
  return {
    totalPaidPesewas: openingPaidPesewas,
    delinquentFromDate: unpaid && addDaysToDate(unpaid.date, graceDays + 1),
  };
}

/**
 * Payments must be applied in date order.
 * @param {LedgerState} state
 * @param {{date: string, amountPesewas: number}} payment
 * @param {Terms} terms
 * @param {number} graceDays
 * @returns {LedgerState}
 */
export function applyPayment(state, payment, terms, graceDays) {
  const totalPaidPesewas = state.totalPaidPesewas + payment.amountPesewas;
  const pricing = calculatePricing(terms);
  const unpaid = findOldestUnpaid(terms, pricing, totalPaidPesewas);
  const isStillOverdue = unpaid !== null && unpaid.date < payment.date;
  if (isStillOverdue && isDelinquentOn(state, payment.date)) {
    return {totalPaidPesewas, delinquentFromDate: state.delinquentFromDate};
  }
  return createLedgerState(terms, graceDays, totalPaidPesewas);
}

/** @type {(agreement: Agreement) => number} */
export function getBalance(agreement) {
  const financedPesewas = calculateFinancedAmount(agreement);
  return Math.max(financedPesewas - agreement.totalPaidPesewas, 0);
}

/** @type {(agreement: Agreement) => boolean} True while the agreement takes payments. */
export function isAgreementOpen(agreement) {
  return !agreement.cancelledAt && getBalance(agreement) > 0;
}

/** @type {(agreement: Agreement, today: string) => AgreementStatus} */
export function getAgreementStatus(agreement, today) {
  if (agreement.cancelledAt) {
    return 'cancelled';
  }
  if (getBalance(agreement) === 0) {
    return 'completed';
  }
  return isDelinquentOn(agreement, today) ? 'delinquent' : 'active';
}

/**
 * Runs in constant time. Nothing is due on a cancelled agreement.
 * @type {(agreement: Agreement, today: string) => AgreementSummary}
 */
export function summarizeAgreement(agreement, today) {
  const pricing = calculatePricing(agreement);
  const {financedPesewas} = pricing;
  const paidPesewas = Math.min(agreement.totalPaidPesewas, financedPesewas);
  const nextDue = agreement.cancelledAt
    ? null
    : findOldestUnpaid(agreement, pricing, paidPesewas);
  const dueCount = countInstalmentsDueBy(agreement, today);
  const dueByTodayPesewas = sumInstalments(pricing, dueCount);
  const isDue = nextDue !== null && nextDue.date <= today;
  const isLate = isDue && nextDue.date < today;
  const overdueCount =
    isLate && getDueDate(agreement, dueCount - 1) === today
      ? dueCount - 1
      : dueCount;
  return {
    status: getAgreementStatus(agreement, today),
    financedPesewas,
    paidPesewas,
    balancePesewas: financedPesewas - paidPesewas,
    creditPesewas: agreement.totalPaidPesewas - paidPesewas,
    dueByTodayPesewas,
    amountDuePesewas: isDue ? dueByTodayPesewas - paidPesewas : 0,
    arrearsPesewas: isLate
      ? sumInstalments(pricing, overdueCount) - paidPesewas
      : 0,
    oldestUnpaidDueDate: nextDue?.date ?? null,
    daysLate: isLate ? countDaysBetween(nextDue.date, today) : 0,
    nextDue,
  };
}

function getInstalmentStatus(instalment, amountPaidPesewas, today) {
  if (amountPaidPesewas === instalment.amountDuePesewas) {
    return 'paid';
  }
  if (instalment.dueDate < today) {
    return 'overdue';
  }
  return amountPaidPesewas > 0 ? 'partial' : 'pending';
}

/**
 * @param {Agreement} agreement
 * @param {string} today
 * @returns {{seq: number, dueDate: string, amountDuePesewas: number, amountPaidPesewas: number,
 *   status: 'paid' | 'overdue' | 'partial' | 'pending'}[]}
 */
export function listInstalments(agreement, today) {
  let unallocatedPesewas = agreement.totalPaidPesewas;
  return buildSchedule(agreement).instalments.map(instalment => {
    const amountPaidPesewas = Math.min(
      unallocatedPesewas,
      instalment.amountDuePesewas,
    );
    unallocatedPesewas -= amountPaidPesewas;
    const status = getInstalmentStatus(instalment, amountPaidPesewas, today);
    return {...instalment, amountPaidPesewas, status};
  });
}
