import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '@/components/design-system';
import { useRemoveClosure } from '@/hooks/schedules/use-closures';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Closure } from '@/services/api/generated';

import { ClosureNotice } from './closure-notice';

/** It is open while mounted. */
export function ClosureRemovalSheet({
  closure,
  onClose,
}: {
  closure: Closure;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const removal = useRemoveClosure(closure.id);

  function handleSuccess() {
    onClose();
    showToast(t('closures.removal.success'));
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('closures.removal.title')}
      message={t('closures.removal.message')}
      confirmLabel={t('closures.removal.confirm')}
      isLoading={removal.isPending}
      disabledReason={offlineReason}
      error={removal.error ? getErrorMessage(removal.error) : undefined}
      onConfirm={() => removal.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <ClosureNotice closure={closure} />
    </ConfirmSheet>
  );
}
