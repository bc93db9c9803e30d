import {buildAgreement, buildPayment} from '../../dev/testing/sampleRecords';
import {summarizeAgreement} from './ledger';
import {
  findPaymentWarning,
  getTotalPaidAfter,
  hasAllPayments,
  previewAllocation,
} from './payments';

const TODAY = '2027-02-15';

describe('findPaymentWarning', () => {
  const summary = summarizeAgreement(buildAgreement(), TODAY);

  test.each([
    ['exactly 5 times the amount due', 100_000, [], undefined],
    ['over 5 times the amount due', 100_001, [], 'large'],
    ['a repeat on the same day', 30_000, [buildPayment()], 'repeat'],
    [
      'a repeat of a voided payment',
      30_000,
      [buildPayment({voidedAt: '2027-02-15T11:00:00Z'})],
      undefined,
    ],
    [
      'a repeat of an earlier day',
      30_000,
      [buildPayment({recordedAt: '2027-02-14T23:59:00Z'})],
      undefined,
    ],
  ])('with %s', (_, amountPesewas, customerPayments, expected) => {
    const warning = findPaymentWarning({
      amountPesewas,
      summary,
      customerPayments,
      today: TODAY,
    });

    expect(warning?.kind).toBe(expected);
  });
});

test('previewAllocation returns only the instalments that change', () => {
  const agreement = buildAgreement({totalPaidPesewas: 30_000});
  const expected = [
    {seq: 2, amountPaidPesewas: 20_000},
    {seq: 3, amountPaidPesewas: 5000},
  ];

  expect(previewAllocation(agreement, 15_000, TODAY)).toMatchObject(expected);
});

describe('getTotalPaidAfter', () => {
  const agreement = buildAgreement({totalPaidPesewas: 50_000});
  const payment = buildPayment();

  test('excludes later payments', () => {
    const laterPayment = buildPayment({
      amountPesewas: 20_000,
      recordedAt: '2027-03-01T09:00:00Z',
    });

    expect(getTotalPaidAfter(agreement, payment, [payment, laterPayment])).toBe(
      30_000,
    );
  });

  test('counts an unsynced payment last when the clock was set back', () => {
    const newPayment = buildPayment({
      amountPesewas: 20_000,
      recordedAt: '2027-01-20T09:00:00Z',
      isPending: true,
    });

    expect(
      getTotalPaidAfter(agreement, newPayment, [payment, newPayment]),
    ).toBe(50_000);
  });
});

test.each([
  [{totalPaidPesewas: 30_000}, true],
  [{totalPaidPesewas: 45_000}, false],
  [{totalPaidPesewas: 45_000, openingPaidPesewas: 15_000}, true],
])('hasAllPayments of %j with 300.00 in payments is %s', (fields, expected) => {
  const payments = [
    buildPayment({amountPesewas: 30_000}),
    buildPayment({amountPesewas: 500, voidedAt: '2027-02-16T09:00:00Z'}),
    buildPayment({amountPesewas: 700, agreementId: 'agreement-2'}),
  ];

  expect(hasAllPayments(buildAgreement(fields), payments)).toBe(expected);
});
