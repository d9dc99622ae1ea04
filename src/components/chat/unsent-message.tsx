import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text, useAnnouncement } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { getRejectionMessage } from '@/services/api/error-messages';
import { removeOutboxEntry, setOutboxRejection, type MessageEntry } from '@/stores/outbox-store';

import { MessageBubble } from './message-bubble';

export const UnsentMessage = memo(function UnsentMessage({ entry }: { entry: MessageEntry }) {
  const { t } = useTranslation();
  const reason = entry.rejection && getRejectionMessage(entry.rejection);
  useAnnouncement(reason);

  if (!reason) return <MessageBubble body={entry.body} status="queued" />;
  return (
    <View>
      <MessageBubble body={entry.body} status="rejected" />
      <Text variant="caption" color="danger" align="right" style={styles.reason}>
        {reason}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="trash-outline"
          label={t('chat.removeMessage')}
          onPress={() => removeOutboxEntry(entry.id)}
        />
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => setOutboxRejection(entry.id, undefined)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  reason: { marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
});
