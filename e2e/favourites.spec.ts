import { addFavourite } from '@/services/api/generated';

import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { publishBasket } from './support/baskets';
import { devApi } from './support/dev-server';
import { expect, test } from './support/test';

const ADD_LABEL = 'Add Fournil des Palmistes to favourites';
const REMOVE_LABEL = 'Remove Fournil des Palmistes from favourites';

test(
  'a favourite is added without a dialog, and its next basket is notified',
  { tag: '@acceptance-8' },
  async ({ openApp }) => {
    const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
    await publishBasket(shop);
    const page = await openApp('/', customer);

    await page.getByRole('button', { name: ADD_LABEL }).click();
    await expect(page.getByRole('alert')).toContainText('Added to favourites');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByRole('alert')).toBeHidden();

    const basket = await publishBasket(shop, { title: 'Panier du soir' });
    await page.getByRole('button', { name: /New basket at Fournil des Palmistes/ }).click();

    await expect(page).toHaveURL(`/baskets/${basket.id}`);
    const { data: pushes } = await devApi.get(`/push/${customer.user.id}`);
    expect(pushes).toMatchObject([{ kind: 'newBasket' }]);
  },
);

test('a heart pressed while signed out is added after sign-in', async ({ openApp }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  const basket = await publishBasket(shop);
  const page = await openApp(`/baskets/${basket.id}`);

  await page.getByRole('button', { name: ADD_LABEL }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(String(customer.user.email));
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page).toHaveURL(`/baskets/${basket.id}`);
  await expect(page.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
});

test('the Favourites tab shows live baskets and unfollows', async ({ openApp }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  await publishBasket(shop);
  await addFavourite({ auth: customer.token, path: { partnerId: shop.partnerId } });
  const page = await openApp('/favourites', customer);
  await expect(page.getByRole('button', { name: /^Panier boulangerie/ })).toBeVisible();

  await page.getByRole('button', { name: REMOVE_LABEL }).click();

  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
});
