import {addDaysToDate, getBusinessDate} from '../../domain/dates';

const RECENT_PAYMENT_DAYS = 7;
const RECENT_PROMISE_DAYS = 30;

/** Values that outlive a sign-out, each under its own key. */
export const RETAINED_STATE = {
  outbox: [],
  photoQueue: [],
  receiptSequences: {},
};

/** Values that a sign-out deletes, each under its own key. */
export const CACHED_STATE = {
  user: null,
  firm: null,
  cashHeldPesewas: 0,
  serverDate: null,
  generation: 0,
  hasStaleRecords: false,
  progress: {
    cursor: null,
    firstSync: null,
    isComplete: false,
    lastSyncAt: null,
  },
};

/** @type {(today: string) => string} The earliest promise date that is held in memory. */
export function getPromiseFromDate(today) {
  return addDaysToDate(today, -RECENT_PROMISE_DAYS);
}

function createRecentPaymentFilter({userId, today}) {
  const fromDate = addDaysToDate(today, -RECENT_PAYMENT_DAYS);
  return payment =>
    payment.agentId === userId &&
    (getBusinessDate(payment.recordedAt) >= fromDate ||
      payment.countedDate >= fromDate);
}

function createRecentInteractionFilter({today}) {
  const fromDate = getPromiseFromDate(today);
  return ({promiseDate, outcome, createdAt}) =>
    promiseDate >= fromDate ||
    (Boolean(outcome) && getBusinessDate(createdAt) >= today);
}

/**
 * Collections that are held in memory. A record's bucket is the first
 * `prefixLength` hexadecimal digits of `bucketField`. `source` names the list of
 * the API's changes that fills the collection, and `createFilter` limits it.
 */
export const RESIDENT_COLLECTIONS = {
  users: {bucketField: 'id', prefixLength: 0},
  products: {bucketField: 'id', prefixLength: 0},
  voidRequests: {bucketField: 'id', prefixLength: 0},
  tasks: {bucketField: 'id', prefixLength: 1, removalSource: 'removedTaskIds'},
  handovers: {bucketField: 'id', prefixLength: 1},
  customers: {bucketField: 'id', prefixLength: 2},
  agreements: {bucketField: 'customerId', prefixLength: 2},
  recentPayments: {
    bucketField: 'customerId',
    prefixLength: 1,
    source: 'payments',
    createFilter: createRecentPaymentFilter,
  },
  recentInteractions: {
    bucketField: 'customerId',
    prefixLength: 1,
    source: 'interactions',
    createFilter: createRecentInteractionFilter,
  },
};

/** Collections with one bucket for each customer, which is read on demand. */
export const HISTORY_COLLECTIONS = ['payments', 'interactions'];

/** @type {(generation: number, collectionName: string, bucketId: string) => string} */
export function formatBucketKey(generation, collectionName, bucketId) {
  return `records/${generation}/${collectionName}/${bucketId}`;
}

/** @type {(key: string) => {generation: number, collectionName: string, bucketId: string} | null} */
export function parseBucketKey(key) {
  const [kind, generation, collectionName, bucketId] = key.split('/');
  return kind === 'records'
    ? {generation: Number(generation), collectionName, bucketId}
    : null;
}
