/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client, request: Schemas['FirmRequest']) => Promise<Schemas['Firm']>} */
export async function updateFirm(client, request) {
  return (await client.put('/firm', request)).data;
}
