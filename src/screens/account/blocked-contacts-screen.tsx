import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  ListSkeleton,
  RefreshableList,
} from '@/components/design-system';
import { UnblockButton } from '@/components/moderation/unblock-button';
import { useBlockedConversations } from '@/hooks/moderation/use-blocks';
import { useFormatters } from '@/hooks/use-formatters';
import type { Conversation } from '@/services/api/generated';
import { loadNextPage } from '@/services/api/query-options';
import { resolveServerUrl } from '@/services/api/server-url';

export function BlockedContactsScreen() {
  const query = useBlockedConversations();
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {(conversations) => (
        <RefreshableList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <BlockedContactCard conversation={item} />}
          ListEmptyComponent={NoBlockedContacts}
          ListFooterComponent={
            query.error && <LoadFailure error={query.error} onRetry={() => query.refetch()} />
          }
          isLoadingMore={query.isFetchingNextPage}
          onEndReached={() => loadNextPage(query)}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function BlockedContactCard({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const { blockedAt, correspondent } = conversation;
  const photo = correspondent.partner?.photo;
  return (
    <Card>
      <ListRow
        title={correspondent.name}
        subtitle={
          blockedAt &&
          t('moderation.blocked.since', { date: formatDatePattern(blockedAt, 'd MMM yyyy') })
        }
        icon={photo ? undefined : 'person-outline'}
        photoUri={photo && resolveServerUrl(photo.cardUrl)}
        trailing={<UnblockButton key={conversation.id} conversation={conversation} />}
      />
    </Card>
  );
}

function NoBlockedContacts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ban-outline"
      title={t('moderation.blocked.emptyTitle')}
      message={t('moderation.blocked.emptyMessage')}
    >
      <Button
        label={t('moderation.blocked.openMessages')}
        onPress={() => navigation.navigate('Inbox')}
      />
    </EmptyState>
  );
}
