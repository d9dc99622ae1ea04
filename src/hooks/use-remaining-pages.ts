import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Fetches each following page once the previous one has rendered, for a list sorted on the phone. */
export function useRemainingPages(query: UseInfiniteQueryResult): void {
  const { data, fetchNextPage, fetchStatus, hasNextPage, isError } = query;
  useEffect(() => {
    if (data && hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [data, fetchNextPage, fetchStatus, hasNextPage, isError]);
}
