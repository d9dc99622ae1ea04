import { useOfferList } from '@/hooks/use-offer-list';
import { listFarms } from '@/services/api/generated';
import { createQueryKeys } from '@/services/api/query-options';

export const farmKeys = createQueryKeys('farms');

/** Every listed farm that serves one municipality, or any of them. */
export function useFarmList(municipalityCode: string | undefined) {
  return useOfferList(farmKeys.list({ municipalityCode }), (page) =>
    listFarms({ query: { municipalityCode, ...page } }),
  );
}
