import {getPeriodRange} from './periods';

const TODAY = '2027-02-17';

test.each([
  ['last12Weeks', {from: '2026-11-30', to: TODAY}],
  ['last26Weeks', {from: '2026-08-24', to: TODAY}],
  ['thisMonth', {from: '2027-02-01', to: TODAY}],
  ['lastMonth', {from: '2027-01-01', to: '2027-01-31'}],
  ['thisYear', {from: '2027-01-01', to: TODAY}],
])('resolves %s to its dates', (period, expected) => {
  expect(getPeriodRange(period, TODAY)).toEqual(expected);
});

test('resolves lastMonth to February on 31 March', () => {
  const actual = getPeriodRange('lastMonth', '2027-03-31');

  expect(actual).toEqual({from: '2027-02-01', to: '2027-02-28'});
});
