import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/design-system';

type ConflictSheetProps = {
  /** One line per changed field. It is empty if the other edit was reverted. */
  changes: string[];
  onClose: () => void;
};

export function ConflictSheet({ changes, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('basketForm.conflict.title')}
      footer={<Button label={t('basketForm.conflict.review')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="secondaryText">{t('basketForm.conflict.message')}</Text>
      {changes.length > 0 && (
        <>
          <Notice tone="warning" icon="create-outline" message={changes.join('\n')} />
          <Text color="secondaryText">{t('basketForm.conflict.hint')}</Text>
        </>
      )}
    </Sheet>
  );
}
