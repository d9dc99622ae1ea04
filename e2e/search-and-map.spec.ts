import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { addProduct, createFarm } from './support/farms';
import { disconnectServer, waitUntilCached } from './support/network';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';

const KOUROU = { municipalityCode: '97304', latitude: 5.158, longitude: -52.643 };

test('search ignores case, accents, ligatures and hyphens', async ({ openApp }) => {
  await addProduct(await createFarm({ name: 'Abattis Nord', municipalityCode: '97311' }), {
    name: 'Pastèque',
  });
  await addProduct(await createFarm({ name: 'Abattis Sud', municipalityCode: '97352' }), {
    name: 'Œufs',
  });
  const page = await openApp('/home');
  await page.getByRole('tab', { name: 'Farm' }).click();
  await page.getByRole('button', { name: 'Search and filter' }).click();
  const expectedFarms = {
    SAUL: 'Abattis Sud',
    pasteque: 'Abattis Nord',
    oeufs: 'Abattis Sud',
    'saint laurent': 'Abattis Nord',
  };

  for (const [query, expectedFarm] of Object.entries(expectedFarms)) {
    // The farms of earlier tests stay listed, so the query also names these two.
    await page.getByRole('searchbox').fill(`abattis ${query}`);
    await expect(page.getByText(/^Abattis/)).toHaveText([expectedFarm]);
  }
});

test('filters work on the cached offers while offline', async ({ openApp }) => {
  const shop = await createPartner('shop');
  await publishBasket(shop);
  await publishBasket(shop, { title: 'Panier de fruits', allergens: [] });
  const page = await openApp('/home');
  await waitUntilCached(page, 'Panier de fruits');
  await disconnectServer(page);
  await page.reload();

  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'No gluten' }).click();
  await page.getByRole('button', { name: 'Show 1 offer' }).click();

  await expect(page.getByText(/^Panier/)).toHaveText(['Panier de fruits']);
});

test('a price pin leads to its basket, and the basket to its shop', async ({ openApp }) => {
  await publishBasket(await createPartner('shop'));
  const shop = await createPartner('shop', { name: 'Épicerie des Roches', ...KOUROU });
  await publishBasket(shop, { title: 'Panier épicerie', priceCents: 450 });
  const page = await openApp('/home');

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByRole('radio', { name: /4.50/ }).click();
  await page.getByRole('button', { name: /^Panier épicerie/ }).click();
  await page.getByRole('button', { name: /^Épicerie des Roches/ }).click();

  await expect(page.getByRole('heading', { name: 'Épicerie des Roches' })).toBeVisible();
});

test('an order shows its address on a map and leads to its shop', async ({ openApp }) => {
  const customer = await createCustomer();
  const basket = await publishBasket(await createPartner('shop'));
  const order = await buyBasket(customer, basket.id);

  const page = await openApp(`/orders/${order.id}`, customer);

  await expect(page.getByTestId('map')).toBeVisible();
  await page.getByRole('button', { name: 'See the shop' }).click();
  await expect(page.getByRole('heading', { name: 'Fournil des Palmistes' })).toBeVisible();
});
