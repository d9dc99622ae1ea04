import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Button, ConfirmSheet, Notice, ScrollScreen } from '@/components/design-system';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { getErrorMessage } from '@/services/api/error-messages';

type MutationState = Pick<UseMutationResult, 'error' | 'isPending' | 'isSuccess'>;

type Removal = {
  mutation: MutationState;
  label: string;
  /** The title and the message of the confirmation sheet. */
  title: string;
  message: string;
  onConfirm: () => void;
};

type CatalogFormLayoutProps = {
  saveMutation: MutationState;
  onSave: () => void;
  disabledReason?: string;
  /** Replaces the root error above the save button. */
  errorSummary?: ReactNode;
  /** Undefined for something that has not been saved yet. */
  removal: Removal | undefined;
  children: ReactNode;
};

/** The save, remove and discard controls of the form in the enclosing `FormProvider`. */
export function CatalogFormLayout(props: CatalogFormLayoutProps) {
  const { saveMutation, onSave, disabledReason, errorSummary, removal, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty } = useFormState();
  const offlineReason = useOfflineReason();
  const isPending = saveMutation.isPending || removal?.mutation.isPending;
  const isFinished = saveMutation.isSuccess || removal?.mutation.isSuccess;

  // An effect runs after the render that releases the discard guard. A mutation callback may not.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const footer = (
    <>
      {errorSummary ??
        (!!errors.root?.message && <Notice tone="danger" message={errors.root.message} />)}
      <Button
        label={t('farmCatalog.save')}
        isLoading={saveMutation.isPending}
        disabledReason={offlineReason ?? disabledReason}
        onPress={onSave}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {children}
      {removal && <RemoveButton {...removal} disabledReason={offlineReason} />}
      <DiscardChangesSheet hasChanges={isDirty && !isPending && !isFinished} />
    </ScrollScreen>
  );
}

function RemoveButton({ mutation, label, ...sheetProps }: Removal & { disabledReason?: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen && !mutation.isSuccess}
        confirmLabel={label}
        isDestructive
        isLoading={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onClose={() => setIsSheetOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
