import {sortItems} from '../../src/domain/collections';
import {getBusinessDate} from '../../src/domain/dates';
import {
  applyPayment,
  createLedgerState,
  getBalance,
} from '../../src/domain/ledger';
import {sumAmounts} from '../../src/domain/money';

export function listValidPayments({database, firmId}) {
  return database
    .listRecords('payments', firmId)
    .filter(payment => !payment.voidedAt)
    .map(payment => ({...payment, date: getBusinessDate(payment.recordedAt)}));
}

/** Stores agreement with the ledger state that its payments give. */
export function putAgreement(request, agreement) {
  const {database, firmId} = request;
  const {graceDays} = database.getRecord(firmId, 'firm', firmId);
  const payments = sortItems(
    listValidPayments(request).filter(
      ({agreementId}) => agreementId === agreement.id,
    ),
    payment => payment.date,
  );
  const state = payments.reduce(
    (previous, payment) =>
      applyPayment(previous, payment, agreement, graceDays),
    createLedgerState(agreement, graceDays, agreement.openingPaidPesewas),
  );
  database.putRecord(firmId, 'agreements', {
    ...agreement,
    totalPaidPesewas: state.totalPaidPesewas,
    delinquentFromDate: state.delinquentFromDate ?? undefined,
    balancePesewas: getBalance({...agreement, ...state}),
    lastPaymentDate: payments.at(-1)?.date,
  });
}

export function putPayment(request, payment) {
  const {database, firmId} = request;
  const {agreementId} = payment;
  const agreement = database.getRecord(firmId, 'agreements', agreementId);
  database.putRecord(firmId, 'payments', {
    ...payment,
    customerId: agreement.customerId,
  });
  putAgreement(request, agreement);
}

export function calculateCashHeld(request) {
  const {database, firmId, user} = request;
  const isOwn = record => record.agentId === user.id;
  const payments = listValidPayments(request).filter(isOwn);
  const sales = database
    .listRecords('agreements', firmId)
    .filter(sale => isOwn(sale) && sale.openingPaidPesewas === undefined);
  return (
    sumAmounts(payments.filter(payment => payment.method === 'cash')) +
    sumAmounts(
      sales.filter(sale => sale.depositMethod === 'cash'),
      sale => sale.depositPesewas,
    )
  );
}
