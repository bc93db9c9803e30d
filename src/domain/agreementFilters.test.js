import {filterOpenAgreements} from './agreementFilters';
import {addDaysToDate} from './dates';
import {createLedgerState} from './ledger';

const TODAY = '2027-02-15';
const GRACE_DAYS = 7;

function createAgreement(daysLate, fields) {
  const terms = {
    cashPricePesewas: 120_000,
    depositPesewas: 0,
    markupBasisPoints: 0,
    instalmentCount: 6,
    frequency: 'monthly',
    firstDueDate: addDaysToDate(TODAY, -daysLate),
  };
  return {...terms, ...createLedgerState(terms, GRACE_DAYS), ...fields};
}

test.each([
  ['active', [7, 1, 0]],
  ['delinquent', [91, 90, 61, 60, 31, 30, 8]],
  ['late1', [7, 1]],
  ['late8', [30, 8]],
  ['late31', [60, 31]],
  ['late61', [90, 61]],
  ['late91', [91]],
])('%s keeps the agreements with daysLate %j', (filter, expected) => {
  const agreements = [0, 1, 7, 8, 30, 31, 60, 61, 90, 91].map(daysLate =>
    createAgreement(daysLate),
  );

  const actual = filterOpenAgreements(agreements, filter, TODAY);

  expect(actual.map(entry => entry.summary.daysLate)).toEqual(expected);
});

test('leaves out cancelled and completed agreements', () => {
  const agreements = [
    createAgreement(10, {cancelledAt: '2027-02-10T09:00:00Z'}),
    createAgreement(10, {totalPaidPesewas: 120_000}),
  ];

  expect(filterOpenAgreements(agreements, 'open', TODAY)).toEqual([]);
});
