import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { User } from '@/services/api/generated';
import { secureStateStorage } from '@/services/storage/secure-state-storage';

/** A `user` without a `token` is an expired session, whose saved data stays on the phone. */
type SessionState = { token?: string; user?: User };

export const useSessionStore = create<SessionState>()(
  persist(() => ({}), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => secureStateStorage),
    skipHydration: true,
  }),
);

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().token;
}

export function getSessionUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

export function expireSession(): void {
  useSessionStore.setState({ token: undefined });
}

/** Ignores a `user` whose response arrived after they signed out. */
export function updateSessionUser(user: User): void {
  if (getSessionUserId() === user.id) useSessionStore.setState({ user });
}

/** Also returns the user of an expired session. */
export function useCurrentUser(): User | undefined {
  return useSessionStore((session) => session.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== undefined);
}

export function useIsSessionExpired(): boolean {
  return useSessionStore((session) => session.user !== undefined && session.token === undefined);
}
