import {
  clearEntries,
  exists,
  mkdir,
  writeFile,
} from '../../../dev/testing/fakeFileSystem';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/fakeFileSystem'),
);

const BYTES = Uint8Array.of(0, 128, 255);

beforeEach(clearEntries);

test('reads the bytes that it wrote into a new directory', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);
  expect(await files.readBytes('photos/a.jpg')).toEqual(BYTES);
});

test('copies over an existing file', async () => {
  await files.writeBytes('new.jpg', BYTES);
  await files.writeBytes('photos/a.jpg', Uint8Array.of(1));
  await files.copyFile(await files.getUri('new.jpg'), 'photos/a.jpg');
  expect(await files.readBytes('photos/a.jpg')).toEqual(BYTES);
});

test('has no URI for a file whose directory was deleted', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);
  await files.deletePath('photos');
  expect(await files.getUri('photos/a.jpg')).toBeNull();
});

test('ignores the deletion of a missing path', async () => {
  await expect(files.deletePath('photos')).resolves.toBeUndefined();
});

test('rejects a read of a missing file', async () => {
  await expect(files.readBytes('a.jpg')).rejects.toThrow('ENOENT');
});

test.each([
  ['/caches/shared', 'customers.csv'],
  ['/tmp', 'camera.jpg'],
])('deleteTemporaryFiles deletes %s/%s', async (directory, name) => {
  await mkdir(directory);
  await writeFile(`${directory}/${name}`, 'content');

  await files.deleteTemporaryFiles();

  expect(await exists(`${directory}/${name}`)).toBe(false);
});
