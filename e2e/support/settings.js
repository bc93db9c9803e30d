import {existsSync} from 'node:fs';
import path from 'node:path';

// The default ports differ from those of `npm run dev`, so both can run at once.
const {
  PORT = '8090',
  PREVIEW_PORT = '5190',
  DATABASE_URL = 'postgres://127.0.0.1:5432/kakra_dev?sslmode=disable',
} = process.env;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function getTestDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname += '_e2e';
  return url.href;
}

export const portEnv = {PORT, PREVIEW_PORT};
export const apiUrl = `http://127.0.0.1:${PORT}`;
export const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
export const databaseUrl = getTestDatabaseUrl();

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
