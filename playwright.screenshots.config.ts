import { defineConfig } from '@playwright/test';

import { createStorageState } from './e2e/support/storage-state';
import e2eConfig, { apiServer, appServer } from './playwright.config';

// Tuesday 12 January 2027 at 15:00 in Cayenne.
const START_TIME = Date.parse('2027-01-12T18:00:00Z');

export default defineConfig({
  testDir: 'e2e/screenshots',
  testMatch: '*.screens.ts',
  workers: 1,
  // One test captures every screen of a subject.
  timeout: 30 * 60_000,
  reporter: 'list',
  use: {
    ...e2eConfig.use,
    storageState: createStorageState(),
    locale: 'fr-FR',
    actionTimeout: 15_000,
    screenshot: 'off',
    // Hinting rounds the width of each glyph, so text would wrap elsewhere than on a phone.
    launchOptions: { ...e2eConfig.use?.launchOptions, args: ['--font-render-hinting=none'] },
    contextOptions: { reducedMotion: 'reduce' },
  },
  webServer: [
    {
      ...apiServer,
      command: `go -C server run ./dev -reset -clock-offset=${START_TIME - Date.now()}ms`,
      reuseExistingServer: true,
    },
    { ...appServer, reuseExistingServer: true },
  ],
});
