import { getBasket, withdrawBasket } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { getPickupCode, holdBasket, payByCard } from './support/orders';
import { expect, test } from './support/test';

test(
  'reserving and paying shows a code and leaves one basket',
  { tag: '@acceptance-1' },
  async ({ openApp }) => {
    await publishBasket(await createPartner('shop'), { quantity: 2 });
    const page = await openApp('/home', await createCustomer());

    await page.getByRole('button', { name: /Panier boulangerie/ }).click();
    await page.getByRole('button', { name: 'Reserve · 6.50 €' }).click();
    await payByCard(page);

    await expect(getPickupCode(page)).toBeVisible();
    await page.goto('/home');
    await expect(page.getByText('Only 1 left')).toBeVisible();
  },
);

test(
  'one of two simultaneous customers gets the last basket',
  { tag: '@acceptance-5' },
  async ({ openApp }) => {
    const basket = await publishBasket(await createPartner('shop'), { quantity: 1 });
    const pages = [
      await openApp(`/baskets/${basket.id}`, await createCustomer()),
      await openApp(`/baskets/${basket.id}`, await createCustomer()),
    ];
    const buttons = pages.map((page) => page.getByRole('button', { name: 'Reserve · 6.50 €' }));
    await Promise.all(buttons.map((button) => button.waitFor()));

    await Promise.all(buttons.map((button) => button.click()));

    const outcomes = await Promise.all(
      pages.map((page) => page.getByText(/^(Checkout|Just sold out)$/).textContent()),
    );
    expect(outcomes.sort()).toEqual(['Checkout', 'Just sold out']);
  },
);

test('a basket withdrawn while its page is open cannot be reserved', async ({ openApp }) => {
  const shop = await createPartner('shop');
  const basket = await publishBasket(shop);
  const page = await openApp(`/baskets/${basket.id}`, await createCustomer());
  const reserveButton = page.getByRole('button', { name: 'Reserve · 6.50 €' });
  await reserveButton.waitFor();

  await withdrawBasket({ auth: shop.token, path: { basketId: basket.id } });
  await reserveButton.click();

  await expect(page.getByText('The shop has stopped selling this basket.')).toBeVisible();
});

test('cancelling a reservation returns the basket to stock', async ({ openApp }) => {
  const basket = await publishBasket(await createPartner('shop'), { quantity: 2 });
  const customer = await createCustomer();
  const order = await holdBasket(customer, basket.id);
  const page = await openApp(`/checkout/${order.id}`, customer);

  await page.getByRole('button', { name: 'Cancel the reservation' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await page.getByText('You cancelled this order').waitFor();

  expect((await getBasket({ path: { basketId: basket.id } })).data.remaining).toBe(2);
});
