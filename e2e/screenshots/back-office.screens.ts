import { expect, test } from '@playwright/test';

import { getTestCredentials } from '@/dev/test-logins';

import { serverOrigin } from '../support/environment';
import { captureServerPages, type ServerPage } from './support/server-pages';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const FIRST_ROW_LINK = 'tbody a';
const SECTIONS = [
  'applications',
  'partners',
  'relay-points',
  'orders',
  'disputes',
  'payouts',
  'bank-files',
  'reports',
  'users',
];

const signInPage = { name: 'sign-in', path: '/admin/sign-in' };
const signedInPages: ServerPage[] = [
  { name: 'overview', path: '/admin' },
  ...SECTIONS.flatMap((section) => [
    { name: section, path: `/admin/${section}` },
    { name: `${section}-detail`, path: `/admin/${section}`, linkSelectors: [FIRST_ROW_LINK] },
  ]),
  {
    name: 'decision-form',
    path: '/admin/disputes',
    linkSelectors: [FIRST_ROW_LINK, 'a[href$="/partial-refund"]'],
  },
  { name: 'order-search', path: '/admin/orders/search?q=mar' },
  { name: 'relay-point-form', path: '/admin/relay-points/new' },
  { name: 'no-match', path: '/admin/users?q=choucroute' },
  { name: 'audit', path: '/admin/audit' },
  { name: 'not-found', path: '/admin/orders/unknown' },
];

test('the pages are accessible and fit the viewport', async ({ page }) => {
  const signInProblems = await captureServerPages(page, [signInPage], DESKTOP_VIEWPORT);
  const form = getTestCredentials('admin');
  await page.request.post(serverOrigin + signInPage.path, { form });

  const problems = await captureServerPages(page, signedInPages, DESKTOP_VIEWPORT);

  expect([...signInProblems, ...problems]).toEqual([]);
});
