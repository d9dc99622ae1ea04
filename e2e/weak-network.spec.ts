import type { Page, Request } from '@playwright/test';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { serverOrigin } from './support/environment';
import { waitUntilCached } from './support/network';
import { expect, test } from './support/test';

const getFirstCard = (page: Page) => page.getByText('Panier boulangerie').first();

/** Leaves the matching requests without a response. */
async function stallRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, () => {});
}

/** Publishes one basket more than the first page holds. Adjacent cards have different photos. */
async function publishTwoPages() {
  const shops = await Promise.all(Array.from({ length: 7 }, () => createPartner('shop')));
  for (const shop of [...shops, ...shops, ...shops]) await publishBasket(shop);
}

test('Home shows its cached baskets before any response', async ({ openApp }) => {
  await publishBasket(await createPartner('shop'));
  const page = await openApp('/home', await createCustomer());
  await waitUntilCached(page, 'Panier boulangerie');
  await stallRequests(page, `${serverOrigin}/**`);

  await page.reload();

  await expect(getFirstCard(page)).toBeVisible();
});

test('an uncached Home shows baskets after one list response', async ({ openApp }) => {
  await publishTwoPages();
  const page = await openApp('/account', await createCustomer());
  await stallRequests(page, `${serverOrigin}/**`);
  await page.route(/\/baskets\?.*limit=20/, (route) => route.continue());

  await page.goto('/home');

  await expect(getFirstCard(page)).toBeVisible();
});

test('an uncached Home loads under 250 kB with its photos', async ({ openApp }) => {
  await publishTwoPages();
  const page = await openApp('/account', await createCustomer());
  const requests: Request[] = [];
  page.on('requestfinished', (request) => {
    if (request.url().startsWith(serverOrigin)) requests.push(request);
  });

  await page.goto('/home');
  await page.locator('img[src*="-card.jpg"]').first().waitFor();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.waitForLoadState('networkidle');

  let byteCount = 0;
  for (const request of requests) {
    const { responseHeadersSize, responseBodySize } = await request.sizes();
    byteCount += responseHeadersSize + responseBodySize;
  }
  console.log(`Home: ${requests.length} responses, ${byteCount} bytes`);
  expect(byteCount).toBeLessThan(250_000);
});
