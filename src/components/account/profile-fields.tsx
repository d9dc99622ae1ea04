import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/design-system';
import { MunicipalityField } from '@/components/municipalities/municipality-field';
import type { ProfileValues } from '@/lib/account-schemas';

export function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.signUp.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <MunicipalityField
        control={control}
        name="municipalityCode"
        hint={t('auth.signUp.municipalityHint')}
      />
    </>
  );
}
