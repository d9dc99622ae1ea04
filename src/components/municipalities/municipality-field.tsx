import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';

import { MunicipalitySheet } from './municipality-sheet';

type MunicipalityFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** The form field that holds the municipality's code, or an empty string. */
  name: FieldPath<Values>;
  hint?: string;
  /** Called after another municipality has been chosen. */
  onChange?: () => void;
};

export function MunicipalityField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  onChange,
}: MunicipalityFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange: setValue } = field;

  return (
    <>
      <PickerField
        label={t('municipalities.label')}
        placeholder={t('municipalities.choose')}
        icon="location-outline"
        value={value && getMunicipality(value).name}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <MunicipalitySheet
        isOpen={isSheetOpen}
        value={value}
        onChange={(code) => {
          setValue(code);
          if (code !== value) onChange?.();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
