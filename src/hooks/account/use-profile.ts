import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useSelectedArea, useSelectedLanguage } from '@/hooks/use-preferences';
import { getCurrentUser, updateCurrentUser, type ProfileInput } from '@/services/api/generated';
import { restartQueries } from '@/services/api/query-client';
import { createQueryKeys } from '@/services/api/query-options';
import { updateSessionUser, useCurrentUser, useIsSignedIn } from '@/stores/session-store';

export const profileKeys = createQueryKeys('profile');

/** Reloads the user, their business and its WhatsApp link. */
export function invalidateProfile(): Promise<void> {
  return restartQueries(profileKeys.all);
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: async (body: ProfileInput) => (await updateCurrentUser({ body })).data,
    onSuccess: updateSessionUser,
    // Updates run one at a time, so that the last one wins.
    scope: { id: 'profile' },
  });
}

/** Reloads the session's user at start, in the foreground, on reconnect and on invalidation. */
export function useProfileRefresh(): void {
  useQuery({
    queryKey: profileKeys.all,
    queryFn: async () => {
      const { data: user } = await getCurrentUser();
      updateSessionUser(user);
      return user;
    },
    enabled: useIsSignedIn(),
    meta: { isMemoryOnly: true },
  });
}

/** Saves the language and the area to the profile, for notifications, mail and other phones. */
export function usePreferenceUpload(): void {
  const user = useCurrentUser();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const language = useSelectedLanguage();
  const lastArea = useSelectedArea();
  const { mutate: updateProfile } = useUpdateProfile();
  const isProfileOutdated = user?.language !== language || user.lastArea !== lastArea;

  useEffect(() => {
    if (isSignedIn && isOnline && isProfileOutdated) updateProfile({ language, lastArea });
  }, [isSignedIn, isOnline, isProfileOutdated, language, lastArea, updateProfile]);
}
