import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, UnreadBadge, type IconName } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useUnsentMessages } from '@/hooks/chat/use-messages';
import { useFormatters } from '@/hooks/use-formatters';
import { getDayOffset } from '@/lib/dates';
import type { Conversation } from '@/services/api/generated';
import { getServerTime } from '@/services/api/server-clock';
import { useCurrentUser } from '@/stores/session-store';

import { CorrespondentPicture } from './correspondent-picture';

function usePreview({ id, lastMessage }: Conversation): { text?: string; icon?: IconName } {
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  const unsentEntry = useUnsentMessages(id).at(-1);
  const { body, senderId, orderStatus } = lastMessage ?? {};

  if (unsentEntry) {
    const icon = unsentEntry.rejection ? 'alert-circle' : 'time-outline';
    return { icon, text: t('chat.previews.unsent', { body: unsentEntry.body }) };
  }
  if (orderStatus) {
    const status = t(`orders.statuses.${orderStatus}`);
    return { icon: 'receipt-outline', text: t('chat.previews.order', { status }) };
  }
  if (body === '')
    return { icon: 'ban-outline', text: t('moderation.conversation.removedMessage') };
  return { text: senderId === userId ? t('chat.previews.own', { body }) : body };
}

function MessageTime({ sentAt }: { sentAt: string }) {
  const { formatDatePattern, formatDay, formatTime } = useFormatters();
  const recentLabels: Record<number, string> = { 0: formatTime(sentAt), [-1]: formatDay(sentAt) };
  return (
    <Text variant="caption" color="secondaryText">
      {recentLabels[getDayOffset(sentAt, getServerTime())] ?? formatDatePattern(sentAt, 'd MMM')}
    </Text>
  );
}

export function ConversationCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = usePreview(conversation);
  const { id, correspondent, lastMessage, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const unreadLabel = isUnread && t('chat.unread', { count: unreadCount });
  const previewColor = isUnread ? 'text' : 'secondaryText';

  return (
    <Card
      aria-label={[correspondent.name, unreadLabel, preview.text].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.card}
    >
      <CorrespondentPicture correspondent={correspondent} size={56} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.lineText}>
            {correspondent.name}
          </Text>
          {lastMessage && <MessageTime sentAt={lastMessage.sentAt} />}
        </View>
        <View style={styles.line}>
          {preview.icon && <Icon name={preview.icon} size={16} color={previewColor} />}
          <Text
            variant={isUnread ? 'smallStrong' : 'small'}
            color={previewColor}
            numberOfLines={2}
            style={styles.lineText}
          >
            {preview.text}
          </Text>
          <UnreadBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
});
