import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { findInCachedPages } from '@/services/api/cached-pages';
import { getBasket, type Basket, type BasketDetail } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { basketKeys } from './use-basket-list';

// Only subscribers receive an event when stock returns.
const SOLD_OUT_POLL_INTERVAL_MS = 15_000;

/** A basket, at once if a list has loaded it. `quote` is undefined until it matches `quantity`. */
export function useBasket(basketId: string, quantity: number) {
  const isFocused = useIsFocused();
  const query = useQuery<Basket & Partial<BasketDetail>>({
    queryKey: basketKeys.detail(basketId, { quantity }),
    queryFn: async () => (await getBasket({ path: { basketId }, query: { quantity } })).data,
    refetchInterval: ({ state }) =>
      isFocused && state.data?.status === 'soldOut' && SOLD_OUT_POLL_INTERVAL_MS,
    placeholderData: (previousBasket) =>
      previousBasket ?? findInCachedPages<Basket>(basketKeys.list(), basketId),
  });
  const { data, error, refetch, isFetchedAfterMount } = query;
  const quote = query.isPlaceholderData ? undefined : data?.quote;
  return { data, error, refetch, isFetchedAfterMount, quote };
}

export function invalidateBaskets(): void {
  void queryClient.invalidateQueries({ queryKey: basketKeys.all });
  // A shop's page lists its baskets.
  invalidatePartnerProfiles();
}
