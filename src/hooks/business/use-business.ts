import { useMutation, useQuery } from '@tanstack/react-query';

import { invalidateProfile, profileKeys } from '@/hooks/account/use-profile';
import * as api from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { clearApplicationDraft } from '@/stores/application-draft-store';
import { useCurrentUser } from '@/stores/session-store';

const businessKey = profileKeys.detail('business');

/** The user's application or partner profile. `data` is null for a user who has not applied. */
export function useOwnBusiness() {
  const hasApplied = useCurrentUser()?.partner !== undefined;
  const { data, error, refetch } = useQuery({
    queryKey: businessKey,
    queryFn: async () => (await api.getOwnBusiness()).data,
    enabled: hasApplied,
  });
  return { data: hasApplied ? data : (data ?? null), error, refetch };
}

function storeBusiness(business: api.Business): void {
  queryClient.setQueryData(businessKey, business);
}

export function useSubmitApplication() {
  return useMutation({
    mutationFn: async (body: api.ApplicationInput) => (await api.submitApplication({ body })).data,
    onSuccess: (business) => {
      storeBusiness(business);
      clearApplicationDraft();
    },
    // A request whose response was lost can still have been stored.
    onSettled: () => void invalidateProfile(),
  });
}

export function useUpdateBusinessProfile() {
  return useMutation({
    mutationFn: async (body: api.BusinessProfileInput) =>
      (await api.updateBusinessProfile({ body })).data,
    onSuccess: (business) => {
      storeBusiness(business);
      // The name, photo and address show in most lists.
      void queryClient.invalidateQueries();
    },
  });
}

export function useChangeBankAccount() {
  return useMutation({
    mutationFn: async (body: api.BankAccountChangeInput) =>
      (await api.changeBankAccount({ body })).data,
    onSuccess: storeBusiness,
  });
}
