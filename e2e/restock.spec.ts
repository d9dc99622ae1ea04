import { addMinutes } from 'date-fns/addMinutes';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { devApi, runJob, setServerTime } from './support/dev-server';
import { holdBasket } from './support/orders';
import { expect, test } from './support/test';

test('an expired hold reopens the page of a subscriber, who is notified once', async ({
  openApp,
  startTime,
}) => {
  const [buyer, subscriber, shop] = await Promise.all([
    createCustomer(),
    createCustomer(),
    createPartner('shop'),
  ]);
  const basket = await publishBasket(shop, { quantity: 1 });
  await holdBasket(buyer, basket.id);
  const page = await openApp(`/baskets/${basket.id}`, subscriber);
  const subscription = page.waitForResponse(`**/restock-alerts/${basket.id}`);
  await page.getByRole('button', { name: 'Notify me if it comes back' }).click();
  await subscription;
  await expect(page.getByText('Alert on')).toBeVisible();

  await setServerTime(addMinutes(startTime, 20));
  await runJob('expire-unpaid-orders');

  await expect(
    page.getByRole('button', { name: /Back in stock: Panier boulangerie/ }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reserve ·/ })).toBeEnabled();
  const { data: pushes } = await devApi.get(`/push/${subscriber.user.id}`);
  expect(pushes).toMatchObject([{ kind: 'restock' }]);
});
