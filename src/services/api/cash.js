/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client) => Promise<Schemas['CashBalanceList']>} */
export async function listCashBalances(client) {
  return (await client.get('/cash-balances')).data;
}

/** @type {(client: Client, handoverId: string, countedPesewas: number) => Promise<void>} */
export async function confirmHandover(client, handoverId, countedPesewas) {
  await client.post(`/handovers/${handoverId}/confirm`, {countedPesewas});
}
