import {ENTITIES} from './entities';

const MAX_ATTEMPT_COUNT = 10;

const MAX_BATCH_SIZE = 200;
const SLOW_NETWORK_BATCH_SIZE = 20;
const ATTEMPTS_BEFORE_ISOLATION = 3;

/**
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {keyof typeof ENTITIES} entity
 * @property {string} recordId
 * @property {'create' | 'update'} op
 * @property {object} payload
 * @property {string} createdAt
 * @property {'pending' | 'failed' | 'rejected' | 'waiting'} status
 * @property {number} attempts
 * @property {{code: string, message: string, field?: string, status?: number} | null} lastError
 */

/** @type {(item: Partial<OutboxItem>) => OutboxItem} */
export function toPendingItem(item) {
  return {...item, status: 'pending', attempts: 0, lastError: null};
}

/** @type {(item: OutboxItem) => boolean} True when the server has answered for the item and refused it. */
export function isRefused(item) {
  return item.status === 'rejected' || item.status === 'waiting';
}

/** @type {(item: OutboxItem) => boolean} True for a refused payment or deposit, which the server keeps in a review item. */
export function isKeptForReview(item) {
  const isMoney = item.entity === 'payment' || item.payload.depositPesewas > 0;
  return isRefused(item) && isMoney && !isDiscardedByAdmin(item);
}

/** @type {(item: OutboxItem) => boolean} True when an Admin resolved the item's review as void or refunded. */
export function isDiscardedByAdmin(item) {
  return item.lastError?.code === 'already_resolved';
}

/** @type {(item: OutboxItem) => string[]} The ids of the records that must exist before the item is applied. */
export function listDependencyIds({entity, op, recordId, payload}) {
  const ids = ENTITIES[entity].referenceFields.map(name => payload[name]);
  return [...ids, op === 'update' && recordId].filter(Boolean);
}

/** @type {(error: {status?: number} | null) => boolean} True when the content of one item can have caused the error. */
export function isContentError(error) {
  return [400, 413, 500].includes(error?.status);
}

/** @type {(item: OutboxItem) => boolean} True when the item ran out of attempts without an answer, and so may be on the server. */
export function hasFailedInOutage({status, lastError}) {
  return status === 'failed' && !isContentError(lastError);
}

function needsIsolation({lastError, attempts}) {
  return (
    isContentError(lastError) &&
    (lastError.status !== 500 || attempts >= ATTEMPTS_BEFORE_ISOLATION)
  );
}

/**
 * Selects the items of the next request, in the order in which they were written.
 * @param {OutboxItem[]} items
 * @param {Set<string>} skippedIds Items that have already failed alone in this round.
 * @returns {OutboxItem[]}
 */
export function selectBatch(items, skippedIds) {
  const blockedRecordIds = new Set();
  const batch = [];
  for (const item of items) {
    if (item.status === 'failed' || skippedIds.has(item.id)) {
      // A later edit must not overtake this one.
      blockedRecordIds.add(item.recordId);
    } else if (
      item.status === 'pending' &&
      !blockedRecordIds.has(item.recordId)
    ) {
      batch.push(item);
    }
  }
  if (batch.some(needsIsolation)) {
    return batch.slice(0, 1);
  }
  const isSlow = batch[0]?.lastError?.code === 'timeout';
  return batch.slice(0, isSlow ? SLOW_NETWORK_BATCH_SIZE : MAX_BATCH_SIZE);
}

/**
 * Appends the items that are kept for review to a batch. If an Admin has accepted
 * one, the balances in the answer include it, so the same answer must settle it.
 * @type {(batch: OutboxItem[], items: OutboxItem[]) => OutboxItem[]}
 */
export function appendReviewedItems(batch, items) {
  return batch.some(needsIsolation)
    ? batch
    : [...batch, ...items.filter(isKeptForReview)].slice(0, MAX_BATCH_SIZE);
}

/** @type {(items: OutboxItem[], batch: OutboxItem[], error: import('../api/errors').AppError) => OutboxItem[]} */
export function recordFailedAttempt(items, batch, {code, message, status}) {
  const batchIds = new Set(batch.map(item => item.id));
  return items.map(item => {
    if (!batchIds.has(item.id)) {
      return item;
    }
    const attempts = item.attempts + 1;
    return {
      ...item,
      attempts,
      status: attempts < MAX_ATTEMPT_COUNT ? 'pending' : 'failed',
      lastError: {code, message, status},
    };
  });
}

/** @type {(items: OutboxItem[], results: {id: string, status: string, error?: object}[]) => OutboxItem[]} */
export function applyResults(items, results) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  return items.flatMap(item => {
    const result = resultsById.get(item.id);
    if (!result) {
      return [item];
    }
    if (result.status === 'accepted') {
      return [];
    }
    const status = result.error.code === 'not_found' ? 'waiting' : 'rejected';
    return [{...item, status, lastError: result.error}];
  });
}

/**
 * Drops each `create` whose record the server has, and requeues the items that waited for one of the records.
 * @type {(items: OutboxItem[], changes: object) => OutboxItem[]} Returns items itself when none changes.
 */
export function reconcileItems(items, changes) {
  if (items.length === 0) {
    return items;
  }
  const receivedIds = new Set(
    Object.values(ENTITIES).flatMap(({collectionName}) =>
      (changes[collectionName] ?? []).map(record => record.id),
    ),
  );
  const isStored = item =>
    item.op === 'create' && receivedIds.has(item.recordId);
  const isUnblocked = item =>
    item.status === 'waiting' &&
    listDependencyIds(item).some(id => receivedIds.has(id));
  if (!items.some(item => isStored(item) || isUnblocked(item))) {
    return items;
  }
  return items
    .filter(item => !isStored(item))
    .map(item => (isUnblocked(item) ? toPendingItem(item) : item));
}

/** @type {(items: OutboxItem[]) => OutboxItem[]} */
export function requeueFailedItems(items) {
  return items.map(item =>
    item.status === 'failed' ? toPendingItem(item) : item,
  );
}
