import {describeAuditChange} from './audit';

test.each([
  [
    'cashPricePesewas',
    '120000',
    '135050',
    'Cash price',
    'from GHS 1,200.00 to GHS 1,350.50',
  ],
  [
    'defaultMarkupBasisPoints',
    '2000',
    '1250',
    'Default markup',
    'from 20% to 12.5%',
  ],
  ['graceDays', '7', '0', 'Grace days', 'from 7 to 0'],
  ['role', 'worker', 'admin', 'Role', 'from Worker to Admin'],
  ['outcome', undefined, 'written_off', 'Outcome', 'Written off'],
  ['addressText', 'Bantama', undefined, 'Address', 'removed, was Bantama'],
  ['from', undefined, '2027-02-01', 'From', '1 Feb 2027'],
])('describes a change of %s', (field, oldValue, newValue, label, text) => {
  const actual = describeAuditChange({field, oldValue, newValue});

  expect(actual).toEqual({label, text});
});
