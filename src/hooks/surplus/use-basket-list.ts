import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useRemainingPages } from '@/hooks/use-remaining-pages';
import { listBaskets } from '@/services/api/generated';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';

// A small first page paints sooner on a weak network.
const FIRST_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const STALE_TIME_MS = 30_000;

export const basketKeys = createQueryKeys('baskets');

/** Every live basket of one municipality, or of all of them. */
export function useBasketList(municipalityCode: string | undefined) {
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(basketKeys.list({ municipalityCode }), (cursor) =>
      listBaskets({
        query: { municipalityCode, cursor, limit: cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE },
      }),
    ),
    // A tab stays mounted. Subscribing again on focus refetches the list if it is stale.
    subscribed: useIsFocused(),
    staleTime: STALE_TIME_MS,
  });
  useRemainingPages(query);
  return query;
}
