import {buildAgreement, buildPayment} from '../../dev/testing/sampleRecords';
import {listMoneyReceived} from './history';

test('lists the deposit after later payments', () => {
  const expected = [
    {amountPesewas: 30_000},
    {kind: 'deposit', amountPesewas: 20_000},
  ];

  expect(listMoneyReceived([buildAgreement()], [buildPayment()])).toMatchObject(
    expected,
  );
});

test('omits a deposit of 0', () => {
  expect(listMoneyReceived([buildAgreement({depositPesewas: 0})], [])).toEqual(
    [],
  );
});

test('voids the deposit of a sale entered by mistake', () => {
  const cancelledAt = '2027-01-11T09:00:00Z';
  const agreement = buildAgreement({cancelledAt, cancelOutcome: 'mistake'});

  expect(listMoneyReceived([agreement], [])).toMatchObject([
    {voidedAt: cancelledAt},
  ]);
});

test('joins the deposit and opening amount of an existing agreement', () => {
  const agreement = buildAgreement({openingPaidPesewas: 40_000});
  const expected = [{kind: 'opening', amountPesewas: 60_000}];

  expect(listMoneyReceived([agreement], [])).toMatchObject(expected);
});
