import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconTile, Text } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { getNotificationTarget } from '@/hooks/notifications/delivery';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { useFormatters } from '@/hooks/use-formatters';
import type { Notification } from '@/services/api/generated';

import { getKindIcon } from './notification-kinds';

type NotificationCardProps = { notification: Notification; isNew: boolean };

export const NotificationCard = memo(function NotificationCard(props: NotificationCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openNotification = useOpenNotification();
  const { kind, title, body, createdAt } = props.notification;

  return (
    <Card
      onPress={() => openNotification(getNotificationTarget(props.notification))}
      style={styles.card}
    >
      <IconTile icon={getKindIcon(kind)} />
      <View style={styles.lines}>
        <Text variant="smallStrong">{title}</Text>
        <Text variant="small" color={props.isNew ? 'text' : 'secondaryText'}>
          {body}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="secondaryText">
            {formatDateTime(createdAt)}
          </Text>
          {props.isNew && (
            <Badge tone="success" icon="sparkles" label={t('notifications.unseen')} />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 2,
  },
});
