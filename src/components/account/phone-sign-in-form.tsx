import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/design-system';
import { useRequestSignInCode } from '@/hooks/account/use-credentials';
import { phoneNumberSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import { useCurrentUser } from '@/stores/session-store';

import { FormFooter } from './form-footer';
import { phoneInputProps } from './input-props';

/** Starts both sign-in and sign-up: only the code reveals whether the number has an account. */
export function PhoneSignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiredUser = useCurrentUser();
  const codeRequest = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(phoneNumberSchema),
    defaultValues: { phoneNumber: expiredUser?.phoneNumber ?? '' },
  });
  const submitForm = form.handleSubmit(({ phoneNumber }) =>
    codeRequest.mutate(phoneNumber, {
      onSuccess: (delivery) => navigation.navigate('PhoneCode', delivery),
      onError: (error) => setFormErrors(form, error),
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label={t('auth.phone.number')}
        hint={t('auth.phone.hint')}
        {...phoneInputProps}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormFooter
        label={t('verification.sendCode')}
        error={form.formState.errors.root?.message}
        isLoading={codeRequest.isPending}
        onSubmit={submitForm}
      />
    </>
  );
}
