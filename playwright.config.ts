import { defineConfig } from '@playwright/test';

import {
  appOrigin,
  appPort,
  getChromiumPath,
  getDatabaseUrl,
  serverOrigin,
  serverPort,
} from './e2e/support/environment';

const BUILD_TIMEOUT_MS = 15 * 60_000;

export const apiServer = {
  command: 'go -C server run ./dev -seed=false -reset',
  env: { PORT: String(serverPort), DATABASE_URL: getDatabaseUrl() },
  url: `${serverOrigin}/api/v1/health`,
  timeout: BUILD_TIMEOUT_MS,
};

export const appServer = {
  // A static export loads several times faster than Metro's development bundle.
  command: 'npx expo export --platform web --no-minify && node serve-export.mjs',
  cwd: 'dev',
  env: { PORT: String(appPort) },
  url: appOrigin,
  timeout: BUILD_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  // The tests share the server's clock, so they run one at a time.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: appOrigin,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // Not Cayenne, so that a time shown in the phone's zone fails a test.
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: [apiServer, appServer],
});
