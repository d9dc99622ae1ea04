import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConversationSkeleton } from '@/components/chat/conversation-skeleton';
import { ConversationTitle } from '@/components/chat/conversation-title';
import { MessageComposer } from '@/components/chat/message-composer';
import { MessageList } from '@/components/chat/message-list';
import { OfflineOrderView } from '@/components/chat/offline-order-view';
import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import { IconButton } from '@/components/design-system';
import { BlockedConversationFooter } from '@/components/moderation/blocked-conversation-footer';
import { ConversationOptionsSheet } from '@/components/moderation/conversation-options-sheet';
import { spacing } from '@/constants/theme';
import { useConversation } from '@/hooks/chat/use-conversations';
import { useMessages, useUnsentMessages } from '@/hooks/chat/use-messages';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Message } from '@/services/api/generated';

const NO_MESSAGES: Message[] = [];

/** `orderId` opens the conversation on that order's card. */
type ConversationScreenProps = StaticScreenProps<{ conversationId: string; orderId?: string }>;

export function ConversationScreen({ route }: ConversationScreenProps) {
  const { conversationId, orderId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const unsentEntries = useUnsentMessages(conversationId);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  const conversation = conversationQuery.data;
  const messages = messagesQuery.data ?? NO_MESSAGES;
  const correspondent = conversation?.correspondent;
  useLayoutEffect(() => {
    if (!correspondent) return;
    navigation.setOptions({
      headerTitle: () => <ConversationTitle correspondent={correspondent} />,
      headerRight: () => (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('moderation.conversation.options')}
          onPress={() => setAreOptionsOpen(true)}
        />
      ),
    });
  }, [navigation, correspondent, t]);

  // What is written offline shows even if the history was never loaded.
  const hasContent = messagesQuery.data !== undefined || unsentEntries.length > 0;
  const query = {
    data: hasContent ? conversation : undefined,
    error: conversationQuery.error ?? messagesQuery.error,
    refetch: () => Promise.all([conversationQuery.refetch(), messagesQuery.refetch()]),
  };
  const canShowCard = conversation && messages.some((message) => message.orderId === orderId);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard may cover the composer's padding for the home indicator.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {orderId && !canShowCard && !isOnline ? (
        <OfflineOrderView orderId={orderId} unsentEntries={unsentEntries} />
      ) : (
        <QueryView query={query} skeleton={<ConversationSkeleton />}>
          {(loadedConversation) => (
            <MessageList
              conversation={loadedConversation}
              messages={messages}
              unsentEntries={unsentEntries}
              orderId={orderId}
            />
          )}
        </QueryView>
      )}
      {isOnline && query.data && messagesQuery.error && (
        <View style={styles.failure}>
          <LoadFailure error={messagesQuery.error} onRetry={query.refetch} />
        </View>
      )}
      {conversation?.blockedAt ? (
        <BlockedConversationFooter conversation={conversation} />
      ) : (
        conversation && <MessageComposer conversationId={conversationId} />
      )}
      {conversation && areOptionsOpen && (
        <ConversationOptionsSheet
          conversation={conversation}
          messages={messages}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  failure: { paddingHorizontal: spacing.lg },
});
