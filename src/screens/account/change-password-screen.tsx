import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmIdentitySheet } from '@/components/account/confirm-identity-sheet';
import { FormFooter } from '@/components/account/form-footer';
import { FormHeading } from '@/components/account/form-heading';
import { newPasswordInputProps } from '@/components/account/input-props';
import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { FormTextField, ScrollScreen, showToast } from '@/components/design-system';
import { useChangePassword } from '@/hooks/account/use-credentials';
import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@/lib/account-schemas';
import { setFormErrors } from '@/services/api/error-messages';
import type { IdentityProof } from '@/services/api/generated';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { newPassword: '' },
  });
  const { errors, isDirty } = form.formState;
  const submitForm = form.handleSubmit(() => setIsConfirming(true));

  async function savePassword(proof: IdentityProof) {
    await changePassword.mutateAsync({ ...form.getValues(), proof });
    showToast(t('account.password.changed'));
    navigation.goBack();
  }

  const footer = (
    <FormFooter
      label={t('account.password.save')}
      error={errors.root?.message}
      onSubmit={submitForm}
    />
  );

  return (
    <ScrollScreen footer={footer}>
      <FormHeading
        icon="key-outline"
        title={t('account.password.title')}
        message={t('account.password.message')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('errors.fields.too_short', { limit: MIN_PASSWORD_LENGTH })}
        {...newPasswordInputProps}
        onSubmitEditing={submitForm}
      />
      {isConfirming && (
        <ConfirmIdentitySheet
          message={t('account.password.confirmation')}
          onConfirm={savePassword}
          onError={(error) => setFormErrors(form, error)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardChangesSheet hasChanges={isDirty && !isConfirming} />
    </ScrollScreen>
  );
}
