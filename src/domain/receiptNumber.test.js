import {formatReceiptNumber, parseReceiptNumber} from './receiptNumber';

test.each([
  ['Kofi Mensah', 'KM202702150010'],
  ['Efua Adwoa Ɔpɔku', 'EO202702150010'],
  ['kojo', 'K202702150010'],
  ['🙂', 'X202702150010'],
])('formatReceiptNumber for %p returns %p', (agentName, expected) => {
  expect(formatReceiptNumber(agentName, '2027-02-15', 10)).toBe(expected);
});

test('parseReceiptNumber returns the date and the sequence', () => {
  const expected = {date: '2027-02-15', sequence: 10};

  expect(parseReceiptNumber('KM202702150010')).toEqual(expected);
});

test('parseReceiptNumber returns null for another format', () => {
  expect(parseReceiptNumber('BOOK-17')).toBeNull();
});
