/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client) => Promise<Schemas['ArrearsReport']>} */
export async function getArrearsReport(client) {
  return (await client.get('/reports/arrears')).data;
}

/** @type {(client: Client, params: {month?: string}) => Promise<Schemas['MonthSummary']>} */
export async function getMonthSummary(client, params) {
  return (await client.get('/reports/month-summary', {params})).data;
}
