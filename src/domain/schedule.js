import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  countMonthsBetween,
} from './dates';
import {divideHalfUp} from './money';

/**
 * @typedef {object} Terms
 * @property {number} cashPricePesewas
 * @property {number} depositPesewas
 * @property {number} markupBasisPoints
 * @property {number} instalmentCount
 * @property {'weekly' | 'monthly'} frequency
 * @property {string} firstDueDate
 */

/**
 * @typedef {object} Pricing
 * @property {number} financedPesewas The sum of the instalments.
 * @property {number} totalPayablePesewas financedPesewas plus the deposit.
 * @property {number} instalmentCount 0 when nothing is financed.
 * @property {number} instalmentPesewas
 * @property {number} lastInstalmentPesewas
 */

export const FREQUENCIES = ['weekly', 'monthly'];

const BASIS_POINTS_PER_UNIT = 10_000;

// Thousands of agreements share a few hundred first due dates, and date-fns is slow without a JIT.
const dueDateCaches = {weekly: new Map(), monthly: new Map()};

/** @type {(terms: Terms) => number} The amount owed after the deposit, markup included. */
export function calculateFinancedAmount(terms) {
  return divideHalfUp(
    (terms.cashPricePesewas - terms.depositPesewas) *
      (BASIS_POINTS_PER_UNIT + terms.markupBasisPoints),
    BASIS_POINTS_PER_UNIT,
  );
}

/** @type {(terms: Terms) => Pricing} */
export function calculatePricing(terms) {
  const financedPesewas = calculateFinancedAmount(terms);
  const instalmentPesewas = divideHalfUp(
    financedPesewas,
    terms.instalmentCount,
  );
  return {
    financedPesewas,
    totalPayablePesewas: financedPesewas + terms.depositPesewas,
    instalmentCount: financedPesewas === 0 ? 0 : terms.instalmentCount,
    instalmentPesewas,
    lastInstalmentPesewas:
      financedPesewas - instalmentPesewas * (terms.instalmentCount - 1),
  };
}

/** @type {(terms: Terms) => boolean} False when an instalment would be under one pesewa. */
export function hasValidInstalments(terms) {
  const pricing = calculatePricing(terms);
  return (
    pricing.instalmentCount === 0 ||
    (pricing.instalmentPesewas > 0 && pricing.lastInstalmentPesewas > 0)
  );
}

/** @type {(terms: Terms, index: number) => string} index is zero-based. */
export function getDueDate({frequency, firstDueDate}, index) {
  const cache = dueDateCaches[frequency];
  let dueDates = cache.get(firstDueDate);
  if (!dueDates) {
    dueDates = [];
    cache.set(firstDueDate, dueDates);
  }
  dueDates[index] ??=
    frequency === 'weekly'
      ? addDaysToDate(firstDueDate, index * 7)
      : addMonthsToDate(firstDueDate, index);
  return dueDates[index];
}

/** @type {(terms: Terms, date: string) => number} Instalments with dueDate <= date. */
export function countInstalmentsDueBy(terms, date) {
  if (date < terms.firstDueDate) {
    return 0;
  }
  const index =
    terms.frequency === 'weekly'
      ? Math.floor(countDaysBetween(terms.firstDueDate, date) / 7)
      : countMonthsBetween(terms.firstDueDate, date);
  if (index >= terms.instalmentCount) {
    return terms.instalmentCount;
  }
  return getDueDate(terms, index) <= date ? index + 1 : index;
}

/** @type {(pricing: Pricing, count: number) => number} The sum of the first count instalments. */
export function sumInstalments(pricing, count) {
  return count >= pricing.instalmentCount
    ? pricing.financedPesewas
    : count * pricing.instalmentPesewas;
}

/**
 * @param {Terms} terms
 * @returns {Pricing & {instalments: {seq: number, dueDate: string, amountDuePesewas: number}[]}}
 * @throws {RangeError} With code `instalment_too_small`.
 */
export function buildSchedule(terms) {
  const pricing = calculatePricing(terms);
  if (!hasValidInstalments(terms)) {
    const message = `financedPesewas ${pricing.financedPesewas} over instalmentCount ${terms.instalmentCount} gives an instalment under 1 pesewa`;
    throw Object.assign(new RangeError(message), {
      code: 'instalment_too_small',
    });
  }
  const instalments = Array.from(
    {length: pricing.instalmentCount},
    (_, index) => ({
      seq: index + 1,
      dueDate: getDueDate(terms, index),
      amountDuePesewas:
        sumInstalments(pricing, index + 1) - sumInstalments(pricing, index),
    }),
  );
  return {...pricing, instalments};
}
