import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/date-field';
import { PriceField } from '@/components/common/price-field';
import {
  Card,
  Chip,
  ChipGroup,
  Divider,
  Field,
  FormTextField,
  SwitchRow,
} from '@/components/design-system';
import { PhotoField } from '@/components/photos/photo-field';
import { useNow } from '@/hooks/use-now';
import { addCalendarDays, formatIsoDate } from '@/lib/dates';
import {
  MAX_PRE_ORDER_DAY_COUNT,
  PRODUCT_UNITS,
  type ProductFormValues,
} from '@/lib/farm-catalog-forms';

type ProductFieldsProps = { onUploadingChange: (isUploading: boolean) => void };

export function ProductFields({ onUploadingChange }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<ProductFormValues>();
  const photo = useController({ control, name: 'photo' });

  return (
    <>
      <PhotoField
        label={t('photos.label')}
        isLabelHidden
        value={photo.field.value}
        error={photo.fieldState.error?.message}
        onChange={photo.field.onChange}
        onUploadingChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('farmCatalog.productForm.name')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unitPrice')}
      />
      <UnitPriceFields />
      <AvailabilityFields />
    </>
  );
}

function UnitPriceFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormValues>();
  const { field } = useController({ control, name: 'unit' });
  const label = t('farmCatalog.productForm.unit');

  return (
    <>
      <Field label={label}>
        <ChipGroup role="radiogroup" aria-label={label}>
          {PRODUCT_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={t(`farmCatalog.productForm.units.${unit}`)}
              isSelected={unit === field.value}
              onPress={() => field.onChange(unit)}
            />
          ))}
        </ChipGroup>
      </Field>
      <PriceField
        control={control}
        name="unitPrice"
        label={t(`farmCatalog.productForm.prices.${field.value}`)}
      />
    </>
  );
}

function AvailabilityFields() {
  const { t } = useTranslation();
  const now = useNow();
  const { control } = useFormContext<ProductFormValues>();
  const { field: availability } = useController({ control, name: 'isAvailable' });
  const { field: date, fieldState } = useController({ control, name: 'availableFrom' });

  return (
    <Card>
      <SwitchRow
        title={t('farmCatalog.products.available')}
        subtitle={t('farmCatalog.productForm.availableHint')}
        value={availability.value}
        onChange={availability.onChange}
      />
      <Divider />
      <SwitchRow
        title={t('farmCatalog.productForm.preOrder')}
        subtitle={t('farmCatalog.productForm.preOrderHint')}
        value={date.value !== null}
        onChange={(isPreOrder) => date.onChange(isPreOrder ? '' : null)}
      />
      {date.value !== null && (
        <DateField
          label={t('farmCatalog.productForm.availableFrom')}
          value={date.value}
          min={formatIsoDate(addCalendarDays(now, 1))}
          max={formatIsoDate(addCalendarDays(now, MAX_PRE_ORDER_DAY_COUNT))}
          error={fieldState.error?.message}
          onChange={date.onChange}
        />
      )}
    </Card>
  );
}
