/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Client} client
 * @param {{type?: Schemas['FeedItemType'], agent?: string, from?: string, to?: string, cursor?: string}} params
 * @returns {Promise<Schemas['FeedPage']>}
 */
export async function listFeed(client, params) {
  return (await client.get('/feed', {params})).data;
}
