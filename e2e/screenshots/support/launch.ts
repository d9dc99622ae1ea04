import type { Page } from '@playwright/test';

import type { LaunchOptions } from '@/dev/app-controls';
import { i18n } from '@/lib/i18n';

import { scaleText } from './native-props';
import type { Scenario } from './scenario';
import { PHONE_VIEWPORT, variants, type Variant } from './variants';

export type ResolvedScenario = Omit<Scenario, 'path'> & Pick<LaunchOptions, 'path' | 'session'>;

const API_URL_PATTERN = /\/api\/v1\/(?!health|.*photo)/;

/** Waits until the requests and the photos have loaded and the markup has stopped changing. */
export async function waitUntilSettled(page: Page, shouldAwaitRequests = true): Promise<void> {
  const previous = await page.evaluateHandle(() => ({ html: '' }));
  await page.waitForFunction(
    ([snapshot, hasRequests]) => {
      const html = document.body.innerHTML;
      const isStable = html === snapshot.html && document.body.innerText !== '';
      snapshot.html = html;
      const isLoading = [...document.images].some(
        (image) => !image.complete && image.checkVisibility() && image.y < innerHeight,
      );
      return isStable && !isLoading && !(hasRequests && window.appControls.countPendingRequests());
    },
    [previous, shouldAwaitRequests] as const,
    { polling: 120 },
  );
}

export async function launchApp(
  page: Page,
  scenario: ResolvedScenario,
  variant: Variant,
): Promise<void> {
  const { language = 'fr', colorScheme = 'light', fontScale = 1, isOnline = true } = variant;
  const { path, session } = scenario;
  const preferences = { isFirstLaunch: false, ...scenario.preferences, language };

  await page.evaluate(() => window.appControls.unmountApp());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  if (variant.handleRequest) await page.route(API_URL_PATTERN, variant.handleRequest);
  await page.setViewportSize(variant.viewport ?? PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme });
  // The resize event, which resets the font scale, is dispatched with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const options = { path, session, preferences, fontScale, isOnline };
  await page.evaluate((launchOptions) => window.appControls.mountApp(launchOptions), options);
  await waitUntilSettled(page, variant !== variants.loading);

  if (scenario.interact) {
    await scenario.interact(page, i18n.getFixedT(language));
    await waitUntilSettled(page, variant !== variants.loading);
  }
  if (fontScale !== 1) {
    await scaleText(page, fontScale);
    await waitUntilSettled(page);
  }
}
