import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/paged-list';
import { Button, Card, EmptyState, ListRow } from '@/components/design-system';
import { UnblockButton } from '@/components/moderation/unblock-button';
import { useBlockedConversations } from '@/hooks/moderation/use-blocks';
import { useFormatters } from '@/hooks/use-formatters';
import type { Conversation } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

export function BlockedContactsScreen() {
  const query = useBlockedConversations();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <BlockedContactCard conversation={item} />}
      ListEmptyComponent={NoBlockedContacts}
    />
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
