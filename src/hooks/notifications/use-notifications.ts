import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  countUnseenNotifications,
  listNotifications,
  markNotificationSeen,
  markNotificationsSeen,
  type Notification,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';
import { useCurrentUser, useIsSignedIn } from '@/stores/session-store';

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

/** Marks what it loads as seen. */
export function useNotifications() {
  const isFocused = useIsFocused();
  // The server writes the texts in the language saved in the profile.
  const language = useCurrentUser()?.language;
  const query = useInfiniteQuery({
    ...createPagedQueryOptions(notificationKeys.list({ language }), (cursor) =>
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

/** The IDs that were unseen at any time since mount, so that a reload keeps them labelled. */
export function useNewNotificationIds(notifications: Notification[] = []): string[] {
  const [newIds, setNewIds] = useState<string[]>([]);
  const added = notifications.filter(({ id, isSeen }) => !isSeen && !newIds.includes(id));
  if (added.length > 0) setNewIds([...newIds, ...added.map(({ id }) => id)]);
  return newIds;
}

export function useMarkNotificationSeen(): (notificationId: string) => void {
  return useMutation({
    mutationFn: (notificationId: string) => markNotificationSeen({ path: { notificationId } }),
    onSuccess: invalidateNotifications,
  }).mutate;
}
