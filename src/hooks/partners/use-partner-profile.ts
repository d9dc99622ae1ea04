import { useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '@/services/api/api-error';
import { getPartnerProfile } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createQueryKeys } from '@/services/api/query-options';

const partnerKeys = createQueryKeys('partners');

/** A partner's public page. The cached one is withheld once the server no longer finds it. */
export function usePartnerProfile(partnerId: string) {
  const { data, error, refetch } = useQuery({
    queryKey: partnerKeys.detail(partnerId),
    queryFn: async () => (await getPartnerProfile({ path: { partnerId } })).data,
  });
  return { data: hasErrorCode(error, 'not_found') ? undefined : data, error, refetch };
}

export function invalidatePartnerProfiles(): void {
  void queryClient.invalidateQueries({ queryKey: partnerKeys.all });
}
