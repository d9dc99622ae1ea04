import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { markConversationRead, type Conversation, type Message } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

/** Marks the correspondent's messages as read while the conversation is on screen. */
export function useReadReceipts(conversation: Conversation, messages: Message[]): void {
  const userId = useCurrentUser()?.id;
  const isScreenVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      markConversationRead({ path: { conversationId: conversation.id }, body: { sequence } }),
  });

  const canMarkRead = isScreenVisible && isOnline;
  const { readSequence } = conversation;
  // Each reconnection refetches `messages`, which retries a request that failed.
  useEffect(() => {
    const sequence = messages.findLast(({ senderId }) => senderId !== userId)?.sequence ?? 0;
    if (canMarkRead && sequence > readSequence) markRead(sequence);
  }, [canMarkRead, messages, readSequence, userId, markRead]);
}
