import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidateOrders } from '@/hooks/orders/order-cache';
import { invalidateBaskets } from '@/hooks/surplus/use-basket';
import {
  cancelBasketOrders,
  createBasket,
  deleteDraftBasket,
  publishDraftBasket,
  setBasketQuantity,
  updateBasket,
  withdrawBasket,
  type BasketInput,
  type ShopBasket,
  type TimeWindow,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { shopBasketKeys } from './use-shop-queries';

/** Also runs after a refusal, which usually means that the basket on screen is stale. */
function invalidateShopQueries(): void {
  void queryClient.invalidateQueries({ queryKey: shopBasketKeys.all });
  invalidateBaskets();
  invalidateOrders();
}

/** Updates `basket` if its version is current. Without it, creates at most one basket per mount. */
export function useSaveBasket(basket?: ShopBasket) {
  const [clientId] = useState(randomUUID);

  return useMutation({
    mutationFn: async (body: BasketInput) => {
      const request = basket
        ? updateBasket({
            path: { basketId: basket.id },
            body: { ...body, expectedVersion: basket.version },
          })
        : createBasket({ body: { ...body, clientId } });
      return (await request).data;
    },
    onSettled: invalidateShopQueries,
  });
}

export function useSetBasketQuantity(basketId: string) {
  return useMutation({
    mutationFn: (quantity: number) => setBasketQuantity({ path: { basketId }, body: { quantity } }),
    onSettled: invalidateShopQueries,
  });
}

export function usePublishDraft(basketId: string) {
  return useMutation({
    mutationFn: ({ start, end }: TimeWindow) =>
      publishDraftBasket({ path: { basketId }, body: { slotStart: start, slotEnd: end } }),
    onSettled: invalidateShopQueries,
  });
}

export function useDeleteDraft(basketId: string) {
  return useMutation({
    mutationFn: () => deleteDraftBasket({ path: { basketId } }),
    onSettled: invalidateShopQueries,
  });
}

export function useWithdrawBasket(basketId: string) {
  return useMutation({
    mutationFn: () => withdrawBasket({ path: { basketId } }),
    onSettled: invalidateShopQueries,
  });
}

export function useCancelBasketOrders(basketId: string) {
  return useMutation({
    mutationFn: (reason: string) => cancelBasketOrders({ path: { basketId }, body: { reason } }),
    onSettled: invalidateShopQueries,
  });
}
