import { clamp } from 'date-fns/clamp';
import { maxTime } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatIsoDate, parseLocalDateTime } from '@/lib/dates';

import { DateTimeField, type DateTimeFieldProps } from './date-time-field';

type DateFieldProps = DateTimeFieldProps & {
  min?: string;
  max?: string;
  onChange: (isoDate: string) => void;
};

/** Picks a day in Cayenne. `value`, `min` and `max` have the form "2027-01-12". */
export function DateField({ value, min, max, onChange, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const now = useNow();
  const date = value ? parseLocalDateTime(value, '12:00') : now;
  const minimumDate = min ? parseLocalDateTime(min) : undefined;
  const maximumDate = max ? parseLocalDateTime(max, '23:59') : undefined;

  return (
    <DateTimeField
      icon="calendar-outline"
      placeholder={t('fields.chooseDate')}
      value={value && formatDay(date)}
      pickerOptions={{
        mode: 'date',
        value: clamp(date, { start: minimumDate ?? date, end: maximumDate ?? maxTime }),
        minimumDate,
        maximumDate,
        onChange: (selectedDate) => onChange(formatIsoDate(selectedDate)),
      }}
      {...fieldProps}
    />
  );
}
