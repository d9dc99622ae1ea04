import { expect, test } from '@playwright/test';

import { findBasket, getPartnerPath } from './support/seeded-data';
import { captureServerPages } from './support/server-pages';
import { PHONE_VIEWPORT } from './support/variants';

test('the pages are accessible and fit the viewport', async ({ page }) => {
  const basket = await findBasket(({ status }) => status === 'published');
  const serverPages = [
    { name: 'home', path: '/' },
    { name: 'basket', path: `/baskets/${basket.id}` },
    { name: 'shop', path: await getPartnerPath('shop') },
    { name: 'farm', path: await getPartnerPath('farm') },
    { name: 'terms', path: '/terms' },
    { name: 'account-deletion', path: '/delete-account' },
    { name: 'not-found', path: '/partners/unknown' },
  ];

  expect(await captureServerPages(page, serverPages, PHONE_VIEWPORT)).toEqual([]);
});
