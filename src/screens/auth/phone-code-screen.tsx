import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFooter } from '@/components/account/form-footer';
import { FormHeading } from '@/components/account/form-heading';
import { ProfileFields } from '@/components/account/profile-fields';
import { SmsCodeForm } from '@/components/account/sms-code-form';
import { TermsNotice } from '@/components/account/terms-notice';
import { useCodeResend } from '@/components/account/use-code-resend';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { ScrollScreen, showToast } from '@/components/design-system';
import { useRequestSignInCode, useSignInByPhone } from '@/hooks/account/use-credentials';
import { profileSchema } from '@/lib/account-schemas';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage, setFormErrors } from '@/services/api/error-messages';
import type { CodeDelivery } from '@/services/api/generated';
import { isCodeRefusal } from '@/services/api/verification-errors';

/** Signs in with the code. A number without an account then gets a second step for its profile. */
export function PhoneCodeScreen({ route }: StaticScreenProps<CodeDelivery>) {
  const { t } = useTranslation();
  const phoneNumber = route.params.recipient;
  const signIn = useSignInByPhone();
  const resend = useCodeResend(route.params, useRequestSignInCode());
  const [verifiedCode, setVerifiedCode] = useState('');
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '', municipalityCode: '' },
  });
  const { errors, isDirty } = form.formState;
  const submitProfile = form.handleSubmit((profile) =>
    signIn.mutate({ phoneNumber, code: verifiedCode, profile }, { onError: showProfileError }),
  );

  async function submitCode(code: string) {
    try {
      await signIn.mutateAsync({ phoneNumber, code });
    } catch (error) {
      if (!hasErrorCode(error, 'profile_required')) throw error;
      setVerifiedCode(code);
    }
  }

  function showProfileError(error: Error) {
    if (!isCodeRefusal(error)) return setFormErrors(form, error);
    showToast(getErrorMessage(error), { tone: 'danger' });
    setVerifiedCode('');
  }

  if (!verifiedCode) {
    return (
      <ScrollScreen>
        <FormHeading icon="chatbubble-ellipses-outline" title={t('verification.title')} />
        <SmsCodeForm {...resend} submitLabel={t('verification.confirm')} onSubmit={submitCode} />
      </ScrollScreen>
    );
  }

  const footer = (
    <FormFooter
      label={t('auth.signUp.submit')}
      error={errors.root?.message}
      isLoading={signIn.isPending}
      onSubmit={submitProfile}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <FormHeading
        icon="checkmark"
        title={t('auth.phone.profileTitle')}
        message={t('errors.codes.profile_required')}
      />
      <ProfileFields control={form.control} />
      <TermsNotice />
      <DiscardChangesSheet hasChanges={isDirty} />
    </ScrollScreen>
  );
}
