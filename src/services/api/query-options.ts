import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** Every key starts with its `subject`, so invalidating `all` covers the lists and the details. */
export function createQueryKeys(subject: string) {
  return {
    all: [subject] as const,
    list: (parameters: object = {}) => [subject, 'list', parameters] as const,
    detail: (id: string, parameters: object = {}) => [subject, 'detail', id, parameters] as const,
  };
}

export const MAX_PAGE_SIZE = 100;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Options for `useInfiniteQuery` over a cursor-paged operation. `data` is the flat item list. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}

type PagedQuery = Pick<UseInfiniteQueryResult, 'fetchNextPage' | 'hasNextPage' | 'isFetching'>;

/** Does nothing during another fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
