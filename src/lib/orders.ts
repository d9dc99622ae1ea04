import type { Order } from '@/services/api/generated';

/** Returns "2 × Panier boulangerie". */
export function formatItemLabel(quantity: number, title: string): string {
  return `${quantity} × ${title}`;
}

export function formatOrderTitle({ surplus, title }: Order): string {
  return surplus ? formatItemLabel(surplus.quantity, title) : title;
}

/** True from the deadline of an unpaid order, which is shortly before the server's job cancels it. */
export function isPaymentOverdue({ expiresAt, isPaymentPending }: Order, now: Date): boolean {
  return expiresAt !== undefined && !isPaymentPending && new Date(expiresAt) <= now;
}
