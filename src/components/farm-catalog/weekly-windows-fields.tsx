import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeRangeFields } from '@/components/common/time-field';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  Field,
  SectionHeading,
  Text,
} from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { capitalizeFirstLetter } from '@/lib/dates';
import {
  MAX_WINDOW_GROUP_COUNT,
  NEW_WINDOW_GROUP,
  type HandoverFormValues,
} from '@/lib/farm-catalog-forms';
import { toggleValue } from '@/lib/lists';
import { formatWeekday, WEEKDAYS } from '@/lib/weekly-windows';

export function WeeklyWindowsFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<HandoverFormValues>();
  const { fields: groups, append, remove } = useFieldArray({ control, name: 'windowGroups' });

  return (
    <>
      <SectionHeading title={t('farmCatalog.windows.title')} />
      <Text variant="small" color="secondaryText">
        {t('farmCatalog.windows.hint')}
      </Text>
      {groups.map((group, index) => (
        <Card key={group.id}>
          <WeekdaysField index={index} />
          <WindowTimeFields index={index} />
          {groups.length > 1 && (
            <Button
              variant="text"
              icon="close"
              label={t('farmCatalog.windows.remove')}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {groups.length < MAX_WINDOW_GROUP_COUNT && (
        <Button
          variant="outline"
          icon="add"
          label={t('farmCatalog.windows.add')}
          onPress={() => append(NEW_WINDOW_GROUP)}
        />
      )}
    </>
  );
}

function WeekdaysField({ index }: { index: number }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { control } = useFormContext<HandoverFormValues>();
  const { field, fieldState } = useController({ control, name: `windowGroups.${index}.weekdays` });

  return (
    <Field label={t('farmCatalog.windows.weekdays')} error={fieldState.error?.message}>
      <ChipGroup>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={capitalizeFirstLetter(formatWeekday(weekday, 'EEE', language))}
            aria-label={formatWeekday(weekday, 'EEEE', language)}
            isSelected={field.value.includes(weekday)}
            onPress={() => field.onChange(toggleValue(field.value, weekday))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function WindowTimeFields({ index }: { index: number }) {
  const { control } = useFormContext<HandoverFormValues>();
  const { field: end, fieldState } = useController({
    control,
    name: `windowGroups.${index}.endTime`,
  });
  const { field: start } = useController({
    control,
    name: `windowGroups.${index}.startTime`,
    rules: { deps: end.name },
  });

  return (
    <TimeRangeFields
      start={{ value: start.value, onChange: start.onChange }}
      end={{ value: end.value, onChange: end.onChange, error: fieldState.error?.message }}
    />
  );
}
