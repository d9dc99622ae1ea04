import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import { createBasket, type BasketInput, type ShopBasket } from '@/services/api/generated';

import type { PartnerSession } from './accounts';
import { getServerTime } from './dev-server';
import { addPhoto } from './photos';

/** By default two baskets worth 10 € at 6 €, from 18:00 to 19:00 if the clock was not moved. */
export async function publishBasket(
  shop: PartnerSession,
  overrides: Partial<BasketInput> = {},
): Promise<ShopBasket> {
  const currentHour = (await getServerTime()).setUTCMinutes(0, 0, 0);
  const { data: basket } = await createBasket({
    auth: shop.token,
    body: {
      title: 'Panier boulangerie',
      description: 'Pains et viennoiseries du jour.',
      category: 'bakery',
      allergens: ['gluten', 'milk', 'eggs'],
      photoId: shop.photoId,
      originalValueCents: 1000,
      priceCents: 600,
      quantity: 2,
      slotStart: addHours(currentHour, 3).toISOString(),
      slotEnd: addHours(currentHour, 4).toISOString(),
      status: 'published',
      ...overrides,
    },
  });
  return basket;
}

/** Publishes "Panier traiteur", worth 10 €, starting on the Pro tab. */
export async function submitBasketForm(page: Page, price: string): Promise<void> {
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await addPhoto(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Panier traiteur');
  await page.getByRole('textbox', { name: 'Original value' }).fill('10');
  await page.getByRole('textbox', { name: 'Selling price' }).fill(price);
  await page.getByRole('radio', { name: 'Meals' }).click();
  await page.getByRole('checkbox', { name: 'Fish' }).click();
  await page.getByRole('button', { name: 'Publish the basket' }).click();
}
