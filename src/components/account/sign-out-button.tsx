import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, Notice } from '@/components/design-system';
import { useSignOut } from '@/hooks/account/use-authentication';
import { useOutboxStore } from '@/stores/outbox-store';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentEntries = useOutboxStore(({ entries }) => entries.length > 0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.confirm')}
        isDestructive
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasUnsentEntries && <Notice tone="warning" message={t('offlineWork.signOutWarning')} />}
      </ConfirmSheet>
    </>
  );
}
