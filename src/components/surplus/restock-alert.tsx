import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, playHaptic, showToast } from '@/components/design-system';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useRestockAlert } from '@/hooks/surplus/use-restock-alert';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { requestPermission, usePermission } from '@/hooks/use-permission';
import { getErrorMessage } from '@/services/api/error-messages';

type RestockAlertProps = {
  basketId: string;
  /** Shown until the user subscribes. */
  soldOutNotice: ReactNode;
};

export function RestockAlert({ basketId, soldOutNotice }: RestockAlertProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const requireAccount = useRequireAccount();
  const canNotify = usePermission('systemNotifications') === 'granted';
  const { isSubscribed, setSubscribed } = useRestockAlert(basketId, (error) =>
    showToast(getErrorMessage(error), { tone: 'danger', title: t('restock.saveFailed') }),
  );

  function addAlert() {
    setSubscribed(true);
    playHaptic('selection');
    void requestPermission('systemNotifications');
  }

  if (!isSubscribed) {
    return (
      <>
        {soldOutNotice}
        <Button
          icon="notifications-outline"
          label={t('restock.subscribe')}
          disabledReason={offlineReason}
          onPress={() => requireAccount(addAlert)}
        />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="success"
        icon="notifications"
        title={t('restock.subscribed')}
        message={t(canNotify ? 'restock.hint' : 'restock.hintWithoutPermission')}
      />
      <Button
        variant="outline"
        icon="notifications-off-outline"
        label={t('restock.unsubscribe')}
        disabledReason={offlineReason}
        onPress={() => setSubscribed(false)}
      />
    </>
  );
}
