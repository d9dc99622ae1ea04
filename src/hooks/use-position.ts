import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '@/lib/distance';
import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';

const positionQuery = queryOptions({
  queryKey: ['position'],
  queryFn: () => getAppServices().location.getPosition(),
  networkMode: 'always',
  // Each card that scrolls into view mounts this query, and a new position sorts the list again.
  refetchOnMount: false,
  retryOnMount: false,
  meta: { isMemoryOnly: true },
});

/** The phone's position, or undefined while unknown or without permission. It opens no prompt. */
export function usePosition(): Coordinates | undefined {
  return useQuery(positionQuery).data ?? undefined;
}

export async function requestPositionPermission(): Promise<void> {
  await getAppServices().location.requestPermission();
  await queryClient.invalidateQueries({ queryKey: positionQuery.queryKey });
}
