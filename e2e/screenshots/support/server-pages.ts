import type { Page, ViewportSize } from '@playwright/test';

import { serverOrigin } from '../../support/environment';
import { findAxeViolations, findHorizontalOverflow } from './audit';
import { isCaptureSelected, saveScreenshot } from './output';
import { SMALL_VIEWPORT } from './variants';

export type ServerPage = {
  name: string;
  path: string;
  /** CSS selectors of the links to follow from `path`, in order. */
  linkSelectors?: string[];
};

async function openServerPage(page: Page, { path, linkSelectors = [] }: ServerPage): Promise<void> {
  await page.goto(serverOrigin + path);
  for (const selector of linkSelectors) {
    await page.goto(serverOrigin + (await page.locator(selector).first().getAttribute('href')));
  }
}

/** Captures server-rendered pages in both themes and at 320 points, and returns their problems. */
export async function captureServerPages(
  page: Page,
  serverPages: ServerPage[],
  viewport: ViewportSize,
): Promise<string[]> {
  const variants = [
    { name: 'content', colorScheme: 'light', viewport },
    { name: 'dark', colorScheme: 'dark', viewport },
    { name: 'small', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  ] as const;

  const problems = [];
  for (const serverPage of serverPages) {
    const selectedVariants = variants.filter(({ name }) =>
      isCaptureSelected(`${serverPage.name}.${name}`),
    );
    if (selectedVariants.length > 0) await openServerPage(page, serverPage);
    for (const variant of selectedVariants) {
      const captureName = `${serverPage.name}.${variant.name}`;
      await page.setViewportSize(variant.viewport);
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      await saveScreenshot(page, captureName, true);
      const pageProblems = [
        ...(await findAxeViolations(page)),
        ...(await findHorizontalOverflow(page)),
      ];
      problems.push(...pageProblems.map((problem) => `${captureName}: ${problem}`));
    }
  }
  return problems;
}
