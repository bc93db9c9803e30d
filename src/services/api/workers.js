/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client) => Promise<Schemas['WorkerList']>} */
export async function listWorkers(client) {
  return (await client.get('/workers')).data;
}

/** @type {(client: Client, userId: string, status: Schemas['UserStatus']) => Promise<void>} */
export async function setWorkerStatus(client, userId, status) {
  await client.put(`/workers/${userId}/status`, {status});
}

/** @type {(client: Client, userId: string, role: Schemas['Role']) => Promise<void>} */
export async function setWorkerRole(client, userId, role) {
  await client.put(`/workers/${userId}/role`, {role});
}

/** @type {(client: Client, userId: string) => Promise<Schemas['ResetCode']>} */
export async function issueResetCode(client, userId) {
  return (await client.post(`/workers/${userId}/reset-code`)).data;
}

/** @type {(client: Client, userId: string) => Promise<void>} */
export async function signOutWorker(client, userId) {
  await client.post(`/workers/${userId}/sign-out`);
}
