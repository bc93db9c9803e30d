import {officeStrings} from '../constants/strings/office';

/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

const WORKER_ORDERS = {
  collected: worker => -worker.collectedThisMonthPesewas,
  sales: worker => -worker.salesThisMonthCount,
  onTime: worker => -(worker.onTimeRate ?? -1),
  tasks: worker => -worker.openTaskCount,
  lastSync: worker => Date.parse(worker.lastSyncAt) || 0,
  name: () => 0,
};

/**
 * @param {number | null} rate From 0 to 1.
 * @param {number} [decimalCount]
 * @returns {string} For example `8.4%`, or a dash when there is no rate.
 */
export function formatRate(rate, decimalCount = 0) {
  return rate === null
    ? officeStrings.noRate
    : `${Number((rate * 100).toFixed(decimalCount))}%`;
}

/** @type {(trend: Schemas['DatedRate'][]) => number} Percentage points from the first rate to the last. */
export function getRateChange(trend) {
  const change = trend.length > 1 ? trend.at(-1).rate - trend[0].rate : 0;
  return Number((change * 100).toFixed(1));
}

/** @type {(days: Schemas['DatedAmount'][]) => Schemas['DatedAmount'][]} The running total at each date. */
export function accumulateAmounts(days) {
  let totalPesewas = 0;
  return days.map(({date, amountPesewas}) => {
    totalPesewas += amountPesewas;
    return {date, amountPesewas: totalPesewas};
  });
}

/**
 * @param {Schemas['Worker'][]} workers
 * @param {keyof WORKER_ORDERS} order
 * @returns {Schemas['Worker'][]} Deactivated users last; ties by name.
 */
export function sortWorkers(workers, order) {
  const getSortValue = WORKER_ORDERS[order];
  return [...workers].sort(
    (first, second) =>
      (second.status === 'active') - (first.status === 'active') ||
      getSortValue(first) - getSortValue(second) ||
      first.name.localeCompare(second.name),
  );
}
