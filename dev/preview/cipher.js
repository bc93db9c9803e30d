import {fromByteArray, toByteArray} from 'base64-js';

const NONCE_LENGTH = 12;

function importKey(key) {
  return crypto.subtle.importKey('raw', toByteArray(key), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
}

export const cipher = {
  async generateKey() {
    return fromByteArray(crypto.getRandomValues(new Uint8Array(32)));
  },

  async encryptText(key, text) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
    const body = await crypto.subtle.encrypt(
      {name: 'AES-GCM', iv},
      await importKey(key),
      new TextEncoder().encode(text),
    );
    const sealed = new Uint8Array(NONCE_LENGTH + body.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(body), NONCE_LENGTH);
    return fromByteArray(sealed);
  },

  async decryptText(key, sealedText) {
    const sealed = toByteArray(sealedText);
    const bytes = await crypto.subtle.decrypt(
      {name: 'AES-GCM', iv: sealed.subarray(0, NONCE_LENGTH)},
      await importKey(key),
      sealed.subarray(NONCE_LENGTH),
    );
    return new TextDecoder().decode(bytes);
  },
};
