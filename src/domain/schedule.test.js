import fc from 'fast-check';
import {
  createTermsArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import cases from '../../testdata/schedules.json';
import {sumAmounts} from './money';
import {buildSchedule, calculateFinancedAmount} from './schedule';

describe('buildSchedule', () => {
  test.each(cases.filter(({expected}) => !expected.error))(
    '$name',
    ({terms, expected}) => {
      const {totalPayablePesewas, instalments} = buildSchedule(terms);

      const actual = {
        totalPayablePesewas,
        dueDates: instalments.map(item => item.dueDate),
        amountsDuePesewas: instalments.map(item => item.amountDuePesewas),
      };
      expect(actual).toEqual(expected);
    },
  );

  test.each(cases.filter(({expected}) => expected.error))(
    '$name',
    ({terms, expected}) => {
      expect(() => buildSchedule(terms)).toThrow(
        expect.objectContaining({code: expected.error}),
      );
    },
  );

  test('returns instalments that sum to totalPayablePesewas less the deposit', () => {
    const property = fc.property(createTermsArbitrary(), terms => {
      const {totalPayablePesewas, instalments} = buildSchedule(terms);

      const actual = sumAmounts(instalments, item => item.amountDuePesewas);
      expect(actual).toBe(totalPayablePesewas - terms.depositPesewas);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('calculateFinancedAmount equals the BigInt calculation', () => {
  const property = fc.property(createTermsArbitrary(), terms => {
    const principal = BigInt(terms.cashPricePesewas - terms.depositPesewas);
    const factor = BigInt(10_000 + terms.markupBasisPoints);
    const expected = Number((principal * factor + 5000n) / 10_000n);

    expect(calculateFinancedAmount(terms)).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
