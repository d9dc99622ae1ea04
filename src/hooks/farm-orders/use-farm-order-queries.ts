import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { orderKeys } from '@/hooks/orders/order-cache';
import {
  getFarmDashboard,
  getHandoverProposal,
  listFarmOrders,
  type FarmOrderStage,
} from '@/services/api/generated';
import { createPagedQueryOptions } from '@/services/api/query-options';

export function useFarmDashboard() {
  return useQuery({
    queryKey: orderKeys.list({ view: 'farmDashboard' }),
    queryFn: async ({ signal }) => (await getFarmDashboard({ signal })).data,
    subscribed: useIsFocused(),
  });
}

export function useFarmOrders(stage: FarmOrderStage) {
  return useInfiniteQuery({
    ...createPagedQueryOptions(orderKeys.list({ stage }), (cursor) =>
      listFarmOrders({ query: { stage, cursor } }),
    ),
    subscribed: useIsFocused(),
  });
}

/** The prefilled offers of an answer. They depend on the time, so no copy of them is kept. */
export function useHandoverProposal(orderId: string) {
  return useQuery({
    queryKey: ['handover-proposal', orderId],
    queryFn: async ({ signal }) =>
      (await getHandoverProposal({ path: { orderId }, signal })).data.offers,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
