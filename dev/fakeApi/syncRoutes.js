import {DAY_MS} from '../../src/domain/dates';
import {ENTITIES} from '../../src/services/sync/entities';
import {applyItem} from './applyItem';
import {calculateCashHeld} from './ledgers';
import {Refusal} from './Refusal';

const SYNCED_COLLECTIONS = [
  'firm',
  'users',
  ...Object.values(ENTITIES).map(entity => entity.collectionName),
];

function listRows({database, firmId}) {
  return [...database.rows.values()]
    .filter(row => row.firmId === firmId)
    .filter(row => SYNCED_COLLECTIONS.includes(row.collectionName))
    .sort((a, b) => a.changeNumber - b.changeNumber);
}

function buildChanges(request, rows) {
  const {id: userId, role} = request.user;
  const changes = {};
  for (const {collectionName, record} of rows) {
    const isOthers = field => role === 'worker' && record[field] !== userId;
    const isPrivate = ['handovers', 'voidRequests'].includes(collectionName);
    if (collectionName === 'firm') {
      changes.firm = record;
    } else if (collectionName === 'tasks' && isOthers('assigneeId')) {
      (changes.removedTaskIds ??= []).push(record.id);
    } else if (!(isPrivate && isOthers('agentId'))) {
      (changes[collectionName] ??= []).push(record);
    }
    changes.cashHeldPesewas ??= calculateCashHeld(request);
  }
  return changes;
}

function getItemResult(request, item) {
  try {
    applyItem(request, item);
    return {id: item.id, status: 'accepted'};
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return {id: item.id, status: 'rejected', error: error.body};
  }
}

export const syncRoutes = {
  'POST /outbox': request => {
    const {items, sentAt} = request.body;
    const results = items.map(item => getItemResult(request, item));
    const changedIds = items
      .filter((_, index) => results[index].status === 'accepted')
      .flatMap(({entity, recordId, payload}) =>
        entity === 'payment' ? [recordId, payload.agreementId] : [recordId],
      );
    const rows = listRows(request).filter(row =>
      changedIds.includes(row.record.id),
    );
    const skewMs = Math.abs(Date.parse(sentAt) - Date.parse(request.timestamp));
    return {
      results,
      changes: buildChanges(request, rows),
      isClockSkewed: skewMs > DAY_MS,
    };
  },

  // The cursor is the epoch, the last change number sent, and a mark while a first sync lasts.
  'GET /sync': request => {
    const {database, query, pageSize} = request;
    const [epoch, changeNumber, mark] = (query.since ?? '').split('.');
    const isCurrent = Number(epoch) === database.epoch;
    const allRows = listRows(request);
    const rows = allRows.filter(
      row => !isCurrent || row.changeNumber > Number(changeNumber),
    );
    const page = rows.slice(0, pageSize);
    const hasMore = rows.length > pageSize;
    const isFirstSync = hasMore && (!isCurrent || mark === 'first');
    const lastNumber = page.at(-1)?.changeNumber ?? changeNumber;
    const firstSync = {
      stage: 'records',
      sentCount: allRows.length - rows.length + page.length,
      totalCount: allRows.length,
    };
    return {
      cursor: `${database.epoch}.${lastNumber}.${isFirstSync ? 'first' : ''}`,
      hasMore,
      changes: buildChanges(request, page),
      ...(isFirstSync && {firstSync}),
      ...(query.since && !isCurrent && {isReset: true}),
    };
  },
};
