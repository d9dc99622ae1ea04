import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadFailure } from '@/components/common/load-failure';
import { Button, EmptyState } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useOlderMessages } from '@/hooks/chat/use-messages';
import { useReadReceipts } from '@/hooks/chat/use-read-receipts';
import type { Conversation, Message } from '@/services/api/generated';
import type { MessageEntry } from '@/stores/outbox-store';
import { useCurrentUser } from '@/stores/session-store';

import { MessageListItem } from './message-list-item';
import { buildMessageRows } from './message-rows';
import { useMessageScroll } from './use-message-scroll';

/** A new message scrolls into view only within 120 points of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  conversation: Conversation;
  messages: Message[];
  unsentEntries: MessageEntry[];
  /** The order whose card the list opens on. */
  orderId?: string;
};

export function MessageList({ conversation, messages, unsentEntries, orderId }: MessageListProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  const rows = useMemo(
    () => buildMessageRows(messages, unsentEntries, userId),
    [messages, unsentEntries, userId],
  );
  const { listRef, isCardMissing, retryScroll } = useMessageScroll(rows, orderId);
  const { mutate: loadOlder, isPending, error } = useOlderMessages(conversation.id);
  useReadReceipts(conversation, messages);

  const oldestSequence = messages[0]?.sequence ?? 1;
  const canLoadOlder = oldestSequence > 1 && !isPending && !error;
  useEffect(() => {
    if (isCardMissing && canLoadOlder) loadOlder(oldestSequence);
  }, [isCardMissing, canLoadOlder, oldestSequence, loadOlder]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('chat.noMessages.title')}
        message={t('chat.noMessages.message', { name: conversation.correspondent.name })}
      />
    );
  }

  const historyLoader = error ? (
    <LoadFailure error={error} onRetry={() => loadOlder(oldestSequence)} />
  ) : (
    <Button
      variant="text"
      label={t('chat.olderMessages')}
      isLoading={isPending}
      onPress={() => loadOlder(oldestSequence)}
    />
  );
  // An inverted list stays on its newest row while the keyboard or a card changes the layout.
  // FlashList cannot invert, and would recycle one order card's state into another.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <MessageListItem row={item} userId={userId} conversation={conversation} />
        </View>
      )}
      ListFooterComponent={oldestSequence > 1 ? historyLoader : null}
      initialNumToRender={15}
      // Android dismisses the sheet of a clipped card, such as one that the keyboard pushes out.
      removeClippedSubviews={false}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => canLoadOlder && loadOlder(oldestSequence)}
      onScrollToIndexFailed={retryScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.xs },
});
