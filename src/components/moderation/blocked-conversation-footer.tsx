import { useTranslation } from 'react-i18next';

import { ScreenFooter, Text } from '@/components/design-system';
import type { Conversation } from '@/services/api/generated';

import { UnblockButton } from './unblock-button';

/** Replaces the composer while the user blocks the correspondent. */
export function BlockedConversationFooter({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      <Text variant="small" color="secondaryText" align="center">
        {t('moderation.block.notice')}
      </Text>
      <UnblockButton conversation={conversation} />
    </ScreenFooter>
  );
}
