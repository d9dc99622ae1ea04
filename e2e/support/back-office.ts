import { randomUUID } from 'node:crypto';

import { expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { PASSWORD } from './accounts';
import { devApi } from './dev-server';
import { serverOrigin } from './environment';

type OpenApp = (url: string, session: undefined, options: BrowserContextOptions) => Promise<Page>;

/** Opens `path` on a desktop as a new administrator, whose session lasts 12 hours of server time. */
export async function openBackOffice(openApp: OpenApp, path = '/admin'): Promise<Page> {
  const email = `${randomUUID()}@example.test`;
  await devApi.post('/administrators', { email, password: PASSWORD });
  const page = await openApp(serverOrigin + path, undefined, {
    baseURL: serverOrigin,
    viewport: { width: 1280, height: 800 },
  });
  await page.getByLabel('Adresse e-mail').fill(email);
  await page.getByLabel('Mot de passe').fill(PASSWORD);
  await page.getByRole('button', { name: 'Se connecter' }).click();
  await expect(page.getByRole('navigation', { name: 'Sections' })).toBeVisible();
  return page;
}

/** Opens the form of `action`, whose link and submit button share that name, and confirms it. */
export async function submitDecision(page: Page, action: string, reason: string): Promise<void> {
  await page.getByRole('link', { name: action }).click();
  await page.getByLabel('Motif').fill(reason);
  await page.getByRole('button', { name: action }).click();
  await expect(page.getByRole('status')).toBeVisible();
}
