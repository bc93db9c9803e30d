import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';

// Business dates are YYYY-MM-DD strings in Africa/Accra, which is UTC all year.
// They compare correctly as strings.

export const DAY_MS = 86_400_000;

/**
 * date-fns reads local fields, so a business date becomes local noon, which no
 * daylight saving change skips.
 * @param {string} date
 * @returns {Date}
 */
export function toLocalDate(date) {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(+date.slice(0, 4), monthIndex, +date.slice(8, 10), 12);
}

/**
 * @param {Date} localDate
 * @returns {string} The calendar date of localDate in the phone's time zone.
 */
export function fromLocalDate(localDate) {
  const month = String(localDate.getMonth() + 1).padStart(2, '0');
  const day = String(localDate.getDate()).padStart(2, '0');
  return `${localDate.getFullYear()}-${month}-${day}`;
}

/**
 * @param {number | string} time Epoch milliseconds or an RFC 3339 time.
 * @returns {string} The date in Accra.
 */
export function getBusinessDate(time) {
  // Parsing is slow without a JIT, and a time in UTC already starts with its date.
  const isUtcText = typeof time === 'string' && time.endsWith('Z');
  return (isUtcText ? time : new Date(time).toISOString()).slice(0, 10);
}

/** @type {(date: string, dayCount: number) => string} */
export function addDaysToDate(date, dayCount) {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

/**
 * Clamps the day to the end of a shorter month.
 * @type {(date: string, monthCount: number) => string}
 */
export function addMonthsToDate(date, monthCount) {
  return fromLocalDate(addMonths(toLocalDate(date), monthCount));
}

/**
 * Negative when toDate is before fromDate.
 * @type {(fromDate: string, toDate: string) => number}
 */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/**
 * Counts month boundaries and ignores the day of the month.
 * @type {(fromDate: string, toDate: string) => number}
 */
export function countMonthsBetween(fromDate, toDate) {
  const yearCount = toDate.slice(0, 4) - fromDate.slice(0, 4);
  return yearCount * 12 + (toDate.slice(5, 7) - fromDate.slice(5, 7));
}

/** @type {(date: string) => string} The Monday on or before date. */
export function getWeekStart(date) {
  return fromLocalDate(startOfISOWeek(toLocalDate(date)));
}

/** @type {(date: string) => string} */
export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** @type {(date: string) => string} */
export function getMonthEnd(date) {
  return fromLocalDate(endOfMonth(toLocalDate(date)));
}

/** @type {(date: string) => string} For example `31 Jan 2027`. */
export function formatDate(date) {
  return format(toLocalDate(date), 'd MMM yyyy');
}

/**
 * For example `31 Jan`. With today, a date in another year keeps its year.
 * @type {(date: string, today?: string) => string}
 */
export function formatShortDate(date, today = date) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return isSameYear ? format(toLocalDate(date), 'd MMM') : formatDate(date);
}

/** @type {(date: string) => string} For example `Monday, 15 February`. */
export function formatLongDate(date) {
  return format(toLocalDate(date), 'EEEE, d MMMM');
}

/** @type {(date: string) => string} For example `February 2027`. */
export function formatMonth(date) {
  return format(toLocalDate(date), 'MMMM yyyy');
}

/** @type {(time: number | string) => string} The time in Accra, for example `14:05`. */
export function formatTime(time) {
  return new Date(time).toISOString().slice(11, 16);
}

/** @type {(time: number | string) => string} For example `15 Feb 2027, 14:05`. */
export function formatDateTime(time) {
  return `${formatDate(getBusinessDate(time))}, ${formatTime(time)}`;
}
