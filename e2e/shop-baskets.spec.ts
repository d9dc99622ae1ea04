import { addHours } from 'date-fns/addHours';

import { getOrder, listShopBaskets, setBasketQuantity } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket, submitBasketForm } from './support/baskets';
import { setServerTime } from './support/dev-server';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';

test(
  'a price of 8 € for a value of 10 € blocks saving',
  { tag: '@acceptance-2' },
  async ({ openApp }) => {
    const shop = await createPartner('shop');
    const page = await openApp('/pro', shop);

    await submitBasketForm(page, '8');

    await expect(
      page.getByText('The discount must be at least 30 %: 7.00 € at most.'),
    ).toBeVisible();
    await expect(page.getByText('To correct: selling price.')).toBeVisible();
    const { data: baskets } = await listShopBaskets({
      auth: shop.token,
      query: { scope: 'active' },
    });
    expect(baskets.items).toEqual([]);
  },
);

test('a basket published through the form appears on Home in Cayenne time', async ({ openApp }) => {
  const page = await openApp('/pro', await createPartner('shop'));

  await submitBasketForm(page, '6,5');
  await page.getByRole('tab', { name: 'Home' }).click();

  const card = page.getByRole('button', { name: /Panier traiteur/ });
  await expect(card).toContainText('6.50 €');
  await expect(card).toContainText('Today, 18:00 – 19:00');
});

test('yesterday’s basket is published again in two taps', async ({ openApp, startTime }) => {
  const shop = await createPartner('shop');
  await publishBasket(shop, { quantity: 4 });
  await setServerTime(addHours(startTime, 24));
  const page = await openApp('/pro', shop);

  await page.getByRole('button', { name: 'Publish again' }).click();
  await page.getByRole('button', { name: 'Publish the basket' }).click();

  await expect(page.getByRole('group', { name: '4 on sale' })).toBeVisible();
});

test('the title of a basket with a paid order can be edited', async ({ openApp }) => {
  const shop = await createPartner('shop');
  await buyBasket(await createCustomer(), (await publishBasket(shop)).id);
  const page = await openApp('/pro/baskets', shop);

  await page.getByRole('button', { name: /1 of 2 reserved/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Panier du soir');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /1 of 2 reserved/ })).toContainText(
    'Panier du soir',
  );
});

test('an open form keeps a quantity that was lowered on another phone', async ({ openApp }) => {
  const shop = await createPartner('shop');
  const { id: basketId } = await publishBasket(shop, { quantity: 5 });
  const page = await openApp('/pro/baskets', shop);
  await page.getByRole('button', { name: /0 of 5 reserved/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Panier du soir');
  await setBasketQuantity({ auth: shop.token, path: { basketId }, body: { quantity: 3 } });

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Quantity: 3')).toBeVisible();
  await page.getByRole('button', { name: 'Check the form' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /0 of 3 reserved/ })).toContainText(
    'Panier du soir',
  );
});

test('cancelling a basket’s orders refunds the customer with the reason', async ({ openApp }) => {
  const shop = await createPartner('shop');
  const customer = await createCustomer();
  const { id: orderId } = await buyBasket(customer, (await publishBasket(shop)).id);
  const page = await openApp('/pro/baskets', shop);

  await page.getByRole('button', { name: /1 of 2 reserved/ }).click();
  await page.getByRole('button', { name: 'Cancel orders' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Panne de four');
  await page.getByRole('button', { name: 'Cancel and refund' }).click();

  await expect(page.getByText('No baskets on sale')).toBeVisible();
  const { data: order } = await getOrder({ auth: customer.token, path: { orderId } });
  expect(order).toMatchObject({ status: 'refunded', statusNote: 'Panne de four' });
});

test('a draft is published from the list of offers', async ({ openApp }) => {
  const shop = await createPartner('shop');
  await publishBasket(shop, { status: 'draft' });
  const page = await openApp('/pro/baskets', shop);

  await page.getByRole('button', { name: /Panier boulangerie/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Publish/ })
    .click();

  await expect(page.getByText('0 of 2 reserved')).toBeVisible();
});

test('the quantity is changed from the list of offers', async ({ openApp }) => {
  const shop = await createPartner('shop');
  await publishBasket(shop);
  const page = await openApp('/pro/baskets', shop);

  await page.getByRole('button', { name: /Panier boulangerie/ }).click();
  await page.getByRole('button', { name: 'Change the quantity' }).click();
  await page.getByRole('button', { name: /^Increase/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('0 of 3 reserved')).toBeVisible();
});
