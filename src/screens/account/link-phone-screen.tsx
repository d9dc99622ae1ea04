import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmIdentitySheet } from '@/components/account/confirm-identity-sheet';
import { FormFooter } from '@/components/account/form-footer';
import { FormHeading } from '@/components/account/form-heading';
import { phoneInputProps } from '@/components/account/input-props';
import { LinkedPhoneCard } from '@/components/account/linked-phone-card';
import { SmsCodeForm } from '@/components/account/sms-code-form';
import { Button, FormTextField, Notice, ScrollScreen, showToast } from '@/components/design-system';
import { useLinkPhone, useRequestPhoneLinkCode } from '@/hooks/account/use-credentials';
import { phoneNumberSchema } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import type { CodeDelivery, IdentityProof } from '@/services/api/generated';
import { useCurrentUser } from '@/stores/session-store';

export function LinkPhoneScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNumber = Boolean(useCurrentUser()?.phoneNumber);
  const codeRequest = useRequestPhoneLinkCode();
  const linkPhone = useLinkPhone();
  const [isConfirming, setIsConfirming] = useState(false);
  const [delivery, setDelivery] = useState<CodeDelivery>();
  const form = useForm({
    resolver: zodResolver(phoneNumberSchema),
    defaultValues: { phoneNumber: '' },
  });
  const { errors } = form.formState;
  const resendError = errors.phoneNumber?.message ?? errors.root?.message;
  const submitForm = form.handleSubmit(() => setIsConfirming(true));

  async function requestCode(proof: IdentityProof) {
    setDelivery(await codeRequest.mutateAsync({ ...form.getValues(), proof }));
  }

  async function submitCode(code: string) {
    await linkPhone.mutateAsync({ ...form.getValues(), code });
    showToast(t('account.phone.linked'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = !delivery && (
    <FormFooter
      label={t('verification.sendCode')}
      error={errors.root?.message}
      onSubmit={submitForm}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      {delivery ? (
        <>
          <FormHeading icon="chatbubble-ellipses-outline" title={t('verification.title')} />
          <SmsCodeForm
            delivery={delivery}
            submitLabel={t('account.phone.link')}
            onSubmit={submitCode}
            onResend={submitForm}
          />
          {!!resendError && <Notice tone="danger" message={resendError} />}
          <Button
            variant="text"
            label={t('account.phone.editNumber')}
            onPress={() => setDelivery(undefined)}
          />
        </>
      ) : (
        <>
          <FormHeading
            icon="call-outline"
            title={t('account.phone.title')}
            message={t('account.phone.message')}
          />
          <LinkedPhoneCard />
          <FormTextField
            control={form.control}
            name="phoneNumber"
            label={t(hasNumber ? 'account.phone.newNumber' : 'auth.phone.number')}
            hint={hasNumber ? t('account.phone.replacementHint') : undefined}
            {...phoneInputProps}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      {isConfirming && (
        <ConfirmIdentitySheet
          message={t('account.phone.confirmation')}
          onConfirm={requestCode}
          onError={(error) => setFormErrors(form, error)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
