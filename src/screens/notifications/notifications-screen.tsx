import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/paged-list';
import { Button, EmptyState } from '@/components/design-system';
import { NotificationCard } from '@/components/notifications/notification-card';
import { useNewNotificationIds, useNotifications } from '@/hooks/notifications/use-notifications';

export function NotificationsScreen() {
  const query = useNotifications();
  // The cache holds `isSeen` as it was before the previous visit.
  const newIds = useNewNotificationIds(query.isFetchedAfterMount ? query.data : []);
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <NotificationCard notification={item} isNew={newIds.includes(item.id)} />
      )}
      ListEmptyComponent={NoNotifications}
    />
  );
}

function NoNotifications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="notifications-outline"
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
    >
      <Button
        label={t('favourites.empty.browse')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
      />
    </EmptyState>
  );
}
