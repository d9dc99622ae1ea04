import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/account/email-field';
import { FormTextField } from '@/components/design-system';
import { LocationPinField } from '@/components/maps/location-pin-field';
import { MunicipalityField } from '@/components/municipalities/municipality-field';
import { PhotoField } from '@/components/photos/photo-field';
import type { BusinessProfileValues } from '@/lib/business-schemas';

export function NameField() {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessProfileValues>();

  return (
    <FormTextField
      control={control}
      name="name"
      label={t('business.fields.name')}
      hint={t('business.fields.nameHint')}
      autoCapitalize="words"
    />
  );
}

export function AlertEmailField() {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessProfileValues>();

  return (
    <EmailField
      control={control}
      name="alertEmail"
      label={t('business.fields.alertEmail')}
      hint={t('business.fields.alertEmailHint')}
    />
  );
}

export function LocationFields() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BusinessProfileValues>();
  const municipalityCode = useWatch({ control, name: 'municipalityCode' });
  const { field, fieldState } = useController({ control, name: 'pin' });
  const { value, onChange } = field;

  return (
    <>
      <MunicipalityField
        control={control}
        name="municipalityCode"
        onChange={() => setValue('pin', null)}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('business.fields.address')}
        hint={t('business.fields.addressHint')}
        autoComplete="street-address"
      />
      <LocationPinField
        label={t('business.fields.pin')}
        municipalityCode={municipalityCode}
        value={value}
        error={fieldState.error?.message}
        onChange={onChange}
      />
    </>
  );
}

type PresentationFieldsProps = { onUploadingChange: (isUploading: boolean) => void };

export function PresentationFields({ onUploadingChange }: PresentationFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessProfileValues>();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const { value, onChange } = field;

  return (
    <>
      <PhotoField
        label={t('photos.label')}
        hint={t('business.fields.photoHint')}
        value={value}
        error={fieldState.error?.message}
        onChange={onChange}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('business.fields.description')}
        placeholder={t('business.fields.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
