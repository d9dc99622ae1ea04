import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { orderKeys } from '@/hooks/orders/order-cache';
import {
  getShopBasket,
  getShopDashboard,
  listShopBaskets,
  type ListScope,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';

// Slots end and days change without any event from the server.
const DASHBOARD_POLL_INTERVAL_MS = 60_000;

export const shopBasketKeys = createQueryKeys('shop-baskets');

export function useShopDashboard() {
  return useQuery({
    // As an order list, it reloads whenever an order changes.
    queryKey: orderKeys.list({ view: 'shop-dashboard' }),
    queryFn: async () => (await getShopDashboard()).data,
    refetchInterval: DASHBOARD_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export function useShopBaskets(scope: ListScope) {
  return useInfiniteQuery(
    createPagedQueryOptions(shopBasketKeys.list({ scope }), (cursor) =>
      listShopBaskets({ query: { scope, cursor } }),
    ),
  );
}

/** Never served from the cache: a form that starts from stale values could not be saved. */
function createShopBasketQueryOptions(basketId: string) {
  return queryOptions({
    queryKey: shopBasketKeys.detail(basketId),
    queryFn: async () => (await getShopBasket({ path: { basketId } })).data,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useShopBasket(basketId: string) {
  return useQuery(createShopBasketQueryOptions(basketId));
}

export function fetchShopBasket(basketId: string) {
  return queryClient.fetchQuery(createShopBasketQueryOptions(basketId));
}
