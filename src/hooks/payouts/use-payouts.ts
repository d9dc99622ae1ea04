import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { orderKeys } from '@/hooks/orders/order-cache';
import { getLanguage } from '@/lib/i18n';
import {
  getPayout,
  getPayoutStatement,
  getPayoutSummary,
  listPayoutItems,
  listPayouts,
} from '@/services/api/generated';
import { restartQueries } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';
import { getAppServices } from '@/services/app-services';

const payoutKeys = createQueryKeys('payouts');
// As an order list, it reloads whenever an order changes.
const summaryKey = orderKeys.list({ view: 'payout-summary' });

export async function invalidatePayouts(): Promise<void> {
  await Promise.all([restartQueries(payoutKeys.all), restartQueries(summaryKey)]);
}

export function usePayoutSummary() {
  return useQuery({
    queryKey: summaryKey,
    queryFn: async () => (await getPayoutSummary()).data,
    subscribed: useIsFocused(),
  });
}

export function usePayouts() {
  return useInfiniteQuery(
    createPagedQueryOptions(payoutKeys.list(), (cursor) => listPayouts({ query: { cursor } })),
  );
}

export function usePayout(payoutId: string) {
  return useQuery({
    queryKey: payoutKeys.detail(payoutId),
    queryFn: async () => (await getPayout({ path: { payoutId } })).data,
  });
}

export function usePayoutItems(payoutId: string) {
  return useInfiniteQuery(
    createPagedQueryOptions(payoutKeys.list({ payoutId }), (cursor) =>
      listPayoutItems({ path: { payoutId }, query: { cursor } }),
    ),
  );
}

export function useShareStatement(payoutId: string) {
  return useMutation({
    mutationFn: async () => {
      const query = { language: getLanguage() };
      const { fileName, content } = (await getPayoutStatement({ path: { payoutId }, query })).data;
      const file = { name: fileName, mimeType: 'text/csv', content };
      await getAppServices().shareSheet.shareFile(file);
    },
  });
}
