import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import { listOrders, type Session, type ShopBasket } from '@/services/api/generated';

import { createCustomer, createPartner } from './support/accounts';
import { publishBasket } from './support/baskets';
import { runJob, setServerTime } from './support/dev-server';
import { DECLINED_CARD, getPickupCode, payByCard, TIMEOUT_CARD } from './support/orders';
import { expect, test } from './support/test';

let basket: ShopBasket;
let customer: Session;
let page: Page;

test.beforeEach(async ({ openApp }) => {
  basket = await publishBasket(await createPartner('shop'), { quantity: 5 });
  customer = await createCustomer();
  page = await openApp(`/baskets/${basket.id}`, customer);
});

const pressReserve = () => page.getByRole('button', { name: /^Reserve/ }).click();

async function waitUntilPaymentIsPending(): Promise<void> {
  await expect(async () => {
    const { data } = await listOrders({ auth: customer.token, query: { scope: 'active' } });
    expect(data.items).toMatchObject([{ isPaymentPending: true }]);
  }).toPass();
}

test('a declined card keeps the hold for another card', async () => {
  await pressReserve();
  await payByCard(page, DECLINED_CARD);
  await page.getByText('Your card was declined').waitFor();

  await payByCard(page);

  await expect(getPickupCode(page)).toBeVisible();
});

test('a payment that times out is checked, then reported as not charged', async ({ startTime }) => {
  await pressReserve();
  await payByCard(page, TIMEOUT_CARD);
  await page.getByText('Your payment is being checked').waitFor();

  await setServerTime(addMinutes(startTime, 5));
  await runJob('reconcile-payments');

  await expect(page.getByText('The payment did not go through')).toBeVisible();
});

test('the quantity cannot change while a payment is being checked', async ({ startTime }) => {
  await setServerTime(addMinutes(startTime, 5));
  await pressReserve();
  await payByCard(page, TIMEOUT_CARD);
  await waitUntilPaymentIsPending();
  // With the clock set back, the scheduled job does not find the attempt old enough to resolve.
  await setServerTime(startTime);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Increase: Quantity' }).click();
  await pressReserve();

  await expect(page.getByRole('alert')).toHaveText(/Your payment is being checked/);
});

test('a basket reserved at 18:55 cannot be paid after its slot ends at 19:00', async () => {
  await setServerTime(addMinutes(basket.slotEnd, -5));
  await pressReserve();
  await page.getByRole('heading', { name: 'Checkout' }).waitFor();
  await page.route('**/payments', async (route) => {
    await setServerTime(addMinutes(basket.slotEnd, 1));
    await route.continue();
  });

  await payByCard(page);

  await expect(page.getByRole('heading', { name: 'The time to pay has run out' })).toBeVisible();
});
