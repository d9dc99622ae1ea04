import { randomUUID } from 'node:crypto';

import { getCurrentUser, signOut } from '@/services/api/generated';

import { createCustomer, PASSWORD } from './support/accounts';
import { disconnectServer, reconnectServer } from './support/network';
import { expect, test } from './support/test';

async function getTokenStatus(token: string): Promise<number> {
  return (await getCurrentUser({ auth: token, validateStatus: null })).status;
}

test('a new customer signs up and reaches Home in their municipality', async ({ openApp }) => {
  const page = await openApp('/');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maëlys');
  await page.getByRole('textbox', { name: 'Email address' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Municipality' }).click();
  await page.getByRole('radio', { name: 'Kourou' }).click();
  await page.getByRole('button', { name: 'Create my account' }).click();

  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('button', { name: 'Municipality, Kourou' })).toBeVisible();
});

test('a revoked session leads to sign-in, then back to the page', async ({ openApp }) => {
  const customer = await createCustomer();
  await signOut({ auth: customer.token });

  const page = await openApp('/account', customer);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
});

test('sign-out revokes the token', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp('/account', customer);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign me out' }).click();

  await expect.poll(() => getTokenStatus(customer.token)).toBe(401);
});

test('an offline sign-out revokes the token at the next launch', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp('/account', customer);
  await disconnectServer(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/sign-out'),
  );
  await page.getByRole('button', { name: 'Yes, sign me out' }).click();
  await failedRequest;

  await reconnectServer(page);
  await page.reload();

  await expect.poll(() => getTokenStatus(customer.token)).toBe(401);
});
