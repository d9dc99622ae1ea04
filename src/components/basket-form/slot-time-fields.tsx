import { useTranslation } from 'react-i18next';

import { TimeRangeFields } from '@/components/common/time-field';
import { Card, SwitchRow } from '@/components/design-system';

import { useSlotField } from './use-slot-field';

type SlotTimeFieldsProps = {
  isLocked?: boolean;
  /** Replaces the form's start time, which then cannot be changed. */
  fixedStart?: { value: string; hint: string };
};

export function SlotTimeFields({ isLocked, fixedStart }: SlotTimeFieldsProps) {
  const { t } = useTranslation();
  const start = { ...useSlotField('startTime'), ...fixedStart };
  const end = useSlotField('endTime');
  const endsNextDay = useSlotField('endsNextDay');

  return (
    <>
      <TimeRangeFields
        start={{ ...start, disabled: isLocked || !!fixedStart }}
        end={{ ...end, disabled: isLocked }}
      />
      {end.value <= start.value && (
        <Card>
          <SwitchRow
            icon="moon-outline"
            title={t('basketForm.endsNextDay')}
            value={endsNextDay.value}
            disabled={isLocked}
            onChange={endsNextDay.onChange}
          />
        </Card>
      )}
    </>
  );
}
