/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

// The largest file, 10 MB, on a slow mobile connection.
const IMPORT_TIMEOUT_MS = 600_000;

/**
 * @param {Client} client
 * @param {Blob | {uri: string, name: string, type: string}} formPart
 * @param {{isDryRun: boolean, onUploadProgress: (fraction: number) => void}} options
 * @returns {Promise<Schemas['ImportResult']>}
 */
export async function importAgreements(client, formPart, options) {
  const body = new FormData();
  body.append('file', formPart);
  const response = await client.post('/imports', body, {
    params: {dryRun: options.isDryRun},
    // React Native's FormData is sent as URL-encoded on Android without this.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: event => options.onUploadProgress(event.progress ?? 0),
  });
  return response.data;
}
