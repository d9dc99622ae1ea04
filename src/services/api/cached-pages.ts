import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './query-client';

/** Finds an item in the paged lists under `queryKey`, so that its page can render before it loads. */
export function findInCachedPages<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
