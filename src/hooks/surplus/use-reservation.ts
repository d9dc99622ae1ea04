import { useMutation } from '@tanstack/react-query';

import { applyOrderUpdate, invalidateOrders } from '@/hooks/orders/order-cache';
import { useActiveOrders } from '@/hooks/orders/use-order-lists';
import { useNow } from '@/hooks/use-now';
import { isPaymentOverdue } from '@/lib/orders';
import { reserveBasket, type Order, type ReservationInput } from '@/services/api/generated';

import { invalidateBaskets } from './use-basket';

export function useReserveBasket() {
  return useMutation({
    mutationFn: async (body: ReservationInput) => (await reserveBasket({ body })).data,
    onSuccess: applyOrderUpdate,
    onError: invalidateOrders,
    onSettled: invalidateBaskets,
  });
}

/** The customer's unexpired hold on a basket. */
export function useBasketHold(basketId: string): Order | undefined {
  const now = useNow();
  return useActiveOrders('surplus').data?.find(
    (order) =>
      order.status === 'held' &&
      order.surplus?.basketId === basketId &&
      !isPaymentOverdue(order, now),
  );
}
