import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/design-system';
import { passwordProofSchema } from '@/lib/account-schemas';
import { getErrorMessage } from '@/services/api/error-messages';

import { currentPasswordInputProps } from './input-props';

type PasswordProofFormProps = {
  submitLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown below the field. */
  onSubmit: (password: string) => Promise<unknown>;
};

export function PasswordProofForm({
  submitLabel,
  isDestructive,
  onSubmit,
}: PasswordProofFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordProofSchema),
    defaultValues: { password: '' },
  });
  const submitForm = form.handleSubmit(({ password }) =>
    onSubmit(password).catch((error: unknown) =>
      form.setError('password', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="password"
        label={t('verification.identity.password')}
        {...currentPasswordInputProps}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
