import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { listOrders, type Area, type Order } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, MAX_PAGE_SIZE } from '@/services/api/query-options';
import { replacePickupCodes, usePickupCodeStore } from '@/stores/pickup-code-store';
import { useIsSignedIn } from '@/stores/session-store';

import { activeOrdersKey, orderKeys } from './order-cache';

async function fetchActiveOrders(signal: AbortSignal, cursor?: string): Promise<Order[]> {
  const { data: page } = await listOrders({
    query: { scope: 'active', limit: MAX_PAGE_SIZE, cursor },
    signal,
  });
  if (!page.nextCursor) return page.items;
  return [...page.items, ...(await fetchActiveOrders(signal, page.nextCursor))];
}

const activeOrdersQuery = queryOptions({
  queryKey: activeOrdersKey,
  queryFn: async ({ signal }) => {
    const orders = await fetchActiveOrders(signal);
    replacePickupCodes(orders);
    return orders;
  },
});

/** Synchronizes the saved pickup codes at start, on sign-in, in the foreground and on reconnect. */
export function usePickupCodeSync(): void {
  useQuery({ ...activeOrdersQuery, enabled: useIsSignedIn() });
}

/** The same, for the background task. Offline it fails instead of waiting. */
export async function synchronizePickupCodes(): Promise<void> {
  await queryClient.fetchQuery({ ...activeOrdersQuery, networkMode: 'always' });
}

/** The active orders of `area`, newest first. Those with a saved code need no network or session. */
export function useActiveOrders(area: Area) {
  const savedOrders = usePickupCodeStore((state) => state.orders);
  const { data, error, refetch } = useQuery({
    ...activeOrdersQuery,
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
  });

  const ordersById = new Map(data?.map((order) => [order.id, order]));
  for (const savedOrder of savedOrders) {
    ordersById.set(savedOrder.id, { ...ordersById.get(savedOrder.id), ...savedOrder });
  }
  const orders = [...ordersById.values()]
    .filter((order) => order.area === area)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  const hasResult = data !== undefined || orders.length > 0;
  return { data: hasResult ? orders : undefined, error, refetch };
}

export function usePastOrders(area: Area) {
  return useInfiniteQuery({
    ...createPagedQueryOptions(orderKeys.list({ scope: 'past', area }), (cursor) =>
      listOrders({ query: { scope: 'past', area, cursor } }),
    ),
    enabled: useIsSignedIn(),
    subscribed: useIsFocused(),
  });
}
