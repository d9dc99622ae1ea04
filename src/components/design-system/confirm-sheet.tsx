import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabledReason?: string;
  /** Why the last confirmation failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown below the message, such as a field for a reason. */
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  disabledReason,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="outline"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      <Text color="secondaryText">{message}</Text>
      {children}
      {!!error && <Notice tone="danger" message={error} />}
    </Sheet>
  );
}
