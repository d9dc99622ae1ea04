import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStateStorage } from '@/services/storage/secure-state-storage';

type RevocationState = { tokens: string[] };

/** The tokens of signed-out sessions whose revocation the server has not confirmed. */
export const useRevocationStore = create<RevocationState>()(
  persist((): RevocationState => ({ tokens: [] }), {
    name: 'pending-revocations',
    version: 1,
    storage: createJSONStorage(() => secureStateStorage),
    skipHydration: true,
  }),
);

export function addPendingRevocation(token: string): void {
  useRevocationStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removePendingRevocation(revokedToken: string): void {
  useRevocationStore.setState(({ tokens }) => ({
    tokens: tokens.filter((token) => token !== revokedToken),
  }));
}
