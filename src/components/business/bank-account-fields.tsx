import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, Notice } from '@/components/design-system';
import type { BankAccountValues } from '@/lib/business-schemas';

export function BankAccountFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<BankAccountValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="holderName"
        label={t('business.fields.holderName')}
        hint={t('business.fields.holderNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('iban')}
      />
      <FormTextField
        control={control}
        name="iban"
        label={t('business.fields.iban')}
        hint={t('business.fields.ibanHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Notice
        icon="lock-closed-outline"
        message={t('business.bank.encryption')}
        isAnnounced={false}
      />
    </>
  );
}
