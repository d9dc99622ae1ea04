import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/common/date-field';
import { Chip, ChipGroup, Field } from '@/components/design-system';
import { useNow } from '@/hooks/use-now';
import { MAX_DAY_OFFSET, NOW, NOW_DELAY_MINUTES } from '@/lib/basket-slot';
import { addCalendarDays, formatIsoDate, formatTime } from '@/lib/dates';

import { SlotTimeFields } from './slot-time-fields';
import { useSlotField } from './use-slot-field';

export function SlotFields({ isLocked }: { isLocked: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const day = useSlotField('day');
  const getIsoDate = (dayOffset: number) => formatIsoDate(addCalendarDays(now, dayOffset));
  const presets = [
    { label: t('basketForm.days.now'), value: NOW },
    { label: t('basketForm.days.today'), value: getIsoDate(0) },
    { label: t('basketForm.days.tomorrow'), value: getIsoDate(1) },
  ];
  const isOtherDate = presets.every(({ value }) => value !== day.value);
  const otherDate = {
    label: t('basketForm.days.other'),
    value: isOtherDate ? day.value : getIsoDate(2),
  };
  const immediateStart = {
    value: formatTime(addMinutes(now, NOW_DELAY_MINUTES)),
    hint: t('basketForm.nowHint', { minutes: NOW_DELAY_MINUTES }),
  };

  return (
    <>
      <Field label={t('basketForm.pickup')}>
        <ChipGroup role="radiogroup" aria-label={t('basketForm.pickup')}>
          {[...presets, otherDate].map(({ label, value }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === day.value}
              disabled={isLocked}
              onPress={() => day.onChange(value)}
            />
          ))}
        </ChipGroup>
      </Field>
      {isOtherDate && (
        <DateField
          label={t('basketForm.date')}
          min={getIsoDate(0)}
          max={getIsoDate(MAX_DAY_OFFSET)}
          disabled={isLocked}
          {...day}
        />
      )}
      <SlotTimeFields
        isLocked={isLocked}
        fixedStart={day.value === NOW ? immediateStart : undefined}
      />
    </>
  );
}
