import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, Sheet } from '@/components/design-system';
import { createRequiredTextSchema } from '@/lib/field-schemas';

import { ConfirmationStep } from './confirmation-step';
import { useCloseGuard } from './use-close-guard';

const MAX_REASON_LENGTH = 300;

const reasonSchema = z.object({
  reason: createRequiredTextSchema(MAX_REASON_LENGTH, 'pro.reason.required'),
});

type ReasonFormProps = {
  message: string;
  confirmLabel: string;
  /** A rejection is shown, and the reason is kept. */
  onConfirm: (reason: string) => Promise<unknown>;
  onSuccess: () => void;
  onBack: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
};

/** Asks a partner why it cancels. The customer reads the answer. */
export function ReasonForm({ onConfirm, onSuccess, onDirtyChange, ...stepProps }: ReasonFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const mutation = useMutation({
    mutationFn: (reason: string) => onConfirm(reason),
    onSuccess: () => onSuccess(),
  });
  const submitForm = form.handleSubmit(({ reason }) => mutation.mutate(reason));
  const { isDirty } = form.formState;

  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);

  return (
    <ConfirmationStep {...stepProps} isDestructive mutation={mutation} onConfirm={submitForm}>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('pro.reason.label')}
        hint={t('pro.reason.hint')}
        multiline
      />
    </ConfirmationStep>
  );
}

type ReasonSheetProps = Omit<ReasonFormProps, 'onSuccess' | 'onBack' | 'onDirtyChange'> & {
  title: string;
  onClose: () => void;
};

/** A `ReasonForm` in a sheet of its own, open while it is mounted. */
export function ReasonSheet({ title, onClose, ...formProps }: ReasonSheetProps) {
  const { sheetProps, onDirtyChange } = useCloseGuard(onClose);
  return (
    <Sheet isOpen title={title} {...sheetProps}>
      <ReasonForm
        {...formProps}
        onSuccess={onClose}
        onBack={onClose}
        onDirtyChange={onDirtyChange}
      />
    </Sheet>
  );
}
