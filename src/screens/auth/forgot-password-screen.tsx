import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/account/email-field';
import { FormFooter } from '@/components/account/form-footer';
import { FormHeading } from '@/components/account/form-heading';
import { ScrollScreen } from '@/components/design-system';
import { useRequestPasswordReset } from '@/hooks/account/use-credentials';
import { forgotPasswordSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeRequest = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const submitForm = form.handleSubmit(({ email }) =>
    codeRequest.mutate(email, {
      onSuccess: (delivery) => navigation.navigate('ResetPassword', delivery),
      onError: (error) => setFormErrors(form, error),
    }),
  );

  const footer = (
    <FormFooter
      label={t('verification.sendCode')}
      error={form.formState.errors.root?.message}
      isLoading={codeRequest.isPending}
      onSubmit={submitForm}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <FormHeading
        icon="key-outline"
        title={t('auth.reset.requestTitle')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}
