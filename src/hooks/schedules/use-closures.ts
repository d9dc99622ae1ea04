import { useMutation, useQuery } from '@tanstack/react-query';

import { farmKeys } from '@/hooks/farm/use-farm-list';
import { orderKeys } from '@/hooks/orders/order-cache';
import { invalidatePartnerProfiles } from '@/hooks/partners/use-partner-profile';
import { addClosure, listClosures, removeClosure, type ClosedDays } from '@/services/api/generated';
import { queryClient, restartQueries } from '@/services/api/query-client';

export function useClosures() {
  return useQuery({
    // It counts orders, so it reloads whenever one changes.
    queryKey: orderKeys.list({ view: 'closures' }),
    queryFn: async () => (await listClosures()).data.items,
  });
}

/** The order lists include the recurring baskets, whose days a closure changes. */
function refetchClosures(): Promise<void> {
  invalidatePartnerProfiles();
  void queryClient.invalidateQueries({ queryKey: farmKeys.all });
  return restartQueries(orderKeys.list());
}

export function useAddClosure() {
  return useMutation({
    mutationFn: (body: ClosedDays) => addClosure({ body }),
    onSuccess: refetchClosures,
  });
}

export function useRemoveClosure(closureId: string) {
  return useMutation({
    mutationFn: () => removeClosure({ path: { closureId } }),
    onSettled: refetchClosures,
  });
}
