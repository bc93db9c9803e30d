import {buildAgreement, buildPayment} from '../../dev/testing/sampleRecords';
import {
  buildReceiptText,
  buildStatementText,
  summarizeAfterPayment,
} from './receipt';

const PARTIES = {
  firm: {name: 'Adom Appliances'},
  customer: {fullName: 'Ama Serwaa'},
};

function buildText(paymentFields) {
  const payment = buildPayment(paymentFields);
  const agreement = buildAgreement({totalPaidPesewas: payment.amountPesewas});
  const summary = summarizeAfterPayment(agreement, payment, [payment]);
  return buildReceiptText({...PARTIES, agreement, payment, summary});
}

describe('buildReceiptText', () => {
  test('names the firm, goods, amount, balance and next due date', () => {
    const expected = [
      'Adom Appliances: receipt KM202702150001',
      'Received GHS 300.00 from Ama Serwaa (Cash) on 15 Feb 2027, 10:42.',
      'For: Fridge',
      'Balance: GHS 900.00',
      'Next due: GHS 100.00 on 10 Mar 2027',
    ];

    expect(buildText().split('\n')).toEqual(expected);
  });

  test('states the arrears that remain', () => {
    expect(buildText({amountPesewas: 5000})).toContain(
      'Overdue: GHS 150.00 since 10 Feb 2027',
    );
  });

  test('says that the last payment completes the agreement', () => {
    expect(buildText({amountPesewas: 120_000})).toContain('Paid in full.');
  });

  test('marks a voided payment', () => {
    expect(buildText({voidedAt: '2027-02-16T09:00:00Z'})).toContain('VOIDED');
  });
});

test('buildStatementText gives the balance and the payments that are not voided', () => {
  const text = buildStatementText({
    ...PARTIES,
    agreements: [buildAgreement({totalPaidPesewas: 30_000})],
    payments: [
      buildPayment(),
      buildPayment({amountPesewas: 500, voidedAt: '2027-02-16T09:00:00Z'}),
    ],
    today: '2027-02-20',
  });
  const expected = [
    'Adom Appliances: statement for Ama Serwaa, 20 Feb 2027',
    'Fridge: paid GHS 500.00 of GHS 1,400.00',
    'Balance: GHS 900.00',
    'Next due: GHS 100.00 on 10 Mar 2027',
    'Latest payments:',
    '15 Feb 2027: GHS 300.00',
    '10 Jan 2027: GHS 200.00',
  ];

  expect(text.split('\n')).toEqual(expected);
});

test('buildStatementText lists no payments while one is missing', () => {
  const text = buildStatementText({
    ...PARTIES,
    agreements: [buildAgreement({totalPaidPesewas: 45_000})],
    payments: [buildPayment({amountPesewas: 30_000})],
    today: '2027-02-20',
  });

  expect(text).not.toContain('Latest payments');
});
