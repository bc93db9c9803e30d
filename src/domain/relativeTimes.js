import {format} from 'date-fns/format';
import {timeStrings as strings} from '../constants/strings/office';
import {groupItems} from './collections';
import {
  countDaysBetween,
  formatShortDate,
  formatTime,
  getBusinessDate,
  toLocalDate,
} from './dates';

const MINUTE_MS = 60_000;

function getDayName(date, today) {
  return [strings.today, strings.yesterday][countDaysBetween(date, today)];
}

/** @type {(date: string, today: string) => string} For example `Yesterday` or `Saturday, 13 Feb`. */
export function formatDayTitle(date, today) {
  const weekday = format(toLocalDate(date), 'EEEE');
  return (
    getDayName(date, today) ?? `${weekday}, ${formatShortDate(date, today)}`
  );
}

/** @type {(time: string, today: string) => string} For example `Today, 08:15` or `13 Feb, 16:02`. */
export function formatMoment(time, today) {
  const date = getBusinessDate(time);
  const day = getDayName(date, today) ?? formatShortDate(date, today);
  return `${day}, ${formatTime(time)}`;
}

/** @type {(time: string, now: string) => string} For example `11 minutes ago`. */
export function formatTimeAgo(time, now) {
  const minuteCount = (Date.parse(now) - Date.parse(time)) / MINUTE_MS;
  const units = [
    ['day', minuteCount / 60 / 24],
    ['hour', minuteCount / 60],
    ['minute', minuteCount],
  ];
  const [unit, count] = units.find(entry => entry[1] >= 1) ?? [];
  return unit ? strings.ago(Math.floor(count), unit) : strings.justNow;
}

/** @type {(range: {from: string, to: string}, today: string) => string} For example `30 Nov to 15 Feb`. */
export function formatDateRange({from, to}, today) {
  const lastDate = formatShortDate(to, today);
  // Within a year's span, the start's year follows from the end's.
  const isShort = countDaysBetween(from, to) < 330;
  const firstDate = formatShortDate(from, isShort ? from : today);
  return from === to ? lastDate : strings.range(firstDate, lastDate);
}

/**
 * @template T
 * @param {T[]} records
 * @param {(record: T) => string} getTime
 * @param {string} today
 * @returns {{key: string, title: string, items: T[]}[]} One section a business date, which is its key.
 */
export function groupByDay(records, getTime, today) {
  const groups = groupItems(records, record =>
    getBusinessDate(getTime(record)),
  );
  return [...groups].map(([date, items]) => ({
    key: date,
    title: formatDayTitle(date, today),
    items,
  }));
}
