import { readFile } from 'node:fs/promises';

import { createCustomer, PASSWORD } from './support/accounts';
import { serverOrigin } from './support/environment';
import { expect, test } from './support/test';

test('a user exports their data as a JSON file', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp('/account', customer);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export my data/ }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).tables.users).toMatchObject([{ email: customer.user.email }]);
});

test('a user deletes their account in the app', async ({ openApp }) => {
  const page = await openApp('/account', await createCustomer());

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('heading', { name: 'This is permanent' }).waitFor();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a deletion on the website signs the app out', async ({ openApp }) => {
  const customer = await createCustomer();
  const app = await openApp('/account', customer);
  const website = await openApp(`${serverOrigin}/delete-account`);

  await website.getByLabel('Email address').fill(String(customer.user.email));
  await website.getByLabel('Password').fill(PASSWORD);
  await website.getByRole('checkbox').check();
  await website.getByRole('button', { name: 'Delete my account' }).click();

  await expect(website.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(app).toHaveURL(/sign-in/);
});
