import { useMutation } from '@tanstack/react-query';

import { invalidateBaskets } from '@/hooks/surplus/use-basket';
import { cancelOrder } from '@/services/api/generated';

import { applyOrderUpdate, invalidateOrders } from './order-cache';

export function useCancelOrder(orderId: string) {
  return useMutation({
    mutationFn: async () => (await cancelOrder({ path: { orderId } })).data,
    onSuccess: applyOrderUpdate,
    onError: invalidateOrders,
    onSettled: invalidateBaskets,
  });
}
