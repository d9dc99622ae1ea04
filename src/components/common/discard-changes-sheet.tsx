import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/design-system';

/** Asks before the screen is left while `hasChanges`. Pass false once a save has started. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      title={t('shell.discardChanges.title')}
      message={t('shell.discardChanges.message')}
      confirmLabel={t('shell.discardChanges.confirm')}
      cancelLabel={t('shell.discardChanges.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
