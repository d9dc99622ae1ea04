import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, PickerField, Sheet, useThemeColors } from '@/components/design-system';
import { getAppServices } from '@/services/app-services';
import type { DateTimePickerOptions } from '@/services/device/date-time-picker';

export type DateTimeFieldProps = Omit<ComponentProps<typeof PickerField>, 'onPress'> & {
  /** Defaults to `label`. */
  sheetTitle?: string;
};

/** The common part of `DateField` and `TimeField`: it opens the system's picker. */
export function DateTimeField({
  pickerOptions,
  sheetTitle,
  ...fieldProps
}: DateTimeFieldProps & { pickerOptions: DateTimePickerOptions }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { openDialog, InlinePicker } = getAppServices().dateTimePicker;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedValue, setSelectedValue] = useState(pickerOptions.value);

  function openPicker() {
    Keyboard.dismiss();
    if (openDialog) return openDialog(pickerOptions);
    setSelectedValue(pickerOptions.value);
    setIsSheetOpen(true);
  }

  function confirmSelection() {
    setIsSheetOpen(false);
    pickerOptions.onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...fieldProps} onPress={openPicker} />
      <Sheet
        isOpen={isSheetOpen}
        title={sheetTitle ?? fieldProps.label}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('fields.confirm')} onPress={confirmSelection} />}
      >
        <InlinePicker
          {...pickerOptions}
          value={selectedValue}
          accentColor={colors.primary}
          onChange={setSelectedValue}
        />
      </Sheet>
    </>
  );
}
