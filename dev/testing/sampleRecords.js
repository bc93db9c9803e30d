import {createLedgerState} from '../../src/domain/ledger';

const GRACE_DAYS = 7;

/** By default GHS 1,200.00 is financed in 6 monthly instalments of GHS 200.00 from 10 February 2027. */
export function buildAgreement({totalPaidPesewas = 0, ...fields} = {}) {
  const agreement = {
    id: 'agreement-1',
    customerId: 'customer-1',
    productName: 'Fridge',
    cashPricePesewas: 120_000,
    depositPesewas: 20_000,
    depositMethod: 'cash',
    markupBasisPoints: 2000,
    totalPayablePesewas: 140_000,
    instalmentCount: 6,
    frequency: 'monthly',
    firstDueDate: '2027-02-10',
    saleDate: '2027-01-10',
    createdAt: '2027-01-10T09:00:00Z',
    ...fields,
  };
  return {
    ...agreement,
    ...createLedgerState(agreement, GRACE_DAYS, totalPaidPesewas),
  };
}

export function buildPayment(fields) {
  return {
    id: 'payment-1',
    customerId: 'customer-1',
    agreementId: 'agreement-1',
    amountPesewas: 30_000,
    method: 'cash',
    receiptNo: 'KM202702150001',
    recordedAt: '2027-02-15T10:42:00Z',
    ...fields,
  };
}

export function buildPromise(fields) {
  return {
    id: 'promise-1',
    customerId: 'customer-1',
    kind: 'promise',
    promiseDate: '2027-02-15',
    createdAt: '2027-02-12T09:00:00Z',
    ...fields,
  };
}
