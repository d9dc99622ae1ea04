import { useMemo } from 'react';

import { useRemainingPages } from '@/hooks/use-remaining-pages';
import { buildHarvestDays } from '@/lib/harvest-list';
import { useFarmOrderEntries } from '@/stores/outbox-store';

import { useFarmOrders } from './use-farm-order-queries';

/** What is left to hand over, by day. An order marked as done leaves it before that is sent. */
export function useHarvestDays() {
  const query = useFarmOrders('toHandOver');
  useRemainingPages(query);
  const entries = useFarmOrderEntries();
  // The totals of only some pages would be too low.
  const orders = query.hasNextPage ? undefined : query.data;

  const days = useMemo(() => {
    const completedOrderIds = entries
      .filter(({ kind, rejection }) => kind === 'farmCompletion' && !rejection)
      .map(({ orderId }) => orderId);
    return orders && buildHarvestDays(orders.filter(({ id }) => !completedOrderIds.includes(id)));
  }, [orders, entries]);

  return { data: days, error: query.error, refetch: query.refetch };
}
