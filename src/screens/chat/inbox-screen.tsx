import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConversationCard } from '@/components/chat/conversation-card';
import { PagedList } from '@/components/common/paged-list';
import { Button, EmptyState } from '@/components/design-system';
import { useConversations } from '@/hooks/chat/use-conversations';
import { setPreferences } from '@/stores/preferences-store';

export function InboxScreen() {
  const query = useConversations();

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ConversationCard conversation={item} />}
      ListEmptyComponent={EmptyInbox}
    />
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
