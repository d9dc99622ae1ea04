import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '@/components/design-system';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';

type ConfirmationStepProps = {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onBack: () => void;
  children?: ReactNode;
};

/** A question inside an open sheet, because iOS cannot open a `ConfirmSheet` while another closes. */
export function ConfirmationStep({
  message,
  confirmLabel,
  isDestructive,
  mutation,
  onConfirm,
  onBack,
  children,
}: ConfirmationStepProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  return (
    <>
      <Text color="secondaryText">{message}</Text>
      {children}
      {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={mutation.isPending}
        disabledReason={offlineReason}
        onPress={onConfirm}
      />
      <Button label={t('common.back')} variant="outline" onPress={onBack} />
    </>
  );
}
