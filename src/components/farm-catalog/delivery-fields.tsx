import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceField } from '@/components/common/price-field';
import { Button, Chip, ChipGroup, PickerField, Sheet } from '@/components/design-system';
import { getMunicipality, municipalities } from '@/constants/municipalities';
import type { HandoverFormValues } from '@/lib/farm-catalog-forms';
import { toggleValue } from '@/lib/lists';

export function DeliveryFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<HandoverFormValues>();
  const { field, fieldState } = useController({ control, name: 'deliveryMunicipalityCodes' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedCodes = field.value ?? [];
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <PriceField
        control={control}
        name="deliveryFee"
        label={t('farmCatalog.delivery.fee')}
        hint={t('farmCatalog.delivery.feeHint')}
      />
      <PickerField
        icon="location-outline"
        label={t('farmCatalog.delivery.municipalities')}
        placeholder={t('farmCatalog.delivery.chooseMunicipalities')}
        value={selectedCodes.map((code) => getMunicipality(code).name).join(', ')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('farmCatalog.delivery.municipalities')}
        footer={<Button label={t('farmCatalog.delivery.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ChipGroup>
          {municipalities.map(({ code, name }) => (
            <Chip
              key={code}
              role="checkbox"
              label={name}
              isSelected={selectedCodes.includes(code)}
              onPress={() => field.onChange(toggleValue(selectedCodes, code))}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
