import {splitIntoChunks} from '../../domain/collections';
import {AppError} from '../api/errors';
import {runStorageOperation} from './storageErrors';

const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** SQLite on Android binds under 1,000 parameters in one statement. */
export const MAX_KEYS_PER_CALL = 800;

const CIPHER_CONCURRENCY = 16;
const CHARACTERS_PER_SLICE = 500_000;

async function loadEncryptionKey({keychain, cipher}, storage, name) {
  const secretName = `storeKey.${name}`;
  const storedKey = await keychain.getSecret(secretName);
  if (storedKey) {
    return storedKey;
  }
  // Values without their key, as after a move to another phone, can never be read.
  await storage.clear();
  const key = await cipher.generateKey();
  await keychain.setSecret(secretName, key);
  return key;
}

async function checkFormatVersion(storage) {
  const version = await storage.getItem(FORMAT_VERSION_KEY);
  if (version === null) {
    await storage.setMany({[FORMAT_VERSION_KEY]: String(FORMAT_VERSION)});
  } else if (Number(version) !== FORMAT_VERSION) {
    throw new AppError(
      'unsupported_store_version',
      `formatVersion must be ${FORMAT_VERSION}, received ${version}`,
    );
  }
}

/** Converts entries a slice at a time, so that touches and frames are handled in between. */
async function convertEntries(entries, convertValue) {
  const converted = {};
  let characterCount = 0;
  for (const chunk of splitIntoChunks(entries, CIPHER_CONCURRENCY)) {
    await Promise.all(
      chunk.map(async ([key, value]) => {
        converted[key] = await convertValue(value);
        characterCount += (typeof value === 'string' ? value : converted[key])
          .length;
      }),
    );
    if (characterCount > CHARACTERS_PER_SLICE) {
      characterCount = 0;
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  }
  return converted;
}

/** A named key-value store of JSON values, encrypted with its own key from the keychain. */
export class EncryptedStore {
  #storage;
  #cipher;
  #key;

  /** @type {(services: object, name: string) => Promise<EncryptedStore>} */
  static open(services, name) {
    return runStorageOperation(async () => {
      const storage = services.openStorage(name);
      const key = await loadEncryptionKey(services, storage, name);
      await checkFormatVersion(storage);
      return new EncryptedStore(storage, services.cipher, key);
    });
  }

  constructor(storage, cipher, key) {
    this.#storage = storage;
    this.#cipher = cipher;
    this.#key = key;
  }

  /** @type {(keys: string[]) => Promise<Record<string, any>>} A missing key is absent from the result. */
  readValues(keys) {
    return runStorageOperation(async () => {
      const values = {};
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
        const entries = Object.entries(await this.#storage.getMany(chunk));
        const chunkValues = await convertEntries(
          entries.filter(([, sealedText]) => sealedText),
          async sealedText =>
            JSON.parse(await this.#cipher.decryptText(this.#key, sealedText)),
        );
        Object.assign(values, chunkValues);
      }
      return values;
    });
  }

  /** @type {(key: string) => Promise<any>} Resolves null for a missing key. */
  async readValue(key) {
    return (await this.readValues([key]))[key] ?? null;
  }

  /** @type {(values: Record<string, any>) => Promise<void>} Writes all of the values or none. */
  writeValues(values) {
    return runStorageOperation(async () => {
      const sealedTexts = await convertEntries(Object.entries(values), value =>
        this.#cipher.encryptText(this.#key, JSON.stringify(value)),
      );
      await this.#storage.setMany(sealedTexts);
    });
  }

  /** @type {() => Promise<string[]>} */
  listKeys() {
    return runStorageOperation(async () =>
      (await this.#storage.getAllKeys()).filter(
        key => key !== FORMAT_VERSION_KEY,
      ),
    );
  }

  /** @type {(keys: string[]) => Promise<void>} Not atomic. */
  removeValues(keys) {
    return runStorageOperation(async () => {
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
        await this.#storage.removeMany(chunk);
      }
    });
  }
}
