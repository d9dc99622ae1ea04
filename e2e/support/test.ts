import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import type { Session } from '@/services/api/generated';

import { getServerTime, setServerTime } from './dev-server';
import { createStorageState } from './storage-state';

export { expect } from '@playwright/test';

type Fixtures = {
  /** Opens `path` on a phone of its own, signed in with `session` if there is one. */
  openApp: (path: string, session?: Session, options?: BrowserContextOptions) => Promise<Page>;
  /** A Tuesday at 15:00 in Cayenne, later than any previous test, whose baskets have thus ended. */
  startTime: Date;
};

const TUESDAY = 2;

function getNextStartTime(now: Date): Date {
  const dayCount = (TUESDAY - now.getUTCDay() + 7) % 7 || 7;
  return new Date(
    Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + dayCount, 18),
  );
}

export const test = baseTest.extend<Fixtures>({
  startTime: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provideFixture) => {
      const startTime = getNextStartTime(await getServerTime());
      await setServerTime(startTime);
      await provideFixture(startTime);
    },
    { auto: true },
  ],

  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (path, session, options) => {
      const context = await browser.newContext({
        storageState: createStorageState(session),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
