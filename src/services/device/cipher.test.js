import {createMemoryServices} from '../../../dev/memoryServices';
import {cipher} from './cipher';

// expo-crypto's own WebCrypto implementation replaces its native module.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

test.each(['Ɛfua Ɔpɔku owes ₵50 😀', '100% + %41', ''])(
  'decrypts %j to the original text',
  async expected => {
    const key = await cipher.generateKey();
    const sealedText = await cipher.encryptText(key, expected);
    expect(await cipher.decryptText(key, sealedText)).toBe(expected);
  },
);

test("seals text that Node's AES-256-GCM opens", async () => {
  const key = await cipher.generateKey();
  const sealedText = await cipher.encryptText(key, 'Akosua');
  const actual = await createMemoryServices().cipher.decryptText(
    key,
    sealedText,
  );
  expect(actual).toBe('Akosua');
});

test('rejects another key', async () => {
  const sealedText = await cipher.encryptText(await cipher.generateKey(), 'a');
  const otherKey = await cipher.generateKey();
  await expect(cipher.decryptText(otherKey, sealedText)).rejects.toBeDefined();
});
