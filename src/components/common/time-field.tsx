import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatTime, parseLocalDateTime } from '@/lib/dates';

import { DateTimeField, type DateTimeFieldProps } from './date-time-field';

// A picker takes an instant. Any day serves, because Cayenne has no DST.
const REFERENCE_DATE = '2027-01-01';

type TimeFieldProps = DateTimeFieldProps & { onChange: (time: string) => void };

/** Picks a time of day in Cayenne. `value` has the form "18:00". */
export function TimeField({ onChange, ...fieldProps }: TimeFieldProps) {
  return (
    <DateTimeField
      pickerOptions={{
        mode: 'time',
        value: parseLocalDateTime(REFERENCE_DATE, fieldProps.value || '12:00'),
        onChange: (selectedTime) => onChange(formatTime(selectedTime)),
      }}
      {...fieldProps}
    />
  );
}

type TimeRangeFieldsProps = Record<'start' | 'end', Omit<TimeFieldProps, 'label'>>;

export function TimeRangeFields({ start, end }: TimeRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <TimeField
        label={t('fields.startTime')}
        sheetTitle={t('fields.startTimeTitle')}
        style={styles.field}
        {...start}
      />
      <TimeField
        label={t('fields.endTime')}
        sheetTitle={t('fields.endTimeTitle')}
        style={styles.field}
        {...end}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
