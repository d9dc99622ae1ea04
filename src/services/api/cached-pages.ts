import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

/** Finds an item in the paged lists under `queryKey`, so that its page can render before it loads. */
export function findInCachedPages<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
  updatedAfterMs = -1,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Item[] }>>({
      queryKey,
      predicate: ({ state }) => state.dataUpdatedAt > updatedAfterMs,
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Replaces the copies of `item` in the paged lists under `queryKey`, which keep their age. */
export function replaceInCachedPages<Item extends { id: string }>(
  queryKey: QueryKey,
  item: Item,
): void {
  const replaceInPage = (page: { items: Item[] }) => ({
    ...page,
    items: page.items.map((cachedItem) => (cachedItem.id === item.id ? item : cachedItem)),
  });
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<InfiniteData<{ items: Item[] }>>(
      query.queryKey,
      (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}
