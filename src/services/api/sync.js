import {AppError} from './errors';

const SYNC_TIMEOUT_MS = 30_000;

/** @typedef {import('./client').Client} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

// A captive portal, or a carrier's page for an empty data bundle, answers 200 with HTML.
function createInterceptedError(path) {
  return new AppError('offline', `${path} returned a body of another shape`);
}

/**
 * @param {Client} client
 * @param {Schemas['OutboxItem'][]} items
 * @param {string} sentAt
 * @returns {Promise<Schemas['OutboxResponse']>} Has one result for each item.
 */
export async function postOutbox(client, items, sentAt) {
  const body = {
    items: items.map(({id, entity, recordId, op, payload, createdAt}) => ({
      id,
      entity,
      recordId,
      op,
      payload,
      createdAt,
    })),
    sentAt,
  };
  const {data} = await client.post('/outbox', body, {timeout: SYNC_TIMEOUT_MS});
  if (data?.results?.length !== items.length) {
    throw createInterceptedError('/outbox');
  }
  return data;
}

/**
 * @param {Client} client
 * @param {string | null} cursor
 * @returns {Promise<Schemas['SyncResponse'] & {serverTime: number | null}>} serverTime is null without a Date header.
 */
export async function getSyncPage(client, cursor) {
  const {data, headers} = await client.get('/sync', {
    params: {since: cursor},
    timeout: SYNC_TIMEOUT_MS,
  });
  if (typeof data?.cursor !== 'string') {
    throw createInterceptedError('/sync');
  }
  return {...data, serverTime: Date.parse(headers.date) || null};
}
