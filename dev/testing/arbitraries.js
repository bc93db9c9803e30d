import fc from 'fast-check';
import {
  MAX_AMOUNT_PESEWAS,
  MAX_INSTALMENT_COUNT,
  MAX_MARKUP_BASIS_POINTS,
} from '../../src/constants/limits';
import {addDaysToDate} from '../../src/domain/dates';
import {FREQUENCIES, hasValidInstalments} from '../../src/domain/schedule';

export const PROPERTY_OPTIONS = {seed: 20270210, numRuns: 300};

/** Generates valid terms with at most maxInstalmentCount instalments. */
export function createTermsArbitrary(
  maxInstalmentCount = MAX_INSTALMENT_COUNT,
) {
  return fc
    .integer({min: 1, max: MAX_AMOUNT_PESEWAS})
    .chain(cashPricePesewas =>
      fc.record({
        cashPricePesewas: fc.constant(cashPricePesewas),
        depositPesewas: fc.integer({min: 0, max: cashPricePesewas}),
        markupBasisPoints: fc.integer({min: 0, max: MAX_MARKUP_BASIS_POINTS}),
        instalmentCount: fc.integer({min: 1, max: maxInstalmentCount}),
        frequency: fc.constantFrom(...FREQUENCIES),
        firstDueDate: fc
          .integer({min: 0, max: 800})
          .map(dayCount => addDaysToDate('2027-01-01', dayCount)),
      }),
    )
    .filter(hasValidInstalments);
}
