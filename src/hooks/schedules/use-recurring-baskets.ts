import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { orderKeys } from '@/hooks/orders/order-cache';
import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import {
  changeOccurrence,
  createRecurringBasket,
  deleteRecurringBasket,
  listRecurringBaskets,
  setRecurringBasketPause,
  updateRecurringBasket,
  type OccurrenceInput,
  type RecurringBasketInput,
} from '@/services/api/generated';
import { restartQueries } from '@/services/api/query-client';

export function useRecurringBaskets() {
  return useQuery({
    // It shows reserved quantities, so it reloads with the orders, like the dashboard.
    queryKey: orderKeys.list({ view: 'recurring-baskets' }),
    queryFn: async () => (await listRecurringBaskets()).data.items,
  });
}

/** `data` is null for an unknown ID. Never cached: a form would save stale values back. */
export function useRecurringBasket(recurringBasketId: string) {
  return useQuery({
    queryKey: ['recurring-basket', recurringBasketId],
    queryFn: async () =>
      (await listRecurringBaskets()).data.items.find(({ id }) => id === recurringBasketId) ?? null,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** A mutation stays pending until the list and the dashboard show its result. */
function refetchSchedules(): Promise<void> {
  invalidatePartnerProfiles();
  return restartQueries(orderKeys.list());
}

/** Updates `recurringBasketId`. Without it, it creates at most one recurring basket per mount. */
export function useSaveRecurringBasket(recurringBasketId?: string) {
  const [clientId] = useState(randomUUID);
  return useMutation({
    mutationFn: async (body: RecurringBasketInput) => {
      if (recurringBasketId) await updateRecurringBasket({ path: { recurringBasketId }, body });
      else await createRecurringBasket({ body: { ...body, clientId } });
    },
    onSettled: refetchSchedules,
  });
}

export function useDeleteRecurringBasket() {
  return useMutation({
    mutationFn: (recurringBasketId: string) =>
      deleteRecurringBasket({ path: { recurringBasketId } }),
    onSettled: refetchSchedules,
  });
}

export function useSetPaused(recurringBasketId: string) {
  return useMutation({
    mutationFn: (isPaused: boolean) =>
      setRecurringBasketPause({ path: { recurringBasketId }, body: { isPaused } }),
    onSettled: refetchSchedules,
  });
}

export function useChangeOccurrence(recurringBasketId: string) {
  return useMutation({
    mutationFn: (body: OccurrenceInput) => changeOccurrence({ path: { recurringBasketId }, body }),
    onSettled: refetchSchedules,
  });
}
