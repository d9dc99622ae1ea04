import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/design-system';
import { FarmOrderCard } from '@/components/farm-orders/farm-order-card';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Conversation } from '@/services/api/generated';

import { MessageBubble } from './message-bubble';
import type { MessageRow } from './message-rows';
import { UnsentMessage } from './unsent-message';

const MemoizedFarmOrderCard = memo(FarmOrderCard);

type MessageListItemProps = {
  row: MessageRow;
  userId: string | undefined;
  conversation: Conversation;
};

export function MessageListItem({ row, userId, conversation }: MessageListItemProps) {
  switch (row.type) {
    case 'day':
      return <DaySeparator sentAt={row.sentAt} />;
    case 'orderCard':
      return <MemoizedFarmOrderCard orderId={row.orderId} />;
    case 'unsent':
      return <UnsentMessage entry={row.entry} />;
    case 'text': {
      const { body, sentAt, senderId, sequence } = row.message;
      if (conversation.removedSequences.includes(sequence)) {
        return <RemovedMessage isOwn={senderId === userId} />;
      }
      if (senderId !== userId) return <MessageBubble body={body} sentAt={sentAt} />;
      const status = sequence <= conversation.correspondentReadSequence ? 'read' : 'sent';
      return <MessageBubble body={body} sentAt={sentAt} status={status} />;
    }
  }
}

function RemovedMessage({ isOwn }: { isOwn: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={{ flexDirection: isOwn ? 'row-reverse' : 'row' }}>
      <Badge icon="ban-outline" label={t('moderation.conversation.removedMessage')} />
    </View>
  );
}

function DaySeparator({ sentAt }: { sentAt: string }) {
  const { formatDay } = useFormatters();
  return (
    <View style={styles.daySeparator}>
      <Badge label={formatDay(sentAt)} />
    </View>
  );
}

const styles = StyleSheet.create({
  daySeparator: { alignItems: 'center', paddingVertical: spacing.xs },
});
