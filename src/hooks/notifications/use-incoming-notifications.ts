import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import type { Notification } from '@/services/api/generated';
import { realtimeClient } from '@/services/realtime/realtime-client';
import { claimNotifications } from '@/stores/notification-store';
import { useIsSignedIn } from '@/stores/session-store';

import { fetchMissedNotifications, showSystemNotifications } from './delivery';

/**
 * Receives notifications from the socket, and fetches the missed ones at start, in the foreground
 * and on reconnect. Each goes once to `showInApp`, or to the system if the app is not on screen.
 */
export function useIncomingNotifications(showInApp: (notifications: Notification[]) => void): void {
  function presentNotifications(notifications: Notification[]) {
    if (AppState.currentState === 'active') showInApp(claimNotifications(notifications));
    else void showSystemNotifications(notifications);
  }

  const { refetch } = useQuery({
    queryKey: ['missed-notifications'],
    queryFn: async () => {
      presentNotifications(await fetchMissedNotifications());
      return null;
    },
    enabled: useIsSignedIn(),
    meta: { isMemoryOnly: true },
  });
  useEffect(() => realtimeClient.subscribe('ready', () => void refetch()), [refetch]);

  const handleNotification = useEffectEvent((notification: Notification) =>
    presentNotifications([notification]),
  );
  useEffect(() => realtimeClient.subscribe('notification.new', handleNotification), []);
}
