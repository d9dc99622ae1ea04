import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/common/columns';
import { PriceField } from '@/components/common/price-field';
import { Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { BasketContentValues } from '@/lib/basket-schema';
import { calculateMaxPriceCents, parsePrice } from '@/lib/money';

export function PriceFields({ isLocked }: { isLocked?: boolean }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { control, subscribe, trigger } = useFormContext<BasketContentValues>();
  const priceError = useFormState({ control }).errors.priceCents;
  const originalValue = useWatch({ control, name: 'originalValueCents' });
  const maxPriceCents = calculateMaxPriceCents(parsePrice(originalValue) ?? 0);
  const maxPriceMessage = t('basketForm.maxPrice', { price: formatPrice(maxPriceCents) });
  // The discount rule is the only custom check of this field.
  const discountError = priceError?.type === 'custom' ? priceError.message : undefined;

  // The discount depends on both fields, and is reported while typing.
  useEffect(
    () =>
      subscribe({
        name: ['originalValueCents', 'priceCents'],
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change' && parsePrice(values.priceCents)) void trigger('priceCents');
        },
      }),
    [subscribe, trigger],
  );

  return (
    <>
      <Columns>
        <PriceField
          control={control}
          name="originalValueCents"
          label={t('basketForm.labels.originalValueCents')}
          readOnly={isLocked}
        />
        <PriceField
          control={control}
          name="priceCents"
          label={t('basketForm.labels.priceCents')}
          hint={maxPriceCents > 0 && !priceError && !isLocked ? maxPriceMessage : undefined}
          readOnly={isLocked}
          isErrorHidden={!!discountError}
        />
      </Columns>
      {!!discountError && (
        <Notice tone="danger" message={discountError} emphasis={maxPriceMessage} />
      )}
    </>
  );
}
