import {parseReceiptNumber} from '../../domain/receiptNumber';
import {reconcileItems} from './outboxItems';

function raiseReceiptSequences({receiptSequences, user}, changes) {
  const raised = {};
  const records = [...(changes.payments ?? []), ...(changes.agreements ?? [])];
  for (const record of records.filter(({agentId}) => agentId === user.id)) {
    const {date, sequence} =
      parseReceiptNumber(record.receiptNo ?? record.depositReceiptNo ?? '') ??
      {};
    if (sequence > (raised[date] ?? receiptSequences[date] ?? 0)) {
      raised[date] = sequence;
    }
  }
  return Object.keys(raised).length > 0
    ? {...receiptSequences, ...raised}
    : receiptSequences;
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
