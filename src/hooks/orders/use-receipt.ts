import { useQuery } from '@tanstack/react-query';

import { getReceipt } from '@/services/api/generated';

import { orderKeys } from './order-cache';

export function useReceipt(orderId: string) {
  return useQuery({
    // Under the orders' key, so that a refund refreshes it with its order.
    queryKey: [...orderKeys.all, 'receipt', orderId],
    queryFn: async () => (await getReceipt({ path: { orderId } })).data,
  });
}
