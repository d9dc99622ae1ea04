import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/common/date-field';
import { TimeRangeFields } from '@/components/common/time-field';
import { Button, Card, Divider, SwitchRow } from '@/components/design-system';
import { handoverModeIcons } from '@/components/farm/handover-mode-icons';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatIsoDate } from '@/lib/dates';
import { getOfferWindow, type AnswerValues } from '@/lib/farm-answer-form';
import { formatHandoverTitle } from '@/lib/farm-orders';
import type { HandoverOffer } from '@/services/api/generated';

type AnswerOfferCardProps = { control: Control<AnswerValues>; index: number; offer: HandoverOffer };

/** One handover option of an answer: whether it is offered, and its window. */
export function AnswerOfferCard({ control, index, offer }: AnswerOfferCardProps) {
  const { t } = useTranslation();
  const { formatTimeWindow } = useFormatters();
  const now = useNow();
  const { field, formState } = useController({ control, name: `offers.${index}` });
  const [isEditing, setIsEditing] = useState(false);
  const values = field.value;
  const errors = formState.errors.offers?.[index];
  const isExpanded = isEditing || errors !== undefined;
  const title = formatHandoverTitle(offer);

  function bindField(name: 'date' | 'startTime' | 'endTime') {
    function changeValue(value: string) {
      setIsEditing(true);
      field.onChange({ ...values, [name]: value });
    }
    return { value: values[name], error: errors?.[name]?.message, onChange: changeValue };
  }

  return (
    <Card role="group" aria-label={title}>
      <SwitchRow
        icon={handoverModeIcons[offer.mode]}
        title={title}
        subtitle={formatTimeWindow(getOfferWindow(values))}
        value={values.isOffered}
        onChange={(isOffered) => field.onChange({ ...values, isOffered })}
      />
      {values.isOffered && <Divider />}
      {values.isOffered && isExpanded && (
        <>
          <DateField
            label={t('farmOrders.answer.date')}
            min={formatIsoDate(now)}
            {...bindField('date')}
          />
          <TimeRangeFields start={bindField('startTime')} end={bindField('endTime')} />
        </>
      )}
      {values.isOffered && !isExpanded && (
        <Button
          variant="text"
          size="small"
          icon="calendar-outline"
          label={t('farmOrders.answer.editWindow')}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { marginVertical: -spacing.sm },
});
