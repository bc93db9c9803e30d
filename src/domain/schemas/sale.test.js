import {parseTerms, saleSchema} from './sale';

const FORM_VALUES = {
  customerId: 'customer-1',
  productId: 'product-1',
  cashPricePesewas: 'GH₵ 1,200',
  depositPesewas: '',
  depositMethod: 'cash',
  markupBasisPoints: '12,5',
  instalmentCount: ' 6 ',
  frequency: 'monthly',
  firstDueDate: '2027-02-10',
  guarantorPhone: '',
  isExisting: false,
  saleDate: '2027-01-10',
  openingPaidPesewas: '100',
};

function listInvalidFields(fields) {
  return saleSchema
    .validate({...FORM_VALUES, ...fields}, {abortEarly: false})
    .then(
      () => [],
      error => error.inner.map(({path}) => path),
    );
}

test('parseTerms casts typed text to integers', () => {
  const expected = {
    cashPricePesewas: 120_000,
    depositPesewas: 0,
    markupBasisPoints: 1250,
    instalmentCount: 6,
    frequency: 'monthly',
    firstDueDate: '2027-02-10',
  };

  expect(parseTerms(FORM_VALUES)).toEqual(expected);
});

test.each([
  [{cashPricePesewas: ''}, 'cashPricePesewas'],
  [{cashPricePesewas: '10,000,000.01'}, 'cashPricePesewas'],
  [{depositPesewas: '1200.01'}, 'depositPesewas'],
  [{markupBasisPoints: '200.01'}, 'markupBasisPoints'],
  [{instalmentCount: '0'}, 'instalmentCount'],
  [{instalmentCount: '105'}, 'instalmentCount'],
  [{instalmentCount: '6.5'}, 'instalmentCount'],
  [{cashPricePesewas: '0.02'}, 'instalmentCount'],
  [{guarantorPhone: '12345'}, 'guarantorPhone'],
  [{isExisting: true, openingPaidPesewas: '1350.01'}, 'openingPaidPesewas'],
])('saleSchema rejects %j at %s only', async (fields, expectedPath) => {
  expect(await listInvalidFields(fields)).toEqual([expectedPath]);
});

test.each([
  [false, {saleDate: undefined, openingPaidPesewas: undefined}],
  [true, {saleDate: '2027-01-10', openingPaidPesewas: 10_000}],
])('saleSchema with isExisting %p returns %j', (isExisting, expected) => {
  const {saleDate, openingPaidPesewas} = saleSchema.validateSync({
    ...FORM_VALUES,
    isExisting,
  });

  expect({saleDate, openingPaidPesewas}).toEqual(expected);
});
