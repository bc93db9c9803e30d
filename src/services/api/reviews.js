/** @typedef {import('axios').AxiosInstance} Client */
/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Client} client
 * @param {{status?: 'open' | 'resolved', cursor?: string}} params
 * @returns {Promise<Schemas['ReviewPage']>}
 */
export async function listReviews(client, params) {
  return (await client.get('/reviews', {params})).data;
}

/** @type {(client: Client, reviewId: string, request: Schemas['ResolveReviewRequest']) => Promise<void>} */
export async function resolveReview(client, reviewId, request) {
  await client.post(`/reviews/${reviewId}/resolve`, request);
}
