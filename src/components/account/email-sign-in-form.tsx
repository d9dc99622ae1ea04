import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '@/components/design-system';
import { useSignIn } from '@/hooks/account/use-authentication';
import { signInSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

import { emailInputProps } from './email-input-props';

export function EmailSignInForm() {
  const { t } = useTranslation();
  const expiredUser = useCurrentUser();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });
  const rootError = form.formState.errors.root?.message;
  const submitForm = form.handleSubmit((input) =>
    signIn.mutate(input, { onError: (error) => setFormErrors(form, error) }),
  );

  return (
    <>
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
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {!!rootError && <Notice tone="danger" message={rootError} />}
      <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
    </>
  );
}
