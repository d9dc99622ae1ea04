import { queryOptions, useQuery } from '@tanstack/react-query';

import { handoverProposalsQuery } from '@/hooks/farm-orders/use-farm-order-queries';
import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { getFarmCatalog, listRelayPoints, type FarmCatalog } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { farmKeys } from './use-farm-list';

const farmCatalogQuery = queryOptions({
  queryKey: farmKeys.detail('own'),
  queryFn: async () => (await getFarmCatalog()).data,
});

/** The signed-in farmer's products and handover options. */
export function useFarmCatalog() {
  return useQuery(farmCatalogQuery);
}

export function useRelayPoints() {
  return useQuery({
    queryKey: ['relayPoints'],
    queryFn: async () => (await listRelayPoints()).data.items,
  });
}

/** Shows a saved change at once, then refetches everything that the server derives from it. */
export function applyCatalogChange(
  getChange: (catalog: FarmCatalog) => Partial<FarmCatalog>,
): void {
  queryClient.setQueryData(
    farmCatalogQuery.queryKey,
    (catalog) => catalog && { ...catalog, ...getChange(catalog) },
  );
  void queryClient.invalidateQueries({ queryKey: farmKeys.all });
  void queryClient.invalidateQueries({ queryKey: handoverProposalsQuery.queryKey });
  invalidatePartnerProfiles();
}
