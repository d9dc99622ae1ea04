import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConversationSkeleton } from '@/components/chat/conversation-skeleton';
import { ConversationTitle } from '@/components/chat/conversation-title';
import { MessageComposer } from '@/components/chat/message-composer';
import { MessageList } from '@/components/chat/message-list';
import { QueryView } from '@/components/common/query-view';
import { useConversation } from '@/hooks/chat/use-conversations';
import { useMessages, useUnsentMessages } from '@/hooks/chat/use-messages';
import type { Message } from '@/services/api/generated';

const NO_MESSAGES: Message[] = [];

/** `orderId` opens the conversation on that order's card. */
type ConversationScreenProps = StaticScreenProps<{ conversationId: string; orderId?: string }>;

export function ConversationScreen({ route }: ConversationScreenProps) {
  const { conversationId, orderId } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const unsentEntries = useUnsentMessages(conversationId);

  const correspondent = conversationQuery.data?.correspondent;
  useLayoutEffect(() => {
    if (!correspondent) return;
    navigation.setOptions({
      headerTitle: () => <ConversationTitle correspondent={correspondent} />,
    });
  }, [navigation, correspondent]);

  // What is written offline shows even if the history was never loaded.
  const hasContent = messagesQuery.data !== undefined || unsentEntries.length > 0;
  const query = {
    data: hasContent ? conversationQuery.data : undefined,
    error: conversationQuery.error ?? messagesQuery.error,
    refetch: () => Promise.all([conversationQuery.refetch(), messagesQuery.refetch()]),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard may cover the composer's padding for the home indicator.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(conversation) => (
          <MessageList
            conversation={conversation}
            messages={messagesQuery.data ?? NO_MESSAGES}
            unsentEntries={unsentEntries}
            orderId={orderId}
          />
        )}
      </QueryView>
      {correspondent && <MessageComposer conversationId={conversationId} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
