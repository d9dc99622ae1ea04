import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { emailInputProps } from '@/components/account/email-input-props';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Button, FormTextField, Notice, ScrollScreen, Text } from '@/components/design-system';
import { MunicipalityField } from '@/components/municipalities/municipality-field';
import { useSignUp } from '@/hooks/account/use-authentication';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/lib/account-schemas';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage, setFormErrors } from '@/services/api/error-messages';

export function SignUpScreen() {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '', municipalityCode: '' },
  });
  const { errors, isDirty } = form.formState;
  const submitForm = form.handleSubmit((input) => signUp.mutate(input, { onError: showError }));

  function showError(error: Error) {
    if (hasErrorCode(error, 'email_taken')) {
      form.setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      setFormErrors(form, error);
    }
  }

  const footer = (
    <>
      {!!errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button label={t('auth.signUp.submit')} isLoading={signUp.isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <Text variant="subtitle">{t('auth.signUp.title')}</Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.signUp.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...emailInputProps}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('errors.fields.too_short', { limit: MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
      />
      <MunicipalityField
        control={form.control}
        name="municipalityCode"
        hint={t('auth.signUp.municipalityHint')}
      />
      <Text variant="caption" color="secondaryText">
        {t('auth.signUp.terms')}
      </Text>
      <DiscardChangesSheet hasChanges={isDirty} />
    </ScrollScreen>
  );
}
