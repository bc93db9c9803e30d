import fc from 'fast-check';
import {
  createTermsArbitrary,
  PROPERTY_OPTIONS,
} from '../../dev/testing/arbitraries';
import cases from '../../testdata/ledgers.json';
import {addDaysToDate, countDaysBetween} from './dates';
import {
  applyPayment,
  createLedgerState,
  getAgreementStatus,
  listInstalments,
  summarizeAgreement,
} from './ledger';
import {sumAmounts} from './money';
import {buildSchedule, calculateFinancedAmount} from './schedule';

const SIMULATED_DAY_COUNT = 120;
const TERMS = cases[0].terms;

function buildAgreement(terms, graceDays, payments) {
  const state = [...payments]
    .sort((first, second) => first.date.localeCompare(second.date))
    .reduce(
      (current, payment) => applyPayment(current, payment, terms, graceDays),
      createLedgerState(terms, graceDays),
    );
  return {...terms, ...state};
}

const ledgerArbitrary = createTermsArbitrary(12).chain(terms => {
  const dateArbitrary = fc
    .integer({min: -10, max: SIMULATED_DAY_COUNT})
    .map(dayCount => addDaysToDate(terms.firstDueDate, dayCount));
  const [firstInstalment] = buildSchedule(terms).instalments;
  const amountArbitrary = fc.oneof(
    fc.constant(firstInstalment?.amountDuePesewas ?? 1),
    fc.integer({min: 1, max: 1 + (calculateFinancedAmount(terms) >>> 2)}),
  );
  return fc.record({
    terms: fc.constant(terms),
    graceDays: fc.integer({min: 0, max: 14}),
    today: dateArbitrary,
    payments: fc.array(
      fc.record({date: dateArbitrary, amountPesewas: amountArbitrary}),
    ),
  });
});

// Follows the status transitions one day at a time, without delinquentFromDate.
function simulateStatus({terms, graceDays, payments, today}) {
  const {instalments} = buildSchedule(terms);
  const findOldestUnpaid = paidPesewas => {
    let duePesewas = 0;
    return instalments.find(item => {
      duePesewas += item.amountDuePesewas;
      return duePesewas > paidPesewas;
    });
  };
  let status = 'active';
  let paidPesewas = 0;
  let date = addDaysToDate(terms.firstDueDate, -10);
  for (; date <= today; date = addDaysToDate(date, 1)) {
    const atDayStart = findOldestUnpaid(paidPesewas);
    if (atDayStart && countDaysBetween(atDayStart.dueDate, date) > graceDays) {
      status = 'delinquent';
    }
    paidPesewas += sumAmounts(payments.filter(item => item.date === date));
    const atDayEnd = findOldestUnpaid(paidPesewas);
    if (!atDayEnd) {
      return 'completed';
    }
    if (atDayEnd.dueDate >= date) {
      status = 'active';
    }
  }
  return status;
}

describe('applyPayment', () => {
  test.each(cases)(
    '$name',
    ({terms, graceDays, asOfDate, payments, expected}) => {
      const validPayments = payments.filter(payment => !payment.isVoided);
      const agreement = buildAgreement(terms, graceDays, validPayments);

      const summary = summarizeAgreement(agreement, asOfDate);
      const instalments = listInstalments(agreement, asOfDate);

      const actual = {
        status: summary.status,
        balancePesewas: summary.balancePesewas,
        creditPesewas: summary.creditPesewas,
        delinquentFromDate: agreement.delinquentFromDate,
        amountsPaidPesewas: instalments.map(item => item.amountPaidPesewas),
        instalmentStatuses: instalments.map(item => item.status),
      };
      expect(actual).toEqual(expected);
    },
  );

  test('gives the status of a day-by-day simulation', () => {
    const property = fc.property(ledgerArbitrary, ledger => {
      const {terms, graceDays, today} = ledger;
      const payments = ledger.payments.filter(item => item.date <= today);
      const agreement = buildAgreement(terms, graceDays, payments);

      expect(getAgreementStatus(agreement, today)).toBe(simulateStatus(ledger));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('createLedgerState starts after the instalments that the opening amount covers', () => {
  const expected = {totalPaidPesewas: 50000, delinquentFromDate: '2027-04-18'};

  expect(createLedgerState(TERMS, 7, 50000)).toEqual(expected);
});

describe('summarizeAgreement', () => {
  test('equals the sums over listInstalments', () => {
    const property = fc.property(ledgerArbitrary, ledger => {
      const {terms, graceDays, payments, today} = ledger;
      const agreement = buildAgreement(terms, graceDays, payments);
      const instalments = listInstalments(agreement, today);
      const sumUnpaid = isIncluded =>
        sumAmounts(
          instalments.filter(isIncluded),
          item => item.amountDuePesewas - item.amountPaidPesewas,
        );
      const expected = {
        balancePesewas: sumUnpaid(() => true),
        amountDuePesewas: sumUnpaid(item => item.dueDate <= today),
        arrearsPesewas: sumUnpaid(item => item.dueDate < today),
        oldestUnpaidDueDate:
          instalments.find(item => item.status !== 'paid')?.dueDate ?? null,
      };

      expect(summarizeAgreement(agreement, today)).toMatchObject(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('has nothing due on a cancelled agreement', () => {
    const agreement = {
      ...buildAgreement(TERMS, 7, []),
      cancelledAt: '2027-03-01T09:00:00Z',
    };
    const expected = {status: 'cancelled', amountDuePesewas: 0, nextDue: null};

    expect(summarizeAgreement(agreement, '2027-05-01')).toMatchObject(expected);
  });
});
