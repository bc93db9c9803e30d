import {delMany, get, keys, set} from 'idb-keyval';

export const files = {
  async copyFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, new Uint8Array(await response.arrayBuffer()));
  },

  async readBytes(path) {
    const bytes = await get(path);
    if (!bytes) {
      throw new Error(`file ${path} does not exist`);
    }
    return bytes;
  },

  writeBytes: (path, bytes) => set(path, bytes),

  async getUri(path) {
    const bytes = await get(path);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
  },

  // The browser's pickers and downloads leave no file in the app's storage.
  async deleteTemporaryFiles() {},

  async deletePath(path) {
    const paths = await keys();
    await delMany(paths.filter(key => `${key}/`.startsWith(`${path}/`)));
  },
};
