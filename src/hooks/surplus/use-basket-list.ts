import { useOfferList } from '@/hooks/use-offer-list';
import { listBaskets } from '@/services/api/generated';
import { createQueryKeys } from '@/services/api/query-options';

export const basketKeys = createQueryKeys('baskets');

/** Every live basket of one municipality, or of all of them. */
export function useBasketList(municipalityCode: string | undefined) {
  return useOfferList(basketKeys.list({ municipalityCode }), (page) =>
    listBaskets({ query: { municipalityCode, ...page } }),
  );
}
