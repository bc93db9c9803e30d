import {getAgreementStatus} from './ledger';

/** @typedef {import('../services/api/schema').components['schemas']['Agreement']} Agreement */

export const STATUSES_BY_URGENCY = [
  'delinquent',
  'active',
  'completed',
  'cancelled',
];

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
    STATUSES_BY_URGENCY.indexOf(getAgreementStatus(agreement, today));
  return [...agreements].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
