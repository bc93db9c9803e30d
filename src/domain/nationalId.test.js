import {normalizeNationalId} from './nationalId';

test.each([
  ['gha1234567890', 'GHA-123456789-0'],
  ['GHA 123456789 - 0', 'GHA-123456789-0'],
  [' Voter 55-a ', 'Voter 55-a'],
])('normalizeNationalId(%p) returns %p', (text, expected) => {
  expect(normalizeNationalId(text)).toBe(expected);
});
