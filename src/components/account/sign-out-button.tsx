import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/design-system';
import { useSignOut } from '@/hooks/account/use-authentication';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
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
      />
    </>
  );
}
