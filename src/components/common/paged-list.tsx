import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ListSkeleton, RefreshableList } from '@/components/design-system';
import { loadNextPage } from '@/services/api/query-options';

import { LoadFailure } from './load-failure';
import { QueryView } from './query-view';

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListEmptyComponent' | 'ListHeaderComponent' | 'tabIndex'
> & {
  query: UseInfiniteQueryResult<Item[]>;
  skeleton?: ReactNode;
  /** Replaces the refetch of `query`, for a header that shows other queries. */
  onRefresh?: () => Promise<unknown>;
};

/** The list of a `createPagedQueryOptions` query, with its states, its refresh and its next pages. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton = <ListSkeleton />,
  ...props
}: PagedListProps<Item>) {
  const loadMore = () => loadNextPage(query);
  const retryLoad = query.isFetchNextPageError ? loadMore : () => query.refetch();

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(items) => (
        <RefreshableList
          data={items}
          keyExtractor={({ id }) => id}
          ListFooterComponent={
            query.error && <LoadFailure error={query.error} onRetry={retryLoad} />
          }
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={loadMore}
          onRefresh={query.refetch}
          {...props}
        />
      )}
    </QueryView>
  );
}
