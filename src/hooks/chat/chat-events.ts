import type { Conversation, Message, ReadReceipt } from '@/services/api/generated';
import { queryClient, restartQueries } from '@/services/api/query-client';
import { useSessionStore } from '@/stores/session-store';

import {
  addCachedMessages,
  createMessagesQuery,
  getCachedMessages,
  messageKeys,
} from './message-cache';
import { conversationKeys, unreadCountKey } from './use-conversations';

function isCurrentUser(userId: string): boolean {
  return userId === useSessionStore.getState().user?.id;
}

async function fetchMissedMessages(conversationId: string): Promise<void> {
  const messagesQuery = createMessagesQuery(conversationId);
  await queryClient.cancelQueries({ queryKey: messagesQuery.queryKey });
  await queryClient.prefetchQuery(messagesQuery);
}

export function invalidateChat(): void {
  void restartQueries(conversationKeys.all);
  void restartQueries(messageKeys.all);
}

/** Also caches the messages of a conversation that is not open. */
export function applyNewMessage(message: Message): void {
  const { conversationId, sequence, senderId } = message;
  const cached = getCachedMessages(conversationId);
  const hasGap = !cached || sequence > (cached.at(-1)?.sequence ?? 0) + 1;
  if (hasGap) void fetchMissedMessages(conversationId);
  else addCachedMessages(conversationId, [message]);

  void restartQueries(conversationKeys.list());
  if (!isCurrentUser(senderId)) void restartQueries(unreadCountKey);
}

export function applyReadReceipt({ conversationId, readerId, sequence }: ReadReceipt): void {
  const queryKey = conversationKeys.detail(conversationId);
  const field = isCurrentUser(readerId) ? 'readSequence' : 'correspondentReadSequence';
  queryClient.setQueryData<Conversation>(
    queryKey,
    (conversation) => conversation && { ...conversation, [field]: sequence },
  );
  if (queryClient.isFetching({ queryKey })) void restartQueries(queryKey);

  if (isCurrentUser(readerId)) {
    void restartQueries(conversationKeys.list());
    void restartQueries(unreadCountKey);
  }
}
