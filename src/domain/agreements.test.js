import {buildAgreement} from '../../dev/testing/sampleRecords';
import {hasProtectedGoods} from './agreements';

test.each([
  [49_999, false],
  [50_000, true],
])(
  'hasProtectedGoods with a deposit of 20000 and totalPaidPesewas %p of 140000 is %p',
  (totalPaidPesewas, expected) => {
    expect(hasProtectedGoods(buildAgreement({totalPaidPesewas}))).toBe(
      expected,
    );
  },
);
