import { useMutation, useQuery } from '@tanstack/react-query';

import { orderKeys } from '@/hooks/orders/order-cache';
import * as api from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';
import { clearAccountData } from '@/stores/store-lifecycle';

// Under `orderKeys`, so that any change to an order reloads it.
const blockersKey = [...orderKeys.all, 'deletion-blockers'];

export function useShareDataExport() {
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.exportData();
      await getAppServices().shareSheet.shareFile({
        name: 'katouri.json',
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}

export function useDeletionBlockers() {
  return useQuery({
    queryKey: blockersKey,
    queryFn: async () => (await api.listDeletionBlockers()).data.items,
    meta: { isMemoryOnly: true },
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: (proof: api.IdentityProof) => api.deleteAccount({ body: { proof } }),
    onSuccess: clearAccountData,
    onError: () => void queryClient.invalidateQueries({ queryKey: blockersKey }),
  });
}
