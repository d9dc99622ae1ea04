import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, playHaptic, showToast } from '@/components/design-system';
import { useRequireAccount } from '@/hooks/account/use-require-account';
import { useRestockAlert } from '@/hooks/surplus/use-restock-alert';
import { useIsOnline } from '@/hooks/use-is-online';
import { requestPermission, usePermission } from '@/hooks/use-permission';
import { getErrorMessage } from '@/services/api/error-messages';

export function RestockAlertButton({ basketId }: { basketId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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
      <Button
        icon="notifications-outline"
        label={t('restock.subscribe')}
        disabledReason={isOnline ? undefined : t('common.requiresConnection')}
        onPress={() => requireAccount(addAlert)}
      />
    );
  }
  return (
    <Card fill="primaryTint">
      <ListRow
        icon="notifications"
        title={t('restock.subscribed')}
        subtitle={t(canNotify ? 'restock.hint' : 'restock.hintWithoutPermission')}
        trailing={
          <Button
            variant="outline"
            size="small"
            label={t('common.cancel')}
            aria-label={t('restock.unsubscribe')}
            onPress={() => setSubscribed(false)}
          />
        }
      />
    </Card>
  );
}
