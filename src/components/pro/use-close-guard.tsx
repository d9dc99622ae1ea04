import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';

/** Asks before a sheet closes over typed text. Spread `sheetProps` on the `Sheet`. */
export function useCloseGuard(onClose: () => void) {
  const { t } = useTranslation();
  const [isDirty, onDirtyChange] = useState(false);
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  const footer = isDirty && isCloseRequested && (
    <Notice
      tone="warning"
      title={t('shell.discardChanges.title')}
      message={t('shell.discardChanges.message')}
    >
      <Button
        variant="danger"
        size="small"
        label={t('shell.discardChanges.confirm')}
        onPress={onClose}
      />
      <Button
        variant="outline"
        size="small"
        label={t('shell.discardChanges.cancel')}
        onPress={() => setIsCloseRequested(false)}
      />
    </Notice>
  );

  return {
    onDirtyChange,
    sheetProps: { footer, onClose: isDirty ? () => setIsCloseRequested(true) : onClose },
  };
}
