import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { disconnectServer, reconnectServer, waitUntilCached } from './support/network';
import { expect, test } from './support/test';

test('a visitor sees the offers without an account', async ({ openApp }) => {
  await publishBasket(await createPartner('shop'));
  const page = await openApp('/');

  await page.getByRole('button', { name: 'See offers without an account' }).click();

  const card = page.getByRole('button', { name: /^Panier boulangerie/ });
  await expect(card).toContainText('Today, 18:00 – 19:00');
});

test('the municipality picker filters the offers', async ({ openApp }) => {
  await publishBasket(await createPartner('shop', { municipalityCode: '97352' }));
  const page = await openApp('/', await createCustomer());

  await page.getByRole('button', { name: 'Change municipality' }).click();
  await page.getByRole('textbox', { name: 'Search for a municipality' }).fill('SAUL');
  await page.getByRole('radio', { name: 'Saül' }).click();

  await expect(page.getByText('Panier boulangerie')).toBeVisible();
});

test('the area chosen by a swipe is remembered after a restart', async ({ openApp }) => {
  const page = await openApp('/home');
  const farmTab = page.getByRole('tab', { name: 'Farm' });

  await page.getByRole('tab', { name: 'Surplus' }).dragTo(farmTab, { steps: 10 });
  await expect(farmTab).toHaveAttribute('aria-selected', 'true');
  await page.reload();

  await expect(farmTab).toHaveAttribute('aria-selected', 'true');
});

test('an offline cold start shows the cached offers under the banner', async ({ openApp }) => {
  await publishBasket(await createPartner('shop'));
  const page = await openApp('/', await createCustomer());
  await waitUntilCached(page, 'Panier boulangerie');

  await disconnectServer(page);
  await page.reload();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(page.getByText('Panier boulangerie')).toBeVisible();
});

test('the offline banner disappears when the server answers again', async ({ openApp }) => {
  const page = await openApp('/home');
  await disconnectServer(page);
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await reconnectServer(page);

  await expect(page.getByText(/^Offline/)).toBeHidden();
});
