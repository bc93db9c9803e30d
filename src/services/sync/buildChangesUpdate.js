import {parseReceiptNumber} from '../../domain/receiptNumber';
import {reconcileItems} from './outboxItems';

function raiseReceiptSequences({receiptSequences, user}, changes) {
  let sequences = receiptSequences;
  const records = [...(changes.payments ?? []), ...(changes.agreements ?? [])];
  for (const {agentId, receiptNo, depositReceiptNo} of records) {
    const receipt =
      agentId === user.id &&
      parseReceiptNumber(receiptNo ?? depositReceiptNo ?? '');
    if (receipt && receipt.sequence > (sequences[receipt.date] ?? 0)) {
      sequences = {...sequences, [receipt.date]: receipt.sequence};
    }
  }
  return sequences;
}

/**
 * Builds the LocalDatabase update that stores the server's changes.
 * @param {object} state
 * @param {import('../api/schema').components['schemas']['Changes']} changes
 * @param {import('./outboxItems').OutboxItem[]} [outbox] The outbox after a push's results.
 */
export function buildChangesUpdate(state, changes, outbox = state.outbox) {
  const values = {
    outbox: reconcileItems(outbox, changes),
    receiptSequences: raiseReceiptSequences(state, changes),
    user: changes.users?.find(user => user.id === state.user.id),
    firm: changes.firm,
    cashHeldPesewas: changes.cashHeldPesewas,
  };
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== undefined && value !== state[name],
  );
  return {...Object.fromEntries(changedEntries), changes};
}
