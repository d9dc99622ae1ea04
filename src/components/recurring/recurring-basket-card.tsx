import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, ListRow, showToast, Switch } from '@/components/design-system';
import { useSetPaused } from '@/hooks/schedules/use-recurring-baskets';
import { useFormatters } from '@/hooks/use-formatters';
import { formatScheduleDays, toScheduleValues } from '@/lib/basket-schedule';
import { joinTimes } from '@/lib/dates';
import { getErrorMessage } from '@/services/api/error-messages';
import type { RecurringBasket } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { OccurrenceRow } from './occurrence-row';
import { OccurrenceSheet } from './occurrence-sheet';

export function RecurringBasketCard({ recurringBasket }: { recurringBasket: RecurringBasket }) {
  const { id, title, photo, priceCents, schedule, occurrences } = recurringBasket;
  const { t } = useTranslation();
  const { formatPrice, language } = useFormatters();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedDay, setSelectedDay] = useState<string>();
  const selectedOccurrence = occurrences.find(({ day }) => day === selectedDay);
  const { startTime, endTime } = toScheduleValues(schedule);

  return (
    <Card>
      <ListRow
        photoUri={resolveServerUrl(photo.cardUrl)}
        title={title}
        subtitle={formatScheduleDays(schedule, language)}
        detail={`${joinTimes(startTime, endTime)} · ${formatPrice(priceCents)}`}
        accessory={<PauseSwitch recurringBasket={recurringBasket} />}
      />
      {(isExpanded ? occurrences : occurrences.slice(0, 1)).map((occurrence) => (
        <Fragment key={occurrence.day}>
          <Divider />
          <OccurrenceRow occurrence={occurrence} onPress={() => setSelectedDay(occurrence.day)} />
        </Fragment>
      ))}
      <Divider />
      <View style={styles.buttons}>
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('recurring.nextDays')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <Button
          variant="text"
          size="small"
          icon="create-outline"
          label={t('shop.actions.edit')}
          aria-label={t('recurring.editLabel', { title })}
          onPress={() => navigation.navigate('EditRecurringBasket', { recurringBasketId: id })}
        />
      </View>
      {selectedOccurrence && (
        <OccurrenceSheet
          recurringBasket={recurringBasket}
          occurrence={selectedOccurrence}
          onClose={() => setSelectedDay(undefined)}
        />
      )}
    </Card>
  );
}

function PauseSwitch({ recurringBasket }: { recurringBasket: RecurringBasket }) {
  const { t } = useTranslation();
  const pause = useSetPaused(recurringBasket.id);
  const isPaused = pause.isPending ? pause.variables : recurringBasket.isPaused;

  function setActive(isActive: boolean) {
    pause.mutate(!isActive, {
      onSuccess: () => showToast(t(isActive ? 'recurring.resumed' : 'recurring.paused')),
      onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    });
  }

  return (
    <Switch
      label={t('recurring.switchLabel', { title: recurringBasket.title })}
      value={!isPaused}
      disabled={pause.isPending}
      onChange={setActive}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
