import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/query-view';
import { Button, EmptyState, ListSkeleton, RefreshableList } from '@/components/design-system';
import { NotificationCard } from '@/components/notifications/notification-card';
import { useNotifications } from '@/hooks/notifications/use-notifications';
import { loadNextPage } from '@/services/api/query-options';

export function NotificationsScreen() {
  const query = useNotifications();
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(notifications) => (
        <RefreshableList
          data={notifications}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NotificationCard notification={item} />}
          ListEmptyComponent={NoNotifications}
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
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
