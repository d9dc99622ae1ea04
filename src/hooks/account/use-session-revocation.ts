import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { hasErrorCode } from '@/services/api/api-error';
import { signOut } from '@/services/api/generated';
import { removePendingRevocation, useRevocationStore } from '@/stores/revocation-store';

/** Never rejects: a token whose request fails stays pending for the next call. */
export async function revokePendingSessions(): Promise<void> {
  for (const token of useRevocationStore.getState().tokens) {
    try {
      await signOut({ auth: token });
      removePendingRevocation(token);
    } catch (error) {
      // The session has expired, or was revoked by a request whose response was lost.
      if (hasErrorCode(error, 'unauthorized')) removePendingRevocation(token);
    }
  }
}

/** Retries the pending revocations at start, on reconnect and in the foreground. */
export function useSessionRevocation(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    void revokePendingSessions();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void revokePendingSessions();
    });
  }, [isOnline]);
}
