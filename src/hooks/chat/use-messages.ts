import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOutboxStore, type MessageEntry } from '@/stores/outbox-store';

import {
  addCachedMessages,
  createMessagesQuery,
  fetchMessages,
  trimCachedMessages,
} from './message-cache';

export function useMessages(conversationId: string) {
  useEffect(() => () => trimCachedMessages(conversationId), [conversationId]);
  return useQuery(createMessagesQuery(conversationId));
}

/** Prepends one page to the messages of `useMessages`. */
export function useOlderMessages(conversationId: string) {
  return useMutation({
    mutationFn: (beforeSequence: number) => fetchMessages(conversationId, { beforeSequence }),
    onSuccess: (messages) => addCachedMessages(conversationId, messages),
  });
}

/** The conversation's messages in the outbox, oldest first. */
export function useUnsentMessages(conversationId: string): MessageEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.kind === 'message')
        .filter((entry) => entry.conversationId === conversationId),
    ),
  );
}
