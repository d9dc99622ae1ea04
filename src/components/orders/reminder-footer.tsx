import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button, ChipGroup, Notice, showToast } from '@/components/design-system';
import type { ReminderOrder } from '@/hooks/reminders/reminders';
import { useCreateReminder, useReminder } from '@/hooks/reminders/use-reminder';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useSavedOrder } from '@/stores/pickup-code-store';

/** The footer of Order detail. It exists from the payment until the slot starts. */
export function useReminderFooter(orderId: string): ReactNode {
  const order = useSavedOrder(orderId);
  const now = useNow();
  if (!order?.window || !order.location || new Date(order.window.start) <= now) return null;
  return <ReminderFooter order={{ ...order, window: order.window, location: order.location }} />;
}

function ReminderFooter({ order }: { order: ReminderOrder }) {
  const { t } = useTranslation();
  const { formatInlineDay, formatTime } = useFormatters();
  const reminder = useReminder(order.id);
  const { mutate, isPending } = useCreateReminder();
  const createReminder = () =>
    mutate(order, { onError: () => showToast(t('reminder.failed'), { tone: 'danger' }) });

  if (!reminder || isPending) {
    return (
      <Button
        icon="alarm-outline"
        label={t('reminder.action')}
        isLoading={isPending}
        onPress={createReminder}
      />
    );
  }

  const { notificationTime: time, hasCalendarEvent } = reminder;
  const title = time
    ? t('reminder.scheduled', { day: formatInlineDay(time), time: formatTime(time) })
    : t(hasCalendarEvent ? 'reminder.calendarOnly' : 'reminder.notSet');
  if (time && hasCalendarEvent) {
    return <Notice tone="success" icon="alarm" title={title} message={t('reminder.inCalendar')} />;
  }

  const missingPart = time ? 'calendar' : hasCalendarEvent ? 'notification' : 'both';
  return (
    <>
      <Notice
        tone={missingPart === 'both' ? 'warning' : 'success'}
        title={title}
        message={t(`reminder.missing.${missingPart}`)}
      />
      <ChipGroup>
        <Button
          size="small"
          variant="outline"
          label={t('shell.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
        <Button size="small" variant="outline" label={t('common.retry')} onPress={createReminder} />
      </ChipGroup>
    </>
  );
}
