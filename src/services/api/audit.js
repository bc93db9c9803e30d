/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client, params: {cursor?: string}) => Promise<Schemas['AuditPage']>} */
export async function listAuditEntries(client, params) {
  return (await client.get('/audit-entries', {params})).data;
}
