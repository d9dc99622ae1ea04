import { useMutation, useQuery } from '@tanstack/react-query';

import { profileKeys } from '@/hooks/account/use-profile';
import * as api from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

// Under `profileKeys`, so that the event `user.updated` reloads it once the code has arrived.
const linkKey = profileKeys.detail('whatsapp');

export function useWhatsAppLink() {
  return useQuery({
    queryKey: linkKey,
    queryFn: async () => (await api.getWhatsAppLink()).data,
    meta: { isMemoryOnly: true },
  });
}

function storeLink(link: api.WhatsAppLink): void {
  queryClient.setQueryData(linkKey, link);
}

export function useCreateWhatsAppCode() {
  return useMutation({
    mutationFn: async () => (await api.createWhatsAppCode()).data,
    onSuccess: storeLink,
  });
}

export function useDeleteWhatsAppLink() {
  return useMutation({
    mutationFn: () => api.deleteWhatsAppLink(),
    onSuccess: () => storeLink({ isLinked: false }),
  });
}
