import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, UnreadBadge } from '@/components/design-system';
import { useUnseenNotificationCount } from '@/hooks/notifications/use-notifications';

/** The rows of Account that lead to the list and to the switches. */
export function NotificationRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnseenNotificationCount();
  return (
    <RowGroup>
      <ListRow
        icon="notifications-outline"
        title={t('notifications.title')}
        subtitle={count > 0 ? t('notifications.unseenCount', { count }) : undefined}
        trailing={<UnreadBadge count={count} />}
        onPress={() => navigation.navigate('Notifications')}
      />
      <ListRow
        icon="options-outline"
        title={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </RowGroup>
  );
}
