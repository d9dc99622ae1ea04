import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/design-system';
import { useUnblockCorrespondent } from '@/hooks/moderation/use-blocks';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Conversation } from '@/services/api/generated';

export function UnblockButton({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { name } = conversation.correspondent;
  const { mutate, isPending } = useUnblockCorrespondent(conversation.id, () =>
    showToast(t('moderation.unblock.done', { name })),
  );

  return (
    <Button
      variant="outline"
      size="small"
      label={t('moderation.unblock.action')}
      aria-label={t('moderation.unblock.label', { name })}
      isLoading={isPending}
      disabledReason={offlineReason}
      onPress={() =>
        mutate(undefined, {
          onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
        })
      }
    />
  );
}
