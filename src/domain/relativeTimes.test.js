import {
  formatDateRange,
  formatDayTitle,
  formatTimeAgo,
  groupByDay,
} from './relativeTimes';

const TODAY = '2027-02-15';
const NOW = '2027-02-15T09:00:00Z';

test.each([
  ['2027-02-15', 'Today'],
  ['2027-02-14', 'Yesterday'],
  ['2027-02-13', 'Saturday, 13 Feb'],
  ['2026-12-31', 'Thursday, 31 Dec 2026'],
  ['2027-02-16', 'Tuesday, 16 Feb'],
])('titles %s as %s', (date, expected) => {
  expect(formatDayTitle(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-02-15T09:05:00Z', 'just now'],
  ['2027-02-15T08:59:01Z', 'just now'],
  ['2027-02-15T08:49:00Z', '11 minutes ago'],
  ['2027-02-15T07:01:00Z', '1 hour ago'],
  ['2027-02-12T09:00:00Z', '3 days ago'],
])('describes %s as %s', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});

test.each([
  ['2027-02-15', '2027-02-15', '15 Feb'],
  ['2026-11-30', '2027-02-15', '30 Nov to 15 Feb'],
  ['2026-02-01', '2027-02-15', '1 Feb 2026 to 15 Feb'],
  ['2026-03-01', '2026-03-31', '1 Mar to 31 Mar 2026'],
])('formats the range %s to %s as %s', (from, to, expected) => {
  expect(formatDateRange({from, to}, TODAY)).toBe(expected);
});

test('groups records by their date in Accra', () => {
  const times = ['2027-02-15T00:00:00Z', '2027-02-15T00:30:00+01:00'];

  const actual = groupByDay(times, time => time, TODAY);

  expect(actual).toEqual([
    {key: '2027-02-15', title: 'Today', items: [times[0]]},
    {key: '2027-02-14', title: 'Yesterday', items: [times[1]]},
  ]);
});
