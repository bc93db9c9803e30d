import {buildPayment, buildPromise} from '../../dev/testing/sampleRecords';
import {getPromiseStatus} from './promises';

const PROMISE = buildPromise({
  promisePesewas: 30_000,
  agreementId: 'agreement-1',
});

test.each([
  ['the full amount on the date', {}, 'kept'],
  ['less than the amount', {amountPesewas: 29_999}, 'broken'],
  ['a payment after the date', {recordedAt: '2027-02-16T00:00:00Z'}, 'broken'],
  [
    'a payment before the promise',
    {recordedAt: '2027-02-12T08:00:00Z'},
    'broken',
  ],
  ['a voided payment', {voidedAt: '2027-02-15T12:00:00Z'}, 'broken'],
  ['a payment on another agreement', {agreementId: 'agreement-2'}, 'broken'],
])('getPromiseStatus after the date, with %s', (_, paymentFields, expected) => {
  const actual = getPromiseStatus(
    PROMISE,
    [buildPayment(paymentFields)],
    '2027-02-16',
  );

  expect(actual).toBe(expected);
});

test('an unpaid promise is open through its date', () => {
  expect(getPromiseStatus(PROMISE, [], '2027-02-15')).toBe('open');
});

test('any payment keeps a promise without promisePesewas', () => {
  const payments = [buildPayment({amountPesewas: 100})];

  expect(getPromiseStatus(buildPromise(), payments, '2027-02-16')).toBe('kept');
});
