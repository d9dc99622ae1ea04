import { useTranslation } from 'react-i18next';

import { Button, Notice, ScreenFooter } from '@/components/design-system';
import { useShareStatement } from '@/hooks/payouts/use-payouts';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';

export function StatementFooter({ payoutId }: { payoutId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const { mutate: shareStatement, isPending, error } = useShareStatement(payoutId);

  return (
    <ScreenFooter>
      {error && isOnline && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        icon="share-outline"
        label={t('payouts.detail.shareStatement')}
        isLoading={isPending}
        disabledReason={offlineReason}
        onPress={() => shareStatement()}
      />
    </ScreenFooter>
  );
}
