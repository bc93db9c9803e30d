/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client, paymentId: string, reason: string) => Promise<void>} */
export async function voidPayment(client, paymentId, reason) {
  await client.post(`/payments/${paymentId}/void`, {reason});
}

/** @type {(client: Client, agreementId: string, request: Schemas['CancelAgreementRequest']) => Promise<void>} */
export async function cancelAgreement(client, agreementId, request) {
  await client.post(`/agreements/${agreementId}/cancel`, request);
}

/** @type {(client: Client, request: Schemas['CollectorAssignmentRequest']) => Promise<void>} */
export async function assignCollector(client, request) {
  await client.post('/collector-assignments', request);
}
