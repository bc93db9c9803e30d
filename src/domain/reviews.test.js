import {explainResolution, explainReview, listResolutions} from './reviews';

test.each([
  ['overpayment', 'payment', ['accept', 'refunded', 'void']],
  ['void_requested', 'payment', ['accept', 'void']],
  ['recorded_after_deactivation', 'payment', ['accept', 'refunded', 'void']],
  ['recorded_after_deactivation', 'customer', ['accept', 'void']],
])('offers the resolutions of %s on a %s', (kind, entity, expected) => {
  expect(listResolutions({kind, entity})).toEqual(expected);
});

test('explains a rejected payment without the technical message', () => {
  const actual = explainReview({
    kind: 'rejected_payment',
    agentName: 'Kofi Mensah',
    rejection: {code: 'not_found', message: 'agreementId is unknown'},
  });

  expect(actual).toBe(
    'Kofi Mensah took this money, but its customer or sale has not reached the office. It does not count yet.',
  );
});

test('says that accepting a rejected payment adds it to the ledger', () => {
  const actual = explainResolution({kind: 'rejected_payment'}, 'accept');

  expect(actual).toBe(
    'The record is added to your books and counts from now on.',
  );
});
