import { queryOptions } from '@tanstack/react-query';

import { mergeMessages } from '@/lib/messages';
import { listMessages, type ListMessagesData, type Message } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { createQueryKeys } from '@/services/api/query-options';

const PAGE_SIZE = 50;
const MAX_OFFLINE_MESSAGE_COUNT = 100;

/** One query per conversation holds its newest messages, oldest first and without a gap. */
export const messageKeys = createQueryKeys('messages');

export function getCachedMessages(conversationId: string): Message[] | undefined {
  return queryClient.getQueryData(messageKeys.detail(conversationId));
}

export function addCachedMessages(conversationId: string, messages: Message[]): void {
  queryClient.setQueryData<Message[]>(
    messageKeys.detail(conversationId),
    (cached) => cached && mergeMessages(cached, messages),
  );
}

/** Bounds what is saved on the phone after a long history was scrolled. */
export function trimCachedMessages(conversationId: string): void {
  queryClient.setQueryData<Message[]>(
    messageKeys.detail(conversationId),
    (cached) => cached?.slice(-MAX_OFFLINE_MESSAGE_COUNT),
    { updatedAt: queryClient.getQueryState(messageKeys.detail(conversationId))?.dataUpdatedAt },
  );
}

export async function fetchMessages(
  conversationId: string,
  range: ListMessagesData['query'],
): Promise<Message[]> {
  const query = { ...range, limit: PAGE_SIZE };
  return (await listMessages({ path: { conversationId }, query })).data.items;
}

/** A refetch asks only for the messages that follow the cached ones. */
export function createMessagesQuery(conversationId: string) {
  return queryOptions({
    queryKey: messageKeys.detail(conversationId),
    queryFn: async () => {
      const afterSequence = getCachedMessages(conversationId)?.at(-1)?.sequence;
      const messages = await fetchMessages(conversationId, { afterSequence });
      return mergeMessages(getCachedMessages(conversationId) ?? [], messages);
    },
    // Sharing compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: false,
  });
}
