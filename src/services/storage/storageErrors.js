import {AppError} from '../api/errors';

/**
 * Runs an operation on the phone's storage, keychain or files, and reports its failure as `storage_failed`.
 * @template T
 * @param {() => Promise<T>} operation
 * @returns {Promise<T>}
 */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof AppError) {
      throw cause;
    }
    const message = `local storage failed: ${cause?.message}`;
    throw new AppError('storage_failed', message, {cause});
  }
}
