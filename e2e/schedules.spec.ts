import { addHours } from 'date-fns/addHours';

import { addFavourite } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { runJob, setServerTime } from './support/dev-server';
import { buyBasket } from './support/orders';
import { addPhoto } from './support/photos';
import { expect, test } from './support/test';

test('a recurring basket goes on sale at its publication time with the quantity of the day', async ({
  openApp,
  startTime,
}) => {
  const nextMorning = addHours(startTime, 18);
  await setServerTime(nextMorning);
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  await addFavourite({ auth: customer.token, path: { partnerId: shop.partnerId } });
  const shopPage = await openApp('/pro', shop);

  await shopPage.getByRole('button', { name: /^Recurring baskets/ }).click();
  await shopPage.getByRole('button', { name: 'New recurring basket' }).click();
  await addPhoto(shopPage);
  await shopPage.getByRole('textbox', { name: 'Title' }).fill('Panier du soir');
  await shopPage.getByRole('textbox', { name: 'Original value' }).fill('12');
  await shopPage.getByRole('textbox', { name: 'Selling price' }).fill('5');
  await shopPage.getByRole('radio', { name: 'Bakery' }).click();
  await shopPage.getByRole('checkbox', { name: 'Gluten' }).click();
  await shopPage.getByRole('button', { name: 'Save' }).click();
  await expect(
    shopPage.getByRole('button', { name: /^Today 1 basket, on sale at 12:00/ }),
  ).toBeVisible();

  await shopPage.goto('/pro');
  await shopPage.getByRole('button', { name: /^Today 1 basket/ }).click();
  await shopPage.getByRole('button', { name: 'Increase: Quantity' }).click();
  await shopPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(shopPage.getByRole('button', { name: /^Today 2 baskets/ })).toBeVisible();
  const customerPage = await openApp(`/partners/${shop.partnerId}`, customer);
  await expect(customerPage.getByText('Next basket: today at 12:00')).toBeVisible();

  await setServerTime(addHours(nextMorning, 3));
  await runJob('publish-recurring-baskets');

  await expect(
    shopPage.getByRole('button', { name: 'Today 0 of 2 reserved On sale' }),
  ).toBeVisible();
  await expect(customerPage.getByRole('button', { name: /^Panier du soir/ })).toBeVisible();
  await expect(customerPage.getByText('Next basket: tomorrow at 12:00')).toBeVisible();

  // The pause also keeps this basket off the Home screen of later tests.
  await shopPage.getByRole('switch', { name: 'Publish Panier du soir automatically' }).click();
  await expect(shopPage.getByRole('switch', { checked: false })).toBeEnabled();
});

test('a closure warns the shop about an order and tells customers when it reopens', async ({
  openApp,
  startTime,
}) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  const nextDayBasket = await publishBasket(shop, {
    slotStart: addHours(startTime, 24).toISOString(),
    slotEnd: addHours(startTime, 25).toISOString(),
  });
  await buyBasket(customer, nextDayBasket.id);
  const shopPage = await openApp('/pro', shop);

  await shopPage.getByRole('button', { name: /^Closures/ }).click();
  await shopPage.getByRole('button', { name: 'Add a closure' }).click();
  await shopPage.getByRole('button', { name: 'Save' }).click();

  await expect(shopPage.getByText('Already on these dates: 1 offer, 1 order')).toBeVisible();
  const visitorPage = await openApp(`/partners/${shop.partnerId}`);
  await expect(visitorPage.getByText(/^Reopens Thursday/)).toBeVisible();
});
