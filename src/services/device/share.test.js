import {TurboModuleRegistry} from 'react-native';
import {exists} from '../../../dev/testing/fakeFileSystem';
import {share} from './share';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/fakeFileSystem'),
);
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return {
    ...registry,
    getEnforcing: name =>
      name === 'RNShare' ? shareModule : registry.getEnforcing(name),
  };
});

const {open} = TurboModuleRegistry.getEnforcing('RNShare');
const RECEIPT = {title: 'Receipt', message: 'GHS 200.00'};

const sharePdf = fileName =>
  share.shareFile({
    fileName,
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(1),
  });

beforeEach(() => open.mockResolvedValue({success: true}));

test('resolves when the user closes the share sheet', async () => {
  open.mockResolvedValue({success: false});
  await expect(share.shareText(RECEIPT)).resolves.toBeUndefined();
});

test('rejects when the share sheet fails', async () => {
  open.mockRejectedValue(new Error('not_available'));
  await expect(share.shareText(RECEIPT)).rejects.toThrow('not_available');
});

test('shares a file from the cache directory under an encoded name', async () => {
  await sharePdf('Ɛfua c/o Yaw #2.pdf');
  const [{url, urls = [url]}] = open.mock.lastCall;
  expect(urls).toEqual([
    'file:///caches/shared/%C6%90fua%20c-o%20Yaw%20%232.pdf',
  ]);
});

test('deletes the previous shared file', async () => {
  await sharePdf('first.pdf');
  await sharePdf('second.pdf');
  expect(await exists('/caches/shared/first.pdf')).toBe(false);
});
