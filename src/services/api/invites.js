/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/** @type {(client: Client) => Promise<Schemas['InviteList']>} */
export async function listInvites(client) {
  return (await client.get('/invites')).data;
}

/** @type {(client: Client, request: Schemas['InviteRequest']) => Promise<Schemas['Invite']>} */
export async function createInvite(client, request) {
  return (await client.post('/invites', request)).data;
}

/** @type {(client: Client, inviteId: string) => Promise<void>} */
export async function revokeInvite(client, inviteId) {
  await client.delete(`/invites/${inviteId}`);
}
