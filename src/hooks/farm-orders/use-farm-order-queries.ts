import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { farmOrdersKey, orderKeys } from '@/hooks/orders/order-cache';
import { useNow } from '@/hooks/use-now';
import { postponeStartedOffer } from '@/lib/farm-orders';
import {
  getFarmDashboard,
  getHandoverProposal,
  listFarmOrders,
  listHandoverProposals,
  type FarmOrderStage,
} from '@/services/api/generated';
import { createPagedQueryOptions, MAX_PAGE_SIZE } from '@/services/api/query-options';

export const farmDashboardQuery = queryOptions({
  queryKey: orderKeys.list({ view: 'farmDashboard' }),
  queryFn: async ({ signal }) => (await getFarmDashboard({ signal })).data,
  meta: { isPinned: true },
});

export const handoverProposalsQuery = {
  ...createPagedQueryOptions(orderKeys.list({ view: 'handoverProposals' }), (cursor) =>
    listHandoverProposals({ query: { cursor, limit: MAX_PAGE_SIZE } }),
  ),
  meta: { isPinned: true },
};

export function createFarmOrdersQuery(stage: FarmOrderStage) {
  // Open orders are always loaded in full.
  const limit = stage === 'completed' ? undefined : MAX_PAGE_SIZE;
  return {
    ...createPagedQueryOptions([...farmOrdersKey, stage], (cursor) =>
      listFarmOrders({ query: { stage, cursor, limit } }),
    ),
    meta: { isPinned: true },
  };
}

export function useFarmDashboard() {
  return useQuery({ ...farmDashboardQuery, subscribed: useIsFocused() });
}

export function useFarmOrders(stage: FarmOrderStage) {
  return useInfiniteQuery({ ...createFarmOrdersQuery(stage), subscribed: useIsFocused() });
}

/** The prefilled offers of an answer. The saved ones show until the current ones arrive. */
export function useHandoverProposal(orderId: string) {
  const savedOffers = useSavedOffers(orderId);
  const { data, error, refetch } = useQuery({
    queryKey: ['handover-proposal', orderId],
    queryFn: async ({ signal }) =>
      (await getHandoverProposal({ path: { orderId }, signal })).data.offers,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
  return { data: data ?? savedOffers, error, refetch };
}

function useSavedOffers(orderId: string) {
  const now = useNow();
  // `useFarmOrderSync` fetches the list.
  const { data: proposals } = useInfiniteQuery({ ...handoverProposalsQuery, enabled: false });
  return proposals
    ?.find((proposal) => proposal.orderId === orderId)
    ?.offers.map((offer) => postponeStartedOffer(offer, now));
}
