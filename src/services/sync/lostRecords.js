import {splitIntoChunks} from '../../domain/collections';
import {formatBucketKey, parseBucketKey} from '../storage/layout';
import {buildCreatePayload, ENTITIES} from './entities';
import {isRefused, toPendingItem} from './outboxItems';

const BUCKETS_PER_READ = 200;
const ADMIN_ENTITIES = ['product', 'task'];

async function listStaleBuckets({store, state}) {
  return (await store.listKeys())
    .map(key => ({key, ...parseBucketKey(key)}))
    .filter(bucket => bucket.generation < state.generation)
    .sort((a, b) => a.generation - b.generation);
}

/** Pairs each stale record that isIncluded with the server's present record, if it has one. */
async function readRecordPairs(database, buckets, isIncluded) {
  const {store, state} = database;
  const pairsById = new Map();
  for (const chunk of splitIntoChunks(buckets, BUCKETS_PER_READ)) {
    const currentKeys = chunk.map(({collectionName, bucketId}) =>
      formatBucketKey(state.generation, collectionName, bucketId),
    );
    const staleKeys = chunk.map(({key}) => key);
    const values = await store.readValues([...staleKeys, ...currentKeys]);
    staleKeys.forEach((key, index) => {
      const currentRecords = values[currentKeys[index]] ?? [];
      for (const stale of values[key].filter(isIncluded)) {
        const current = currentRecords.find(({id}) => id === stale.id);
        pairsById.set(stale.id, {stale, current});
      }
    });
  }
  return [...pairsById.values()];
}

function isAuthor(user, entity, record) {
  const {authorField} = ENTITIES[entity];
  return (
    (user.role === 'admin' || !ADMIN_ENTITIES.includes(entity)) &&
    (!authorField || record[authorField] === user.id)
  );
}

function isOwnCompletedTask(user, record) {
  return record.assigneeId === user.id && record.status === 'done';
}

function listLostWrites({user, entity, stale, current, createUuid}) {
  const writes = [];
  if (!current && isAuthor(user, entity, stale)) {
    const payload = buildCreatePayload(entity, stale);
    writes.push({entity, recordId: stale.id, op: 'create', payload});
    if (stale.voidedAt) {
      // The void was lost with the payment, and only an Admin can repeat it.
      writes.push({
        entity: 'voidRequest',
        recordId: createUuid(),
        op: 'create',
        payload: {
          paymentId: stale.id,
          reason: stale.voidReason,
          createdAt: stale.voidedAt,
        },
      });
    }
  }
  if (
    isOwnCompletedTask(user, stale) &&
    (current?.status ?? 'open') === 'open'
  ) {
    const payload = {status: 'done', doneNote: stale.doneNote};
    writes.push({entity, recordId: stale.id, op: 'update', payload});
  }
  return writes;
}

/**
 * Queues again the user's own records that earlier generations hold and the
 * current one lacks, in dependency order, then deletes those generations.
 * It can be interrupted and repeated.
 * @param {import('../storage/LocalDatabase').LocalDatabase} database
 * @param {{createUuid: () => string, getCurrentTime: () => number}} services
 */
export async function requeueLostRecords(database, services) {
  const {createUuid, getCurrentTime} = services;
  const {user} = database.state;
  const staleBuckets = await listStaleBuckets(database);
  const writes = [];
  for (const [entity, {collectionName}] of Object.entries(ENTITIES)) {
    const pairs = await readRecordPairs(
      database,
      staleBuckets.filter(bucket => bucket.collectionName === collectionName),
      record =>
        isAuthor(user, entity, record) || isOwnCompletedTask(user, record),
    );
    writes.push(
      pairs.flatMap(pair =>
        listLostWrites({...pair, user, entity, createUuid}),
      ),
    );
  }

  const createdAt = new Date(getCurrentTime()).toISOString();
  await database.commit(({outbox}) => {
    const getWriteKey = ({op, recordId}) => `${op}/${recordId}`;
    const queuedKeys = new Set(outbox.map(getWriteKey));
    const items = writes
      .flat()
      .filter(write => !queuedKeys.has(getWriteKey(write)))
      .map(write => toPendingItem({...write, id: createUuid(), createdAt}));
    // A refused payment is held in a review item, which may have been lost too.
    const queuedItems = outbox.map(item =>
      isRefused(item) ? toPendingItem(item) : item,
    );
    return {outbox: [...items, ...queuedItems]};
  });
  await database.runExclusive(() =>
    database.store.removeValues(staleBuckets.map(({key}) => key)),
  );
  await database.commit(() => ({hasStaleRecords: false}));
}
