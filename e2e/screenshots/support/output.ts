import path from 'node:path';

import { test, type Page } from '@playwright/test';

const MAX_VIEWPORT_HEIGHT = 2000;

/** `ONLY` is a regular expression on capture names, such as `checkout.dark`. */
export function isCaptureSelected(captureName: string): boolean {
  return new RegExp(process.env.ONLY ?? '').test(captureName);
}

/** Writes `screenshots/<subject>/<captureName>.png`, where the scenario file names the subject. */
export async function saveScreenshot(
  page: Page,
  captureName: string,
  fullPage = false,
): Promise<void> {
  const subject = path.basename(String(test.info().titlePath[0]), '.screens.ts');
  await page.screenshot({
    path: path.join('screenshots', subject, `${captureName}.png`),
    animations: 'disabled',
    fullPage,
  });
}

/** Returns false if nothing scrolls. */
export async function fitViewportToContent(page: Page): Promise<boolean> {
  const { width, height, hiddenHeight } = await page.locator('div').evaluateAll((elements) => {
    const hiddenHeights = elements
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return { width: innerWidth, height: innerHeight, hiddenHeight: Math.max(0, ...hiddenHeights) };
  });
  if (hiddenHeight === 0) return false;
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_VIEWPORT_HEIGHT),
  });
  return true;
}
