import { useQuery } from '@tanstack/react-query';

import { findInCachedPages } from '@/services/api/cached-pages';
import { getOrder, type Order } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { updatePickupCode, useSavedOrder } from '@/stores/pickup-code-store';

import { activeOrdersKey, farmOrdersKey, orderKeys } from './order-cache';

const PAYMENT_POLL_INTERVAL_MS = 3000;

function findListedOrder(orderId: string): Order | undefined {
  return (
    queryClient.getQueryData<Order[]>(activeOrdersKey)?.find((order) => order.id === orderId) ??
    findInCachedPages<Order>(orderKeys.list({ scope: 'past' }), orderId)
  );
}

/** One order, polled while its payment is being checked. One with a saved code needs no network. */
export function useOrder(orderId: string) {
  const savedOrder = useSavedOrder(orderId);
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: orderKeys.detail(orderId),
    queryFn: async ({ signal }) => {
      const { data: order } = await getOrder({ path: { orderId }, signal });
      updatePickupCode(order);
      return order;
    },
    refetchInterval: ({ state }) =>
      state.data?.isPaymentPending ? PAYMENT_POLL_INTERVAL_MS : false,
  });
  // A farmer's lists are refreshed without their screen, so they can be newer than `data`.
  const cachedOrder =
    findInCachedPages<Order>(farmOrdersKey, orderId, dataUpdatedAt) ??
    data ??
    findListedOrder(orderId);

  // Every response updates the saved summary, so it is never older than the cache.
  return { data: savedOrder ? { ...cachedOrder, ...savedOrder } : cachedOrder, error, refetch };
}
