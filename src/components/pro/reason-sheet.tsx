import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField, Sheet } from '@/components/design-system';
import { translateError } from '@/lib/i18n';

import { ConfirmationStep } from './confirmation-step';

const MAX_REASON_LENGTH = 300;

const reasonSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, translateError('pro.reason.required'))
    .max(MAX_REASON_LENGTH, translateError('errors.fields.too_long', MAX_REASON_LENGTH)),
});

type ReasonFormProps = {
  message: string;
  confirmLabel: string;
  /** A rejection is shown, and the reason is kept. */
  onConfirm: (reason: string) => Promise<unknown>;
  onSuccess: () => void;
  onBack: () => void;
};

/** Asks a partner why it cancels. The customer reads the answer. */
export function ReasonForm({ onConfirm, onSuccess, ...stepProps }: ReasonFormProps) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { reason: '' } });
  const mutation = useMutation({
    mutationFn: (reason: string) => onConfirm(reason),
    onSuccess: () => onSuccess(),
  });
  const submitForm = form.handleSubmit(({ reason }) => mutation.mutate(reason));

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

type ReasonSheetProps = Omit<ReasonFormProps, 'onSuccess' | 'onBack'> & {
  title: string;
  onClose: () => void;
};

/** A `ReasonForm` in a sheet of its own, open while it is mounted. */
export function ReasonSheet({ title, onClose, ...formProps }: ReasonSheetProps) {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ReasonForm {...formProps} onSuccess={onClose} onBack={onClose} />
    </Sheet>
  );
}
