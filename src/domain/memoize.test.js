import {memoizeByRecord} from './memoize';

const record = {id: 'a'};
const listArguments = memoizeByRecord((...values) => values);

test('returns the same object for identical arguments', () => {
  const expected = listArguments(record, 1);

  expect(listArguments(record, 1)).toBe(expected);
});

test.each([
  ['another record', [{id: 'b'}, 1, 2]],
  ['another value', [record, 1, 3]],
  ['fewer arguments', [record, 1]],
  ['more arguments', [record, 1, 2, 3]],
])('computes again for %s', (_, expected) => {
  listArguments(record, 1, 2);

  expect(listArguments(...expected)).toEqual(expected);
});
