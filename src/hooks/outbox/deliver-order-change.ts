import { applyOrderUpdate, farmOrdersKey, invalidateOrders } from '@/hooks/orders/order-cache';
import { ApiError } from '@/services/api/api-error';
import { replaceInCachedPages } from '@/services/api/cached-pages';
import type { ErrorCode, Order } from '@/services/api/generated';
import type { DeliveryResult } from '@/services/realtime/send-message';

/** These failures do not depend on the operation, so a later attempt can succeed. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['internal_error', 'rate_limited', 'unauthorized'];

/** Awaits a farmer's idempotent `request`, and applies the server's state of the order. */
export async function deliverOrderChange(
  request: Promise<{ data: Order }>,
): Promise<DeliveryResult> {
  try {
    const { data: order } = await request;
    await applyOrderUpdate(order);
    // The connection can end before the lists are fetched again.
    replaceInCachedPages(farmOrdersKey, order);
    return { status: 'delivered' };
  } catch (error) {
    const body = error instanceof ApiError ? error.body : undefined;
    if (!body || TRANSIENT_ERROR_CODES.includes(body.code)) return { status: 'unconfirmed' };
    invalidateOrders();
    return { status: 'rejected', error: body };
  }
}
