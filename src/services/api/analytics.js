/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Client} client
 * @param {{from?: string, to?: string, agent?: string}} params
 * @returns {Promise<Schemas['Analytics']>}
 */
export async function getAnalytics(client, params) {
  return (await client.get('/analytics', {params})).data;
}
