import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Field } from '@/components/design-system';
import { allergens } from '@/constants/baskets';
import type { BasketContentValues } from '@/lib/basket-schema';
import type { Allergen } from '@/services/api/generated';

/** An empty list declares that there are no allergens, so only the "none" chip produces it. */
export function AllergenField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BasketContentValues, 'allergens'>({
    name: 'allergens',
  });
  const { value, onChange } = field;
  const label = t('basketForm.labels.allergens');
  const declaresNone = value?.length === 0;
  const isSelected = (allergen: Allergen) => value?.includes(allergen) ?? false;

  function toggleAllergen(toggledAllergen: Allergen) {
    const selection = allergens.filter((allergen) =>
      allergen === toggledAllergen ? !isSelected(allergen) : isSelected(allergen),
    );
    onChange(selection.length > 0 ? selection : null);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup role="group" aria-label={label}>
        <Chip
          role="checkbox"
          label={t('basketForm.noAllergens')}
          isSelected={declaresNone}
          onPress={() => onChange(declaresNone ? null : [])}
        />
        {allergens.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={t(`allergens.names.${allergen}`)}
            isSelected={isSelected(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
