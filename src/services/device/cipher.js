import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from 'expo-crypto';

// The 12-byte nonce is exactly the first 16 characters of the base64 text.
const NONCE_TEXT_LENGTH = 16;
const TAG_LENGTH = 16;

// A start decrypts hundreds of values, and each import is a native call.
const importedKeys = new Map();

async function importKey(key) {
  if (!importedKeys.has(key)) {
    importedKeys.set(key, await AESEncryptionKey.import(key, 'base64'));
  }
  return importedKeys.get(key);
}

/** AES-256-GCM. Sealed text is the base64 of nonce, ciphertext and tag. */
export const cipher = {
  /** @type {() => Promise<string>} */
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  /** @type {(key: string, text: string) => Promise<string>} */
  async encryptText(key, text) {
    const bytes = new TextEncoder().encode(text);
    const sealed = await aesEncryptAsync(bytes, await importKey(key));
    return sealed.combined('base64');
  },

  /** @type {(key: string, sealedText: string) => Promise<string>} */
  async decryptText(key, sealedText) {
    // Unlike fromCombined, fromParts also decodes base64 natively on Android.
    const sealed = AESSealedData.fromParts(
      sealedText.slice(0, NONCE_TEXT_LENGTH),
      sealedText.slice(NONCE_TEXT_LENGTH),
      TAG_LENGTH,
    );
    const base64 = await aesDecryptAsync(sealed, await importKey(key), {
      output: 'base64',
    });
    // These three are native in Hermes; Expo's TextDecoder loops in JavaScript.
    return decodeURIComponent(escape(atob(base64)));
  },
};
