import {getAgreementStatus, getBalance, isAgreementOpen} from './ledger';
import {sumAmounts} from './money';

/** @typedef {import('../services/api/schema').components['schemas']['Agreement']} Agreement */

export const CANCEL_OUTCOMES = [
  'mistake',
  'returned',
  'repossessed',
  'written_off',
];

const STATUS_ORDER = ['delinquent', 'active', 'completed', 'cancelled'];

/** @type {(agreement: Agreement) => boolean} True when it was imported or copied from a paper book. */
export function isExistingAgreement(agreement) {
  return agreement.openingPaidPesewas !== undefined;
}

/** @type {(agreement: Agreement) => boolean} True when half or more of the total is paid, deposit included. */
export function hasProtectedGoods(agreement) {
  const paidPesewas = agreement.depositPesewas + agreement.totalPaidPesewas;
  return paidPesewas * 2 >= agreement.totalPayablePesewas;
}

/** @type {(agreements: Agreement[], today: string) => Agreement[]} By urgency of status, then newest first. */
export function sortAgreements(agreements, today) {
  const getRank = agreement =>
    STATUS_ORDER.indexOf(getAgreementStatus(agreement, today));
  return [...agreements].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/**
 * @param {Agreement[]} agreements One customer's agreements.
 * @param {string} today
 * @returns {{balancePesewas: number, status: import('./ledger').AgreementStatus | null}} status is the most urgent one.
 */
export function summarizeCustomer(agreements, today) {
  const statuses = agreements.map(item => getAgreementStatus(item, today));
  return {
    balancePesewas: sumAmounts(agreements.filter(isAgreementOpen), getBalance),
    status: STATUS_ORDER.find(status => statuses.includes(status)) ?? null,
  };
}
