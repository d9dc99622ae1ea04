import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeRangeFields } from '@/components/common/time-field';
import { WeekdaysField } from '@/components/common/weekdays-field';
import { Button, Card, SectionHeading, Text } from '@/components/design-system';
import {
  MAX_WINDOW_GROUP_COUNT,
  NEW_WINDOW_GROUP,
  type HandoverFormValues,
} from '@/lib/farm-catalog-forms';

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
          <WindowDaysField index={index} />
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

function WindowDaysField({ index }: { index: number }) {
  const { t } = useTranslation();
  const { control } = useFormContext<HandoverFormValues>();
  const { field, fieldState } = useController({ control, name: `windowGroups.${index}.weekdays` });

  return (
    <WeekdaysField
      label={t('farmCatalog.windows.weekdays')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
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
