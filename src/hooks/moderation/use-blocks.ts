import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { conversationKeys } from '@/hooks/chat/use-conversations';
import {
  blockCorrespondent,
  listBlockedConversations,
  unblockCorrespondent,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions } from '@/services/api/query-options';

const blockedListKey = [...conversationKeys.all, 'blocked'];

function invalidateConversations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: conversationKeys.all });
}

export function useBlockedConversations() {
  return useInfiniteQuery(
    createPagedQueryOptions(blockedListKey, (cursor) =>
      listBlockedConversations({ query: { cursor } }),
    ),
  );
}

export function useBlockCorrespondent(conversationId: string) {
  return useMutation({
    mutationFn: () => blockCorrespondent({ path: { conversationId } }),
    onSuccess: invalidateConversations,
  });
}

export function useUnblockCorrespondent(conversationId: string, onUnblocked: () => void) {
  return useMutation({
    mutationFn: () => unblockCorrespondent({ path: { conversationId } }),
    // The refetch unmounts the caller, which would drop a callback passed to `mutate`.
    onSuccess: () => invalidateConversations().then(onUnblocked),
  });
}
