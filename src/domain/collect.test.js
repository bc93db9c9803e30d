import {
  buildAgreement,
  buildPayment,
  buildPromise,
} from '../../dev/testing/sampleRecords';
import {buildCollectList, filterCollectList} from './collect';

const TODAY = '2027-02-15';

function buildList(input) {
  return buildCollectList({
    agreements: [buildAgreement()],
    interactions: [],
    payments: [],
    today: TODAY,
    ...input,
  });
}

function buildAgreementDueOn(firstDueDate, fields) {
  return buildAgreement({
    id: firstDueDate,
    customerId: firstDueDate,
    firstDueDate,
    ...fields,
  });
}

test('lists an overdue agreement with its amount due and days late', () => {
  const expected = [{reason: 'overdue', amountPesewas: 20_000, daysLate: 5}];

  expect(buildList().entries).toMatchObject(expected);
});

test('orders the entries by days late', () => {
  const agreements = ['2027-02-15', '2027-01-20', '2027-02-10'].map(date =>
    buildAgreementDueOn(date),
  );

  const actual = buildList({agreements}).entries.map(entry => entry.id);

  expect(actual).toEqual(['2027-01-20', '2027-02-10', '2027-02-15']);
});

test('looks ahead 7 days', () => {
  const agreements = ['2027-02-23', '2027-02-22', '2027-02-16'].map(date =>
    buildAgreementDueOn(date),
  );

  const actual = buildList({agreements}).upcomingEntries.map(
    entry => entry.date,
  );

  expect(actual).toEqual(['2027-02-16', '2027-02-22']);
});

test('leaves out a cancelled agreement', () => {
  const agreements = [buildAgreement({cancelledAt: '2027-02-11T09:00:00Z'})];

  expect(buildList({agreements}).entries).toEqual([]);
});

test('asks for the promised amount on the promise date', () => {
  const interactions = [buildPromise({promisePesewas: 15_000})];
  const expected = [{reason: 'promised', amountPesewas: 15_000}];

  expect(buildList({interactions}).entries).toMatchObject(expected);
});

test('matches an overdue promise with the overdue filter', () => {
  const list = buildList({interactions: [buildPromise()]});

  expect(filterCollectList(list, 'overdue')).toHaveLength(1);
});

test('returns to the arrears once the promise is kept', () => {
  const list = buildList({
    agreements: [
      buildAgreement({totalPaidPesewas: 15_000, lastPaymentDate: TODAY}),
    ],
    interactions: [buildPromise({promisePesewas: 15_000})],
    payments: [buildPayment({amountPesewas: 15_000})],
  });
  const expected = [{reason: 'overdue', amountPesewas: 5000, outcome: 'paid'}];

  expect(list.entries).toMatchObject(expected);
});

test('uses the newer of two promises', () => {
  const interactions = [
    buildPromise(),
    buildPromise({
      promiseDate: '2027-02-18',
      createdAt: '2027-02-15T08:00:00Z',
    }),
  ];
  const expected = {
    entries: [{reason: 'overdue', outcome: 'promised'}],
    upcomingEntries: [{reason: 'promised', date: '2027-02-18'}],
  };

  expect(buildList({interactions})).toMatchObject(expected);
});

test('keeps an instalment that falls due before a later promise', () => {
  const list = buildList({
    agreements: [buildAgreement({firstDueDate: '2027-02-17'})],
    interactions: [buildPromise({promiseDate: '2027-03-01'})],
  });

  expect(list.upcomingEntries).toMatchObject([
    {reason: 'due', date: '2027-02-17'},
  ]);
});

test('moves a customer with an outcome today to the end', () => {
  const agreements = ['2027-01-20', '2027-02-15'].map(date =>
    buildAgreementDueOn(date),
  );
  const visit = {
    customerId: '2027-01-20',
    outcome: 'not_at_home',
    createdAt: '2027-02-15T08:00:00Z',
  };

  const {entries} = buildList({agreements, interactions: [visit]});

  expect(entries.map(entry => entry.outcome)).toEqual([null, 'not_at_home']);
});

test('counts a customer who paid and left the list in the progress', () => {
  const agreements = [
    buildAgreementDueOn('2027-02-10', {
      totalPaidPesewas: 20_000,
      lastPaymentDate: TODAY,
    }),
    buildAgreementDueOn('2027-02-15'),
  ];
  const expected = {customerCount: 2, paidCustomerCount: 1, duePesewas: 20_000};

  expect(buildList({agreements})).toMatchObject(expected);
});
