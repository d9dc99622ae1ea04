import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { invalidateOrders, orderKeys } from '@/hooks/orders/order-cache';
import {
  getDispute,
  listReceivedDisputes,
  openDispute,
  replyToDispute,
  type Dispute,
  type DisputeInput,
  type ReplyInput,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions } from '@/services/api/query-options';

// Under the orders' key, because the server announces every change of a dispute as `order.updated`.
const receivedDisputesKey = [...orderKeys.all, 'receivedDisputes'];
const getDisputeKey = (orderId: string) => [...orderKeys.all, 'dispute', orderId];

function storeDispute(dispute: Dispute): void {
  queryClient.setQueryData(getDisputeKey(dispute.id), dispute);
}

export function useDispute(orderId: string) {
  return useQuery({
    queryKey: getDisputeKey(orderId),
    queryFn: async () => (await getDispute({ path: { orderId } })).data,
  });
}

export function useReceivedDisputes() {
  return useInfiniteQuery(
    createPagedQueryOptions(receivedDisputesKey, (cursor) =>
      listReceivedDisputes({ query: { cursor } }),
    ),
  );
}

export function useOpenDispute(orderId: string) {
  return useMutation({
    mutationFn: async (body: DisputeInput) => (await openDispute({ path: { orderId }, body })).data,
    onSuccess: storeDispute,
    onSettled: invalidateOrders,
  });
}

export function useReplyToDispute(orderId: string) {
  return useMutation({
    mutationFn: async (body: ReplyInput) =>
      (await replyToDispute({ path: { orderId }, body })).data,
    onSuccess: storeDispute,
    onSettled: invalidateOrders,
  });
}
