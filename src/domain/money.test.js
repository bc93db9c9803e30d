import fc from 'fast-check';
import {PROPERTY_OPTIONS} from '../../dev/testing/arbitraries';
import {MAX_AMOUNT_PESEWAS} from '../constants/limits';
import {
  abbreviateAmount,
  formatAmount,
  formatMoney,
  formatPercent,
  parseAmount,
  parsePercent,
} from './money';

describe('parseAmount', () => {
  test.each([
    ['1,200', 120000],
    ['1200.5', 120050],
    ['12,50', 1250],
    ['1 200.50', 120050],
    ['.5', 50],
    ['300.', 30000],
    ['19.99', 1999],
    ['GHS 1,234,567.89', 123456789],
    ['GH₵20', 2000],
    ['gh¢ 20', 2000],
    ['GHC20', 2000],
    ['Ghc. 20', 2000],
    [' ₵ 20 ', 2000],
  ])('reads %p as %p', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    '',
    '.',
    'GHS',
    '-5',
    '1e3',
    '1.200',
    '0,500',
    '1,20,000',
    '₵.50',
  ])('rejects %p', text => {
    expect(parseAmount(text)).toBeNull();
  });

  test('inverts formatMoney', () => {
    const property = fc.property(fc.nat(MAX_AMOUNT_PESEWAS), expected => {
      expect(parseAmount(formatMoney(expected))).toBe(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  [0, '0.00'],
  [5, '0.05'],
  [123450, '1,234.50'],
  [-123456789, '-1,234,567.89'],
])('formatAmount(%p) returns %p', (pesewas, expected) => {
  expect(formatAmount(pesewas)).toBe(expected);
});

test.each([
  [0, '0'],
  [95000, '950'],
  [1250000, '12.5k'],
  [99999900, '1M'],
  [123456789, '1.2M'],
])('abbreviateAmount(%p) returns %p', (pesewas, expected) => {
  expect(abbreviateAmount(pesewas)).toBe(expected);
});

test('parsePercent reads a decimal comma and a percent sign', () => {
  expect(parsePercent('12,5 %')).toBe(1250);
});

test.each([
  [0, '0'],
  [1250, '12.5'],
  [1205, '12.05'],
  [20000, '200'],
])('formatPercent(%p) returns %p', (basisPoints, expected) => {
  expect(formatPercent(basisPoints)).toBe(expected);
});
