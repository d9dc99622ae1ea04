import { useMutation } from '@tanstack/react-query';

import { getLanguage } from '@/lib/i18n';
import * as api from '@/services/api/generated';
import { updateSessionUser } from '@/stores/session-store';
import { startSession } from '@/stores/store-lifecycle';

export function useRequestSignInCode() {
  return useMutation({
    mutationFn: async (phoneNumber: string) =>
      (await api.requestSignInCode({ body: { phoneNumber, language: getLanguage() } })).data,
  });
}

export function useSignInByPhone() {
  return useMutation({
    mutationFn: async ({ profile, ...input }: api.PhoneSignInInput) => {
      const body = { ...input, profile: profile && { ...profile, language: getLanguage() } };
      return (await api.signInByPhone({ body })).data;
    },
    onSuccess: startSession,
  });
}

export function useRequestPasswordReset() {
  return useMutation({
    mutationFn: async (email: string) => (await api.requestPasswordReset({ body: { email } })).data,
  });
}

export function useResetPassword() {
  return useMutation({
    mutationFn: async (body: api.PasswordResetInput) => (await api.resetPassword({ body })).data,
    onSuccess: startSession,
  });
}

export function useRequestIdentityCode() {
  return useMutation({ mutationFn: async () => (await api.requestIdentityCode()).data });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: (body: api.PasswordChangeInput) => api.changePassword({ body }),
  });
}

export function useRequestPhoneLinkCode() {
  return useMutation({
    mutationFn: async (body: api.PhoneLinkCodeInput) =>
      (await api.requestPhoneLinkCode({ body })).data,
  });
}

export function useLinkPhone() {
  return useMutation({
    mutationFn: async (body: api.PhoneLinkInput) => (await api.linkPhone({ body })).data,
    onSuccess: updateSessionUser,
  });
}

export function useUnlinkPhone() {
  return useMutation({
    mutationFn: async (proof: api.IdentityProof) =>
      (await api.unlinkPhone({ body: { proof } })).data,
    onSuccess: updateSessionUser,
  });
}
