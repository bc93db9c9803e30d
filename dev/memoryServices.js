import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import {createElement} from 'react';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const PHOTO_URI = 'memory:camera/photo.jpg';
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/**
 * Creates every service of the app in memory, for Jest and Node. To simulate a
 * restart, hand the same object to a new root store.
 *
 * Tests also get `network.setOnline`, `lifecycle.setForeground`,
 * `share.sharedItems`, `clipboard.copiedTexts` and `links.openedLinks`.
 *
 * @param {object} [overrides] Services that replace the defaults.
 */
export function createMemoryServices(overrides = {}) {
  const network = createSignal(true);
  const lifecycle = createSignal(true);
  const storages = new Map();
  const sharedItems = [];
  const copiedTexts = [];
  const openedLinks = [];

  return {
    apiUrl: 'http://api.invalid',
    getCurrentTime: () => Date.now(),
    createUuid: randomUUID,
    keychain: createKeychain(),
    openStorage(name) {
      if (!storages.has(name)) {
        storages.set(name, createStorage());
      }
      return storages.get(name);
    },
    cipher: {generateKey, encryptText, decryptText},
    network: {subscribe: network.subscribe, setOnline: network.setValue},
    lifecycle: {
      subscribe: lifecycle.subscribe,
      setForeground: lifecycle.setValue,
    },
    // This socket never connects, so the app polls.
    openSocket: () => Object.assign(new EventTarget(), {close() {}}),
    location: {
      getPosition: async () => ({status: 'found', lat: 6.6885, lng: -1.6244}),
    },
    camera: {takePhoto: async () => ({status: 'taken', uri: PHOTO_URI})},
    files: createFiles(),
    documents: {pickSpreadsheet: async () => null},
    share: {
      sharedItems,
      shareText: async item => void sharedItems.push(item),
      shareFile: async item => void sharedItems.push(item),
    },
    clipboard: {copiedTexts, copyText: text => void copiedTexts.push(text)},
    links: {
      openedLinks,
      openDialer: async phone => void openedLinks.push({type: 'dialer', phone}),
      openSmsComposer: async (phone, body) =>
        void openedLinks.push({type: 'sms', phone, body}),
    },
    DatePicker: props =>
      createElement('DatePicker', {...props, testID: 'date-picker'}),
    Photo: props => createElement('Image', {...props, accessible: true}),
    ...overrides,
  };
}

function createSignal(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createKeychain() {
  const secrets = new Map();
  return {
    getSecret: async name => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async name => void secrets.delete(name),
  };
}

function createStorage() {
  const values = new Map();
  const getValue = key => values.get(key) ?? null;
  return {
    getItem: async key => getValue(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

function createFiles() {
  const contents = new Map([[PHOTO_URI, PHOTO_BYTES]]);
  const toUri = path => `memory:${path}`;
  function readUri(uri) {
    if (!contents.has(uri)) {
      throw new Error(`file ${uri} does not exist`);
    }
    return contents.get(uri);
  }
  return {
    copyFile: async (sourceUri, path) =>
      void contents.set(toUri(path), readUri(sourceUri)),
    readBytes: async path => readUri(toUri(path)),
    writeBytes: async (path, bytes) => void contents.set(toUri(path), bytes),
    getUri: async path => (contents.has(toUri(path)) ? toUri(path) : null),
    // The camera's one file serves every photo, so it stays.
    deleteTemporaryFiles: async () => {},
    deletePath: async path =>
      [...contents.keys()]
        .filter(uri => `${uri}/`.startsWith(`${toUri(path)}/`))
        .forEach(uri => contents.delete(uri)),
  };
}

async function generateKey() {
  return randomBytes(32).toString('base64');
}

async function encryptText(key, text) {
  const nonce = randomBytes(NONCE_LENGTH);
  const aes = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
  const parts = [nonce, aes.update(text), aes.final(), aes.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

async function decryptText(key, sealedText) {
  const sealed = Buffer.from(sealedText, 'base64');
  const aes = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(key, 'base64'),
    sealed.subarray(0, NONCE_LENGTH),
  );
  aes.setAuthTag(sealed.subarray(-TAG_LENGTH));
  const body = aes.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH));
  return Buffer.concat([body, aes.final()]).toString();
}
