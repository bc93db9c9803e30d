import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const keychain = {
  /**
   * Rejects when the keychain cannot be read, which is not a missing secret.
   * @type {(name: string) => Promise<string | null>}
   */
  async getSecret(name) {
    const entry = await getGenericPassword({service: name});
    return entry ? entry.password : null;
  },

  /** @type {(name: string, value: string) => Promise<void>} */
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain did not store the secret ${name}`);
    }
  },

  /** @type {(name: string) => Promise<void>} */
  async deleteSecret(name) {
    await resetGenericPassword({service: name});
  },
};
