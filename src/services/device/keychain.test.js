import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns the stored secret', async () => {
  getGenericPassword.mockResolvedValue({username: 'token', password: 'abc'});
  expect(await keychain.getSecret('token')).toBe('abc');
});

test('returns null for a missing secret', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await keychain.getSecret('token')).toBeNull();
});

test('rejects when the keychain cannot be read', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  await expect(keychain.getSecret('token')).rejects.toThrow('E_CRYPTO_FAILED');
});

test('stores a secret for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({service: 'token'});
  await keychain.setSecret('token', 'abc');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'token',
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('rejects when the secret was not stored', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychain.setSecret('token', 'abc')).rejects.toThrow('token');
});
