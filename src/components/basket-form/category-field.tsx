import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Field } from '@/components/design-system';
import { basketCategories } from '@/constants/baskets';
import type { BasketContentValues } from '@/lib/basket-schema';

export function CategoryField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BasketContentValues, 'category'>({
    name: 'category',
  });
  const { value, onChange } = field;
  const label = t('basketForm.labels.category');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {basketCategories.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`basketForm.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
