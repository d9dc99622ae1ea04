import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMembershipMutation } from '@/hooks/use-membership-mutation';
import { requestPermission } from '@/hooks/use-permission';
import {
  getNotificationSettings,
  updateNotificationSetting,
  type NotificationKind,
} from '@/services/api/generated';
import { useInstallationStore } from '@/stores/installation-store';
import { useIsSignedIn } from '@/stores/session-store';

const mutedKindsKey = ['muted-notification-kinds'];

export function useMutedKinds() {
  return useQuery({
    queryKey: mutedKindsKey,
    queryFn: async () => (await getNotificationSettings()).data.mutedKinds,
  });
}

/** Returns `setKindMuted(kind, isMuted)`. */
export function useSetKindMuted(onError: (error: Error) => void) {
  return useMembershipMutation<NotificationKind>({
    queryKey: mutedKindsKey,
    saveChange: ({ member: kind, isMember: isMuted }) =>
      updateNotificationSetting({ body: { kind, isMuted } }),
    onError,
  });
}

/** Asks for the notification permission once per installation, after the first sign-in. */
export function useFirstPermissionRequest(): void {
  const isSignedIn = useIsSignedIn();
  useEffect(() => {
    if (!isSignedIn || useInstallationStore.getState().hasRequestedNotifications) return;
    useInstallationStore.setState({ hasRequestedNotifications: true });
    void requestPermission('systemNotifications');
  }, [isSignedIn]);
}
