import type { Locator, Page } from '@playwright/test';

import { payOrder, reserveBasket, type Order, type Session } from '@/services/api/generated';

export const APPROVED_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const TIMEOUT_CARD = '4000 0000 0000 0003';

export async function holdBasket(
  customer: Pick<Session, 'token'>,
  basketId: string,
): Promise<Order> {
  return (await reserveBasket({ auth: customer.token, body: { basketId, quantity: 1 } })).data;
}

/** Returns the paid order, with its pickup code. */
export async function payInFull(
  customer: Pick<Session, 'token'>,
  { id, quote }: Order,
): Promise<Order> {
  const { data: result } = await payOrder({
    auth: customer.token,
    body: { orderId: id, paymentToken: 'dev_4242', expectedTotalCents: quote.totalCents },
  });
  return result.order;
}

export async function buyBasket(
  customer: Pick<Session, 'token'>,
  basketId: string,
): Promise<Order> {
  return payInFull(customer, await holdBasket(customer, basketId));
}

export async function payByCard(page: Page | Locator, cardNumber = APPROVED_CARD): Promise<void> {
  await page.getByRole('textbox', { name: 'Card number' }).fill(cardNumber);
  await page.getByRole('textbox', { name: 'Expiry date' }).fill('12/99');
  await page.getByRole('textbox', { name: 'Security code' }).fill('123');
  await page.getByRole('button', { name: /^Pay / }).click();
}

/** Locates the pickup code of `order`, or any six-digit code. */
export function getPickupCode(page: Page, order?: Order): Locator {
  const digits = order ? [...String(order.pickupCode)] : Array<string>(6).fill('\\d');
  return page.getByRole('img', { name: new RegExp(`^Pickup code: ${digits.join(' ')}$`) });
}
