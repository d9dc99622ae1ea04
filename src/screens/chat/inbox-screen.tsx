import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConversationCard } from '@/components/chat/conversation-card';
import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import { Button, EmptyState, ListSkeleton, RefreshableList } from '@/components/design-system';
import { useConversations } from '@/hooks/chat/use-conversations';
import { setPreferences } from '@/stores/preferences-store';

export function InboxScreen() {
  const query = useConversations();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(conversations) => (
        <RefreshableList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationCard conversation={item} />}
          ListEmptyComponent={EmptyInbox}
          ListFooterComponent={
            query.error && (
              <LoadFailure
                error={query.error}
                onRetry={query.isFetchNextPageError ? loadNextPage : () => query.refetch()}
              />
            )
          }
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={loadNextPage}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function browseFarms() {
    setPreferences({ area: 'farm' });
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.emptyInbox.title')}
      message={t('chat.emptyInbox.message')}
    >
      <Button label={t('chat.emptyInbox.browseFarms')} onPress={browseFarms} />
    </EmptyState>
  );
}
