import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TIME_ZONE } from '@/lib/dates';
import { getLanguage } from '@/lib/i18n';

export type DateTimePickerOptions = {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

export type InlinePickerProps = DateTimePickerOptions & { accentColor: string };

/** Both pickers show `TIME_ZONE`, whatever the zone of the phone. */
export type DateTimePicker = {
  /** Absent on a system without a picker dialog, where the app puts `InlinePicker` in a sheet. */
  openDialog?: (options: DateTimePickerOptions) => void;
  InlinePicker: ComponentType<InlinePickerProps>;
};

// Both locales use the 24-hour clock.
const pickerLocales = { fr: 'fr-FR', en: 'en-GB' };

function openAndroidDialog({ onChange, ...options }: DateTimePickerOptions): void {
  DateTimePickerAndroid.open({
    ...options,
    is24Hour: true,
    timeZoneName: TIME_ZONE,
    onValueChange: (_event, value) => onChange(value),
  });
}

function IosPicker({ onChange, ...props }: InlinePickerProps) {
  return (
    <NativePicker
      {...props}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={pickerLocales[getLanguage()]}
      timeZoneName={TIME_ZONE}
      onValueChange={(_event, value) => onChange(value)}
      style={styles.picker}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  openDialog: Platform.OS === 'android' ? openAndroidDialog : undefined,
  InlinePicker: IosPicker,
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
