import type { Order } from '@/services/api/generated';
import { queryClient, restartQueries } from '@/services/api/query-client';
import { createQueryKeys } from '@/services/api/query-options';
import { updatePickupCode } from '@/stores/pickup-code-store';

export const orderKeys = createQueryKeys('orders');
export const activeOrdersKey = orderKeys.list({ scope: 'active' });
/** The prefix of a farmer's four lists. */
export const farmOrdersKey = orderKeys.list({ view: 'farmOrders' });

/** Applies an order that the server just returned to its detail, the lists and the saved codes. */
export async function applyOrderUpdate(order: Order): Promise<void> {
  // A response that is still in flight predates `order` and would overwrite it.
  await queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
  await queryClient.cancelQueries({ queryKey: orderKeys.list() });

  updatePickupCode(order);
  queryClient.setQueryData(orderKeys.detail(order.id), order);
  void queryClient.invalidateQueries({ queryKey: orderKeys.list() });
}

export function invalidateOrders(): void {
  void restartQueries(orderKeys.all);
}
