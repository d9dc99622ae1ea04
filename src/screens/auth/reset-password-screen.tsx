import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/account/form-footer';
import { FormHeading } from '@/components/account/form-heading';
import { newPasswordInputProps } from '@/components/account/input-props';
import { ResendCodeButton } from '@/components/account/resend-code-button';
import { useCodeResend } from '@/components/account/use-code-resend';
import { CodeInput, FormTextField, ScrollScreen, showToast } from '@/components/design-system';
import { useRequestPasswordReset, useResetPassword } from '@/hooks/account/use-credentials';
import { MIN_PASSWORD_LENGTH, resetPasswordSchema } from '@/lib/account-schemas';
import { getErrorMessage, setFormErrors } from '@/services/api/error-messages';
import type { CodeDelivery } from '@/services/api/generated';
import { isCodeRefusal } from '@/services/api/verification-errors';

export function ResetPasswordScreen({ route }: StaticScreenProps<CodeDelivery>) {
  const { t } = useTranslation();
  const email = route.params.recipient;
  const resetPassword = useResetPassword();
  const { delivery, isResending, onResend } = useCodeResend(
    route.params,
    useRequestPasswordReset(),
  );
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submitForm = form.handleSubmit((input) =>
    resetPassword
      .mutateAsync({ email, ...input })
      .then(() => showToast(t('account.password.changed')), showError),
  );

  function showError(error: Error) {
    if (!isCodeRefusal(error)) return setFormErrors(form, error);
    form.setValue('code', '');
    form.setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const footer = (
    <FormFooter
      label={t('auth.reset.submit')}
      error={form.formState.errors.root?.message}
      isLoading={resetPassword.isPending}
      onSubmit={submitForm}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <FormHeading
        icon="mail-open-outline"
        title={t('auth.reset.codeTitle')}
        message={t('auth.reset.codeMessage', { email })}
      />
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeInput
            ref={field.ref}
            label={t('verification.code')}
            value={field.value}
            error={fieldState.error?.message}
            autoFocus
            autoComplete="one-time-code"
            onChange={field.onChange}
            onComplete={() => form.setFocus('newPassword')}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('errors.fields.too_short', { limit: MIN_PASSWORD_LENGTH })}
        {...newPasswordInputProps}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton resendAt={delivery.resendAt} isLoading={isResending} onPress={onResend} />
    </ScrollScreen>
  );
}
