import { addDays } from 'date-fns/addDays';

import { signOut, type Order, type Session } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { disconnectServer, waitUntilCached } from './support/network';
import { buyBasket, getPickupCode } from './support/orders';
import { expect, test } from './support/test';

let customer: Session;
let order: Order;

test.beforeEach(async () => {
  const shop = await createPartner('shop', { address: '12 place des Palmistes' });
  customer = await createCustomer();
  order = await buyBasket(customer, (await publishBasket(shop)).id);
});

test(
  'Order detail shows the code in airplane mode',
  { tag: '@acceptance-3' },
  async ({ openApp }) => {
    const page = await openApp('/orders', customer);
    await getPickupCode(page, order).waitFor();
    await page.context().setOffline(true);

    await page.getByRole('button', { name: /Panier boulangerie/ }).click();

    await expect(getPickupCode(page, order)).toContainText('Your pickup code');
  },
);

test('the code, slot and address survive an expired token and an offline cold start', async ({
  openApp,
  startTime,
}) => {
  const page = await openApp('/home', customer);
  await waitUntilCached(page, order.id);
  await signOut({ auth: customer.token });
  await page.reload();
  await page.getByRole('button', { name: 'See my pickup codes' }).waitFor();

  await disconnectServer(page);
  await page.clock.setSystemTime(addDays(startTime, 5));
  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await page.goto('/');
  await page.getByRole('button', { name: 'See my pickup codes' }).click();
  await page.getByRole('button', { name: /Panier boulangerie/ }).click();

  await expect(getPickupCode(page, order)).toContainText('Your pickup code');
  await expect(page.getByText(/^Tuesday .*, 18:00\s–\s+19:00$/).last()).toBeVisible();
  await expect(page.getByText('12 place des Palmistes')).toBeVisible();
});

test('cancelling a paid order removes its code', async ({ openApp }) => {
  const page = await openApp(`/orders/${order.id}`, customer);

  await page.getByRole('button', { name: 'Cancel the order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await page.getByText('6.50 € refunded to your card').waitFor();

  await expect(getPickupCode(page)).toBeHidden();
});
