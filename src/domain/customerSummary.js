import {STATUSES_BY_URGENCY} from './agreements';
import {sortItems} from './collections';
import {summarizeAgreement} from './ledger';
import {sumAmounts} from './money';

/**
 * Totals a customer's open agreements.
 * @param {import('./ledger').Agreement[]} agreements
 * @param {string} today
 * @returns {{status: import('./ledger').AgreementStatus | null, balancePesewas: number,
 *   arrearsPesewas: number, amountDuePesewas: number, daysLate: number,
 *   nextDue: {date: string, amountPesewas: number} | null, agreementCount: number, openAgreementCount: number}}
 */
export function summarizeCustomer(agreements, today) {
  const summaries = agreements.map(agreement =>
    summarizeAgreement(agreement, today),
  );
  const open = sortItems(
    summaries.filter(summary => summary.nextDue),
    summary => summary.nextDue.date,
  );
  const status = STATUSES_BY_URGENCY.find(candidate =>
    summaries.some(summary => summary.status === candidate),
  );
  return {
    status: status ?? null,
    balancePesewas: sumAmounts(open, summary => summary.balancePesewas),
    arrearsPesewas: sumAmounts(open, summary => summary.arrearsPesewas),
    amountDuePesewas: sumAmounts(open, summary => summary.amountDuePesewas),
    daysLate: open[0]?.daysLate ?? 0,
    nextDue: open[0]?.nextDue ?? null,
    agreementCount: agreements.length,
    openAgreementCount: open.length,
  };
}
