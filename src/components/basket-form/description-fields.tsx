import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/design-system';
import { PhotoField } from '@/components/photos/photo-field';
import type { BasketContentValues } from '@/lib/basket-schema';

export function PhotoAndTitleFields({
  onUploadingChange,
}: {
  onUploadingChange: (isUploading: boolean) => void;
}) {
  const { t } = useTranslation();
  const { control } = useFormContext<BasketContentValues>();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const { value, onChange } = field;
  return (
    <>
      <PhotoField
        label={t('basketForm.labels.photo')}
        isLabelHidden
        value={value}
        error={fieldState.error?.message}
        onChange={onChange}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('basketForm.labels.title')}
        placeholder={t('basketForm.titlePlaceholder')}
      />
    </>
  );
}

export function DescriptionField() {
  const { t } = useTranslation();
  const { control } = useFormContext<BasketContentValues>();
  return (
    <FormTextField
      control={control}
      name="description"
      label={t('basketForm.labels.description')}
      hint={t('basketForm.descriptionHint')}
      multiline
    />
  );
}
