import {isAgreementOpen, summarizeAgreement} from './ledger';

/** @typedef {import('./ledger').Agreement} Agreement */

function createBandFilter(minDaysLate, maxDaysLate) {
  return ({daysLate}) => daysLate >= minDaysLate && daysLate <= maxDaysLate;
}

const FILTERS = {
  open: () => true,
  active: ({status}) => status === 'active',
  delinquent: ({status}) => status === 'delinquent',
  late1: createBandFilter(1, 7),
  late8: createBandFilter(8, 30),
  late31: createBandFilter(31, 60),
  late61: createBandFilter(61, 90),
  late91: createBandFilter(91, Infinity),
};

/** @type {(band: {minDaysLate: number}) => keyof FILTERS} The filter for a band of the arrears report. */
export function getBandFilter(band) {
  return `late${band.minDaysLate}`;
}

/**
 * @param {Agreement[]} agreements
 * @param {keyof FILTERS} filter
 * @param {string} today
 * @returns {{agreement: Agreement, summary: import('./ledger').AgreementSummary}[]}
 *   The open agreements that match: most days late first, then largest balance.
 */
export function filterOpenAgreements(agreements, filter, today) {
  return agreements
    .filter(isAgreementOpen)
    .map(agreement => ({
      agreement,
      summary: summarizeAgreement(agreement, today),
    }))
    .filter(({summary}) => FILTERS[filter](summary))
    .sort(
      ({summary: first}, {summary: second}) =>
        second.daysLate - first.daysLate ||
        second.balancePesewas - first.balancePesewas,
    );
}
