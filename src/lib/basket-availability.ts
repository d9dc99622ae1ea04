import type { Basket } from '@/services/api/generated';

export const MAX_ORDER_QUANTITY = 5;
const LOW_STOCK_THRESHOLD = 3;

export type BasketAvailability = 'available' | 'soldOut' | 'ended' | 'withdrawn';

/** `heldQuantity` is the customer's own hold, which `basket.remaining` excludes. */
export function getBasketAvailability(
  basket: Basket,
  now: Date,
  heldQuantity = 0,
): BasketAvailability {
  if (basket.status === 'withdrawn' || basket.status === 'draft') return 'withdrawn';
  if (basket.status === 'expired' || new Date(basket.slotEnd) <= now) return 'ended';
  return basket.remaining + heldQuantity > 0 ? 'available' : 'soldOut';
}

export function isLowStock(basket: Basket): boolean {
  return basket.remaining <= LOW_STOCK_THRESHOLD;
}

/** A cached list can outlive the slots of its baskets. */
export function excludeEndedBaskets(baskets: Basket[], now: Date): Basket[] {
  return baskets.filter((basket) => new Date(basket.slotEnd) > now);
}
