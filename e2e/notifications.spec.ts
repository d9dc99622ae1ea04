import {
  addFavourite,
  cancelBasketOrders,
  listMessages,
  openConversation,
} from '@/services/api/generated';

import { createCustomer, createPartner, PASSWORD } from './support/accounts';
import { publishBasket } from './support/baskets';
import { disconnectServer, reconnectServer, waitUntilCached } from './support/network';
import { buyBasket } from './support/orders';
import { expect, test } from './support/test';

test('a shop is told of a payment, and the toast opens its dashboard', async ({ openApp }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  const basket = await publishBasket(shop);
  const page = await openApp('/notifications', shop);
  await expect(page.getByRole('heading', { name: 'Nothing new yet' })).toBeVisible();

  await buyBasket(customer, basket.id);
  await page.getByRole('alert').getByText('New paid order from Maëlys').click();

  await expect(page).toHaveURL('/pro');
});

test('a refund is counted on Account until the list is opened', async ({ openApp }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createPartner('shop')]);
  const { id: basketId } = await publishBasket(shop);
  await buyBasket(customer, basketId);
  const page = await openApp('/account', customer);

  await cancelBasketOrders({ auth: shop.token, path: { basketId }, body: { reason: 'Panne' } });
  await page.getByRole('button', { name: 'Notifications 1 new' }).click();
  await expect(page.getByRole('button', { name: /Refund of 6.50.*Panne.*New/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('after an offline sign-out, nothing of that user is shown, sent or notified', async ({
  openApp,
}) => {
  const [firstUser, secondUser, shop] = await Promise.all([
    createCustomer(),
    createCustomer({ displayName: 'Thiago' }),
    createPartner('shop'),
  ]);
  const { partnerId } = shop;
  const { id: basketId } = await publishBasket(shop);
  const order = await buyBasket(firstUser, basketId);
  const { data: chat } = await openConversation({ auth: firstUser.token, body: { partnerId } });
  const page = await openApp(`/orders/${order.id}`, firstUser);
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByText('Reminder set for today at 17:00')).toBeVisible();
  await page.goto(`/messages/${chat.id}`);
  await waitUntilCached(page, 'correspondent');
  await disconnectServer(page);
  await page.reload();
  await page.getByRole('textbox', { name: 'Your message' }).fill('Message privé');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign me out' }).click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await reconnectServer(page);
  await page.getByRole('textbox', { name: 'Email address' }).fill(String(secondUser.user.email));
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  const registration = page.waitForResponse(/installations/);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await registration;
  await addFavourite({ auth: secondUser.token, path: { partnerId } });
  await cancelBasketOrders({ auth: shop.token, path: { basketId }, body: { reason: 'Panne' } });
  await publishBasket(shop);

  await expect(page.getByRole('alert').getByText(/^New basket/)).toBeVisible();
  const storage = await page.evaluate(() => ({ ...localStorage }));
  expect(JSON.parse(storage.notifications).state.presentedIds).toHaveLength(1);
  expect(JSON.stringify(storage)).not.toMatch(new RegExp(`${order.id}|Message privé`));
  const messages = await listMessages({ auth: shop.token, path: { conversationId: chat.id } });
  expect(messages.data.items).toEqual([]);
});
