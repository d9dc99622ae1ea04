import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { findInCachedPages } from '@/services/api/cached-pages';
import {
  countUnreadMessages,
  getConversation,
  listConversations,
  openConversation,
  type Conversation,
} from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createPagedQueryOptions, createQueryKeys } from '@/services/api/query-options';
import { useIsSignedIn } from '@/stores/session-store';

export const conversationKeys = createQueryKeys('conversations');

export const unreadCountKey = [...conversationKeys.all, 'unread-count'];

export function useConversations() {
  return useInfiniteQuery({
    ...createPagedQueryOptions(conversationKeys.list(), (cursor) =>
      listConversations({ query: { cursor } }),
    ),
    subscribed: useIsFocused(),
  });
}

export function createConversationQuery(conversationId: string) {
  return queryOptions({
    queryKey: conversationKeys.detail(conversationId),
    queryFn: async () => (await getConversation({ path: { conversationId } })).data,
  });
}

export function useConversation(conversationId: string) {
  return useQuery({
    ...createConversationQuery(conversationId),
    initialData: () => findInCachedPages<Conversation>(conversationKeys.list(), conversationId),
    initialDataUpdatedAt: 0,
  });
}

export function useUnreadMessageCount(): number {
  const { data: unreadCount = 0 } = useQuery({
    queryKey: unreadCountKey,
    queryFn: async () => (await countUnreadMessages()).data.unreadCount,
    enabled: useIsSignedIn(),
  });
  return unreadCount;
}

export function useOpenConversation() {
  return useMutation({
    mutationFn: async (partnerId: string) => (await openConversation({ body: { partnerId } })).data,
    onSuccess: (conversation) =>
      queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation),
  });
}
