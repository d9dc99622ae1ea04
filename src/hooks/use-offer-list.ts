import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import { createPagedQueryOptions, MAX_PAGE_SIZE, type Page } from '@/services/api/query-options';

import { useRemainingPages } from './use-remaining-pages';

// A small first page paints sooner on a weak network.
const FIRST_PAGE_SIZE = 20;
const STALE_TIME_MS = 30_000;

/** Loads every page of a list that Home sorts on the phone. */
export function useOfferList<Offer>(
  queryKey: QueryKey,
  fetchPage: (page: {
    cursor: string | undefined;
    limit: number;
  }) => Promise<{ data: Page<Offer> }>,
) {
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(queryKey, (cursor) =>
      fetchPage({ cursor, limit: cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE }),
    ),
    // A tab stays mounted. Subscribing again on focus refetches the list if it is stale.
    subscribed: useIsFocused(),
    staleTime: STALE_TIME_MS,
  });
  useRemainingPages(query);
  return query;
}
