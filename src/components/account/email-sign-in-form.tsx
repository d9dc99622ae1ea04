import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FormTextField } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/account/use-authentication';
import { useCapabilities } from '@/hooks/use-capabilities';
import { signInSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

import { EmailField } from './email-field';
import { FormFooter } from './form-footer';
import { currentPasswordInputProps } from './input-props';

export function EmailSignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMailAvailable = useCapabilities()?.mailAvailable;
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
        {...currentPasswordInputProps}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {isMailAvailable && (
        <Button
          variant="text"
          label={t('auth.reset.link')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={styles.resetLink}
        />
      )}
      <FormFooter
        label={t('auth.signIn')}
        error={rootError}
        isLoading={signIn.isPending}
        onSubmit={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
