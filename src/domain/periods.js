import {
  addDaysToDate,
  addMonthsToDate,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from './dates';

/** @typedef {{from: string, to: string}} DateRange */

/** The range that the server uses when it is given none. */
export const DEFAULT_PERIOD = 'last12Weeks';

function getLastWeeks(weekCount, today) {
  const from = addDaysToDate(getWeekStart(today), -7 * (weekCount - 1));
  return {from, to: today};
}

/** @type {(date: string, today: string) => DateRange} The month of date, up to today. */
export function getMonthRange(date, today) {
  const monthEnd = getMonthEnd(date);
  return {from: getMonthStart(date), to: monthEnd < today ? monthEnd : today};
}

const PERIODS = {
  last12Weeks: today => getLastWeeks(12, today),
  last26Weeks: today => getLastWeeks(26, today),
  thisMonth: today => getMonthRange(today, today),
  lastMonth: today => getMonthRange(addMonthsToDate(today, -1), today),
  thisYear: today => ({from: `${today.slice(0, 4)}-01-01`, to: today}),
};

/**
 * @param {keyof PERIODS | DateRange} period A named period, or chosen dates.
 * @param {string} today
 * @returns {DateRange}
 */
export function getPeriodRange(period, today) {
  return typeof period === 'string' ? PERIODS[period](today) : period;
}
