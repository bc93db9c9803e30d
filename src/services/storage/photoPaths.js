/** @type {(userId: string) => string} Photos that the server also has. */
export function getCachedPhotoDirectory(userId) {
  return `photos/${userId}/cached`;
}

/** @type {(userId: string) => string} Photos that wait for their upload. */
export function getUnsentPhotoDirectory(userId) {
  return `photos/${userId}/unsent`;
}
