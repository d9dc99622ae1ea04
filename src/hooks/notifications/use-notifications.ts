import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  countUnseenNotifications,
  listNotifications,
  markNotificationSeen,
  markNotificationsSeen,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';
import { useIsSignedIn } from '@/stores/session-store';

const notificationKeys = createQueryKeys('notifications');
const unseenCountKey = [...notificationKeys.all, 'unseen-count'];

export function invalidateNotifications(): void {
  void queryClient.invalidateQueries({ queryKey: notificationKeys.all });
}

export function useUnseenNotificationCount(): number {
  const { data: unseenCount = 0 } = useQuery({
    queryKey: unseenCountKey,
    queryFn: async () => (await countUnseenNotifications()).data.unseenCount,
    enabled: useIsSignedIn(),
  });
  return unseenCount;
}

/** Marks what it loads as seen. The items keep their `isSeen` until the list is loaded again. */
export function useNotifications() {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(notificationKeys.list(), (cursor) =>
      listNotifications({ query: { cursor } }),
    ),
    subscribed: isFocused,
  });
  const { mutate: markSeen } = useMutation({
    mutationFn: (createdUntil: string) => markNotificationsSeen({ body: { createdUntil } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: unseenCountKey }),
  });

  const newestTime = query.data?.[0]?.createdAt;
  // Each load changes `dataUpdatedAt`, which retries a request that failed.
  useEffect(() => {
    if (isFocused && newestTime) markSeen(newestTime);
  }, [isFocused, newestTime, query.dataUpdatedAt, markSeen]);

  return query;
}

export function useMarkNotificationSeen(): (notificationId: string) => void {
  return useMutation({
    mutationFn: (notificationId: string) => markNotificationSeen({ path: { notificationId } }),
    onSuccess: invalidateNotifications,
  }).mutate;
}
