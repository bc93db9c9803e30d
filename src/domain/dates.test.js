import {
  addDaysToDate,
  countDaysBetween,
  formatDateTime,
  formatShortDate,
  getBusinessDate,
  getMonthEnd,
  getWeekStart,
} from './dates';

test('getBusinessDate returns the date in Accra for a time with an offset', () => {
  expect(getBusinessDate('2027-02-15T22:30:00-05:00')).toBe('2027-02-16');
});

test('formatDateTime returns the time in Accra', () => {
  expect(formatDateTime('2027-01-31T15:05:00+01:00')).toBe(
    '31 Jan 2027, 14:05',
  );
});

test('addDaysToDate crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier toDate', () => {
  expect(countDaysBetween('2027-04-01', '2027-03-01')).toBe(-31);
});

test('getWeekStart returns the preceding Monday for a Sunday', () => {
  expect(getWeekStart('2027-02-21')).toBe('2027-02-15');
});

test('getMonthEnd returns the last day of February', () => {
  expect(getMonthEnd('2027-02-03')).toBe('2027-02-28');
});

test.each([
  ['2027-03-10', '10 Mar'],
  ['2026-12-10', '10 Dec 2026'],
])('formatShortDate(%p) returns %p in 2027', (date, expected) => {
  expect(formatShortDate(date, '2027-02-15')).toBe(expected);
});
