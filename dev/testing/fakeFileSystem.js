/**
 * Replaces react-native-fs in Jest. Where Android and iOS differ, it behaves
 * as the stricter one.
 */
export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const TemporaryDirectoryPath = '/tmp';

const DIRECTORY = Symbol('directory');
const entries = new Map();

function requireEntry(path) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entries.get(path);
}

export function clearEntries() {
  entries.clear();
}

export async function exists(path) {
  return entries.has(path);
}

export async function mkdir(path) {
  entries.set(path, DIRECTORY);
}

export async function readDir(directory) {
  return [...entries.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => ({path}));
}

export async function readFile(path) {
  return requireEntry(path);
}

export async function writeFile(path, content) {
  requireEntry(path.slice(0, path.lastIndexOf('/')));
  entries.set(path, content);
}

export async function copyFile(sourceUri, path) {
  if (entries.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
  await writeFile(path, requireEntry(sourceUri.replace('file://', '')));
}

export async function unlink(path) {
  requireEntry(path);
  [...entries.keys()]
    .filter(key => `${key}/`.startsWith(`${path}/`))
    .forEach(key => entries.delete(key));
}
