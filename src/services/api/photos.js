const PHOTO_TIMEOUT_MS = 90_000;

/** @typedef {import('./client').Client} Client */
/** @typedef {{customerId: string, photoId: string}} Photo */

function getPhotoRoute({customerId, photoId}) {
  return `/customers/${customerId}/photos/${photoId}`;
}

/** @type {(client: Client, photo: Photo, bytes: Uint8Array) => Promise<void>} */
export async function uploadPhoto(client, photo, bytes) {
  // axios sends a view's whole buffer, so the bytes get a buffer of their own.
  await client.put(getPhotoRoute(photo), new Uint8Array(bytes).buffer, {
    headers: {'Content-Type': 'application/octet-stream'},
    timeout: PHOTO_TIMEOUT_MS,
  });
}

/** @type {(client: Client, photo: Photo) => Promise<Uint8Array>} */
export async function downloadPhoto(client, photo) {
  const {data} = await client.get(getPhotoRoute(photo), {
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS,
  });
  return new Uint8Array(data);
}
