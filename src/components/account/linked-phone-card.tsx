import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, showToast } from '@/components/design-system';
import { useUnlinkPhone } from '@/hooks/account/use-credentials';
import type { IdentityProof } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

import { ConfirmIdentitySheet } from './confirm-identity-sheet';

/** Shows the account's number, if any. It can be removed if the account also signs in by email. */
export function LinkedPhoneCard() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unlinkPhone = useUnlinkPhone();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!user?.phoneNumber) return null;

  async function removeNumber(proof: IdentityProof) {
    await unlinkPhone.mutateAsync(proof);
    showToast(t('account.phone.removed'));
  }

  const removeButton = (
    <Button
      variant="outline"
      size="small"
      label={t('account.phone.remove')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Card>
      <ListRow
        icon="checkmark-circle-outline"
        title={user.phoneNumber}
        subtitle={t('account.phone.current')}
        trailing={!!user.email && removeButton}
      />
      {isConfirming && (
        <ConfirmIdentitySheet
          message={t('account.phone.removalWarning')}
          confirmLabel={t('account.phone.confirmRemoval')}
          isDestructive
          onConfirm={removeNumber}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
