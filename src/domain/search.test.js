import {searchCustomers} from './search';

const CUSTOMERS = [
  {fullName: 'Efua Ɔpɔku', phone: '0270000109', nationalId: 'GHA-123456789-0'},
  {fullName: 'Adéla Owusu-Ansah', phone: '0240000142'},
];

test.each([
  ['opoku', ['Efua Ɔpɔku']],
  ['ƆPƆKU efua', ['Efua Ɔpɔku']],
  ['ansah adela', ['Adéla Owusu-Ansah']],
  ['024 000', ['Adéla Owusu-Ansah']],
  ['+233 24 000 0142', ['Adéla Owusu-Ansah']],
  ['gha-123456789-0', ['Efua Ɔpɔku']],
  ['123456789-0', ['Efua Ɔpɔku']],
  ['efua ansah', []],
  ['  ', ['Efua Ɔpɔku', 'Adéla Owusu-Ansah']],
])('searchCustomers for %p returns %p', (query, expected) => {
  const actual = searchCustomers(CUSTOMERS, query).map(item => item.fullName);

  expect(actual).toEqual(expected);
});
