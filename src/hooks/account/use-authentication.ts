import { useMutation } from '@tanstack/react-query';

import { getLanguage } from '@/lib/i18n';
import { signIn, signUp, type SignInInput, type SignUpInput } from '@/services/api/generated';
import { addPendingRevocation } from '@/stores/revocation-store';
import { getSessionToken } from '@/stores/session-store';
import { clearAccountData, startSession } from '@/stores/store-lifecycle';

import { revokePendingSessions } from './use-session-revocation';

export function useSignIn() {
  return useMutation({
    mutationFn: async (body: SignInInput) => (await signIn({ body })).data,
    onSuccess: startSession,
  });
}

export function useSignUp() {
  return useMutation({
    mutationFn: async (input: SignUpInput) =>
      (await signUp({ body: { ...input, language: getLanguage() } })).data,
    onSuccess: startSession,
  });
}

/** Clears the phone before revoking the session, so that sign-out also works offline. */
export function useSignOut() {
  return useMutation({
    mutationFn: async () => {
      const token = getSessionToken();
      if (token) addPendingRevocation(token);
      await clearAccountData();
      await revokePendingSessions();
    },
  });
}
