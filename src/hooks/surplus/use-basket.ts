import { useQuery } from '@tanstack/react-query';

import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { findInCachedPages } from '@/services/api/cached-pages';
import { getBasket, type Basket, type BasketDetail } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { basketKeys } from './use-basket-list';

/** A basket, at once if a list has loaded it. `quote` is undefined until it matches `quantity`. */
export function useBasket(basketId: string, quantity: number) {
  const { data, error, refetch, isPlaceholderData } = useQuery<Basket & Partial<BasketDetail>>({
    queryKey: basketKeys.detail(basketId, { quantity }),
    queryFn: async () => (await getBasket({ path: { basketId }, query: { quantity } })).data,
    placeholderData: (previousBasket) =>
      previousBasket ?? findInCachedPages<Basket>(basketKeys.list(), basketId),
  });
  return { data, error, refetch, quote: isPlaceholderData ? undefined : data?.quote };
}

export function invalidateBaskets(): void {
  void queryClient.invalidateQueries({ queryKey: basketKeys.all });
  // A shop's page lists its baskets.
  invalidatePartnerProfiles();
}
