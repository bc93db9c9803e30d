import {isExistingAgreement} from './agreements';
import {comparePayments} from './payments';

/** @typedef {import('./payments').Payment} Payment */
/** @typedef {import('./agreements').Agreement} Agreement */

/**
 * A deposit is not a Payment record, but its history row and receipt read the same fields.
 * @type {(agreement: Agreement) => Payment & {kind: 'deposit'}}
 */
export function createDepositEntry(agreement) {
  const isRemoved = agreement.cancelOutcome === 'mistake';
  return {
    kind: 'deposit',
    id: `${agreement.id}:deposit`,
    agreementId: agreement.id,
    customerId: agreement.customerId,
    agentId: agreement.agentId,
    amountPesewas: agreement.depositPesewas,
    method: agreement.depositMethod,
    receiptNo: agreement.depositReceiptNo ?? '',
    recordedAt: agreement.createdAt,
    countedDate: agreement.saleDate,
    isPending: agreement.isSalePending,
    isRejected: agreement.isRejected,
    voidedAt: isRemoved ? agreement.cancelledAt : undefined,
    voidReason: isRemoved ? agreement.cancelReason : undefined,
  };
}

// What an existing agreement had paid before it was entered, deposit included. It has no receipt.
function createOpeningEntry(agreement) {
  return {
    ...createDepositEntry(agreement),
    kind: 'opening',
    amountPesewas: agreement.depositPesewas + agreement.openingPaidPesewas,
  };
}

/**
 * @param {Agreement[]} agreements
 * @param {Payment[]} payments Those of other agreements are left out.
 * @returns {(Payment & {kind?: 'deposit' | 'opening'})[]} All money received, newest first.
 */
export function listMoneyReceived(agreements, payments) {
  const agreementIds = new Set(agreements.map(agreement => agreement.id));
  const saleEntries = agreements.map(agreement =>
    isExistingAgreement(agreement)
      ? createOpeningEntry(agreement)
      : createDepositEntry(agreement),
  );
  return [...saleEntries, ...payments]
    .filter(
      item => item.amountPesewas > 0 && agreementIds.has(item.agreementId),
    )
    .sort((first, second) => comparePayments(second, first));
}
