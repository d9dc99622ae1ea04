import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/account/email-field';
import { FormFooter } from '@/components/account/form-footer';
import { newPasswordInputProps } from '@/components/account/input-props';
import { PhoneSignInForm } from '@/components/account/phone-sign-in-form';
import { SignInMethodToggle, type SignInMethod } from '@/components/account/sign-in-method-toggle';
import { TermsNotice } from '@/components/account/terms-notice';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { FormTextField, ScrollScreen, Text } from '@/components/design-system';
import { MunicipalityField } from '@/components/municipalities/municipality-field';
import { useSignUp } from '@/hooks/account/use-authentication';
import { useCapabilities } from '@/hooks/use-capabilities';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@/lib/account-schemas';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage, setFormErrors } from '@/services/api/error-messages';

export function SignUpScreen() {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const isPhoneAvailable = useCapabilities()?.phoneSignInAvailable;
  const [method, setMethod] = useState<SignInMethod>('email');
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
    <FormFooter
      label={t('auth.signUp.submit')}
      error={errors.root?.message}
      isLoading={signUp.isPending}
      onSubmit={submitForm}
    />
  );
  const header = (
    <>
      <Text variant="subtitle">{t('auth.signUp.title')}</Text>
      {isPhoneAvailable && <SignInMethodToggle value={method} onChange={setMethod} />}
    </>
  );

  if (method === 'phone') {
    return (
      <ScrollScreen>
        {header}
        <PhoneSignInForm />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen footer={footer}>
      {header}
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
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('errors.fields.too_short', { limit: MIN_PASSWORD_LENGTH })}
        {...newPasswordInputProps}
      />
      <MunicipalityField
        control={form.control}
        name="municipalityCode"
        hint={t('auth.signUp.municipalityHint')}
      />
      <TermsNotice />
      <DiscardChangesSheet hasChanges={isDirty} />
    </ScrollScreen>
  );
}
