import {defineConfig} from '@playwright/test';
import {
  apiUrl,
  databaseUrl,
  findChromium,
  portEnv,
  previewUrl,
} from './e2e/support/settings';

const reuseExistingServer = Boolean(process.env.E2E_REUSE_SERVERS);

export default defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'tests', testMatch: '**/*.spec.js'},
    {
      name: 'screenshots',
      testMatch: '**/gallery/screenshots.js',
      timeout: 600_000,
    },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: {width: 360, height: 780},
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Africa/Accra',
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [
    {
      name: 'server',
      command: 'node ../e2e/support/dropDatabase.mjs && go run ./dev',
      cwd: 'server',
      env: {...portEnv, DATABASE_URL: databaseUrl},
      url: `${apiUrl}/healthz`,
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      name: 'preview',
      command:
        'npx vite build --config dev/vite.config.mjs --logLevel error && npx vite preview --config dev/vite.config.mjs --logLevel silent',
      env: portEnv,
      url: previewUrl,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
