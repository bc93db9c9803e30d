import * as fileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

/**
 * Creates a file service whose paths are relative to `rootDirectory`.
 * @param {string} rootDirectory
 */
function createFiles(rootDirectory) {
  const resolvePath = path => `${rootDirectory}/${path}`;

  /** @type {(path: string) => Promise<void>} */
  async function deletePath(path) {
    if (await fileSystem.exists(resolvePath(path))) {
      await fileSystem.unlink(resolvePath(path));
    }
  }

  async function createParentDirectory(path) {
    await fileSystem.mkdir(resolvePath(path).replace(/\/[^/]*$/, ''));
  }

  return {
    deletePath,

    /** @type {(sourceUri: string, path: string) => Promise<void>} */
    async copyFile(sourceUri, path) {
      await createParentDirectory(path);
      // iOS refuses to copy over an existing file.
      await deletePath(path);
      await fileSystem.copyFile(sourceUri, resolvePath(path));
    },

    /** @type {(path: string) => Promise<Uint8Array>} */
    async readBytes(path) {
      return toByteArray(
        await fileSystem.readFile(resolvePath(path), 'base64'),
      );
    },

    /** @type {(path: string, bytes: Uint8Array) => Promise<void>} */
    async writeBytes(path, bytes) {
      await createParentDirectory(path);
      const base64 = fromByteArray(bytes);
      await fileSystem.writeFile(resolvePath(path), base64, 'base64');
    },

    /** @type {(path: string) => Promise<string | null>} */
    async getUri(path) {
      if (!(await fileSystem.exists(resolvePath(path)))) {
        return null;
      }
      const segments = resolvePath(path).split('/').map(encodeURIComponent);
      return `file://${segments.join('/')}`;
    },
  };
}

// Android's file provider serves only the cache directory to other apps.
export const cacheFiles = createFiles(fileSystem.CachesDirectoryPath);
export const SHARED_DIRECTORY = 'shared';

export const files = {
  ...createFiles(fileSystem.DocumentDirectoryPath),

  /**
   * Deletes shared files, and the copies that the camera and the document picker leave.
   * @type {() => Promise<void>}
   */
  async deleteTemporaryFiles() {
    await cacheFiles.deletePath(SHARED_DIRECTORY);
    const entries = await fileSystem.readDir(fileSystem.TemporaryDirectoryPath);
    // The system may delete a temporary file first, which fails its unlink.
    await Promise.allSettled(entries.map(({path}) => fileSystem.unlink(path)));
  },
};
