import { useEffect } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SlotTimeFields } from '@/components/basket-form/slot-time-fields';
import { TimeField } from '@/components/common/time-field';
import { WeekdaysField } from '@/components/common/weekdays-field';
import { Card, SwitchRow } from '@/components/design-system';
import type { ScheduleValues } from '@/lib/basket-schedule';

function useScheduleField<Name extends keyof ScheduleValues>(name: Name) {
  const { field, fieldState } = useController<ScheduleValues, Name>({ name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}

export function ScheduleFields() {
  const { t } = useTranslation();
  const { control, subscribe, trigger } = useFormContext<ScheduleValues>();
  const startTime = useWatch({ control, name: 'startTime' });
  const weekdays = useScheduleField('weekdays');
  const publicationTime = useScheduleField('publicationTime');
  const publishesPreviousDay = useScheduleField('publishesPreviousDay');

  // The lead time depends on all three values.
  useEffect(
    () =>
      subscribe({
        name: ['startTime', 'publicationTime', 'publishesPreviousDay'],
        formState: { values: true },
        callback: () => void trigger('publicationTime'),
      }),
    [subscribe, trigger],
  );

  return (
    <>
      <WeekdaysField label={t('basketForm.labels.weekdays')} {...weekdays} />
      <SlotTimeFields />
      <TimeField
        label={t('basketForm.labels.publicationTime')}
        hint={t('recurring.form.publicationHint')}
        {...publicationTime}
      />
      {publicationTime.value >= startTime && (
        <Card>
          <SwitchRow
            icon="moon-outline"
            title={t('recurring.form.publishesPreviousDay')}
            value={publishesPreviousDay.value}
            onChange={publishesPreviousDay.onChange}
          />
        </Card>
      )}
    </>
  );
}
