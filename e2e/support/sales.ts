import { validatePickup } from '@/services/api/generated';

import { createCustomer, createPartner } from './accounts';
import { publishBasket } from './baskets';
import { buyBasket } from './orders';

/** A new shop's order of 6.50 € that a new customer has collected. */
export async function createCollectedSale() {
  const shop = await createPartner('shop');
  const customer = await createCustomer();
  const order = await buyBasket(customer, (await publishBasket(shop)).id);
  await validatePickup({ auth: shop.token, body: { pickupCode: String(order.pickupCode) } });
  return { shop, customer, orderId: order.id };
}
