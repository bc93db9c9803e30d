/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {{bytes: Uint8Array, mimeType: string}} Download */

const DOWNLOAD_TIMEOUT_MS = 300_000;

async function downloadFile(client, path, params) {
  const {data, headers} = await client.get(path, {
    params,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  const [mimeType] = headers['content-type'].split(';');
  return {bytes: new Uint8Array(data), mimeType};
}

/** @type {(client: Client, agreementId: string) => Promise<Download>} */
export function getAgreementPdf(client, agreementId) {
  return downloadFile(client, `/agreements/${agreementId}/pdf`);
}

/** @type {(client: Client, customerId: string) => Promise<Download>} */
export function getStatementPdf(client, customerId) {
  return downloadFile(client, `/customers/${customerId}/statement`);
}

/** @type {(client: Client) => Promise<Download>} */
export function getImportTemplate(client) {
  return downloadFile(client, '/imports/template');
}

/**
 * @param {Client} client
 * @param {string} fileName For example `payments.csv`.
 * @param {{from?: string, to?: string, month?: string}} params
 * @returns {Promise<Download>}
 */
export function getExport(client, fileName, params) {
  return downloadFile(client, `/exports/${fileName}`, params);
}
