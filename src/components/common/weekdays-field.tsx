import { Chip, ChipGroup, Field } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/lib/dates';
import { toggleValue } from '@/lib/lists';
import { formatWeekday, WEEKDAYS } from '@/lib/weekly-windows';

type WeekdaysFieldProps = {
  label: string;
  value: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
};

export function WeekdaysField({ label, value, error, onChange }: WeekdaysFieldProps) {
  const { language } = useFormatters();
  return (
    <Field label={label} error={error}>
      <ChipGroup role="group" aria-label={label}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={capitalizeFirstLetter(formatWeekday(weekday, 'EEE', language))}
            aria-label={formatWeekday(weekday, 'EEEE', language)}
            isSelected={value.includes(weekday)}
            onPress={() => onChange(toggleValue(value, weekday))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
