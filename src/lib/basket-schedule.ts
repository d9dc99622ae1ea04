import { daysInWeek, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import type {
  BasketSchedule,
  Language,
  Occurrence,
  ShopBasket,
  ShopBasketAction,
} from '@/services/api/generated';

import { basketContentSchema } from './basket-schema';
import { i18n } from './i18n';
import {
  formatMinuteOfDay,
  formatWeekday,
  formatWeekdays,
  parseMinuteOfDay,
} from './weekly-windows';

const MIN_LEAD_MINUTES = 5;

/** Monday to Saturday, published at 12:00 for 18:00 to 19:00. */
export const DEFAULT_SCHEDULE: BasketSchedule = {
  weekdays: [1, 2, 3, 4, 5, 6],
  startMinute: 18 * 60,
  durationMinutes: 60,
  leadMinutes: 6 * 60,
};

const scheduleValuesSchema = z.object({
  weekdays: z.array(z.number()),
  startTime: z.string(),
  endTime: z.string(),
  /** Confirms that an `endTime` at or before the start means the next day. */
  endsNextDay: z.boolean(),
  publicationTime: z.string(),
  /** Confirms that a `publicationTime` at or after the start means the previous day. */
  publishesPreviousDay: z.boolean(),
});

export type ScheduleValues = z.infer<typeof scheduleValuesSchema>;

function calculateMinutesBetween(fromTime: string, toTime: string, canCrossMidnight: boolean) {
  const minutes = parseMinuteOfDay(toTime) - parseMinuteOfDay(fromTime);
  return minutes <= 0 && canCrossMidnight ? minutes + minutesInDay : minutes;
}

export const scheduleSchema = scheduleValuesSchema.transform((values, context) => {
  const { weekdays, startTime, endTime, publicationTime } = values;
  const schedule: BasketSchedule = {
    weekdays,
    startMinute: parseMinuteOfDay(startTime),
    durationMinutes: calculateMinutesBetween(startTime, endTime, values.endsNextDay),
    leadMinutes: calculateMinutesBetween(publicationTime, startTime, values.publishesPreviousDay),
  };
  const addViolation = (field: keyof ScheduleValues, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (weekdays.length === 0) addViolation('weekdays', i18n.t('recurring.form.noWeekday'));
  if (schedule.durationMinutes <= 0) addViolation('endTime', i18n.t('errors.fields.before_start'));
  if (schedule.leadMinutes < MIN_LEAD_MINUTES) {
    addViolation(
      'publicationTime',
      i18n.t('recurring.form.leadTooShort', { minutes: MIN_LEAD_MINUTES }),
    );
  }
  return { schedule };
});

export const recurringBasketSchema = basketContentSchema.and(scheduleSchema);

export function toScheduleValues(schedule: BasketSchedule): ScheduleValues {
  const endMinute = schedule.startMinute + schedule.durationMinutes;
  const publicationMinute = schedule.startMinute - schedule.leadMinutes;
  return {
    weekdays: schedule.weekdays,
    startTime: formatMinuteOfDay(schedule.startMinute),
    endTime: formatMinuteOfDay(endMinute % minutesInDay),
    endsNextDay: endMinute >= minutesInDay,
    publicationTime: formatMinuteOfDay((publicationMinute + minutesInDay) % minutesInDay),
    publishesPreviousDay: publicationMinute < 0,
  };
}

/** Returns "Tous les jours", "Du lundi au samedi" or "Mercredi, samedi". `weekdays` is sorted. */
export function formatScheduleDays({ weekdays }: BasketSchedule, language: Language): string {
  if (weekdays.length === daysInWeek) return i18n.t('recurring.everyDay');
  const firstDay = Math.min(...weekdays);
  const lastDay = Math.max(...weekdays);
  const isRange = weekdays.length > 2 && weekdays.length === lastDay - firstDay + 1;
  if (!isRange) return formatWeekdays(weekdays, language);
  return i18n.t('recurring.dayRange', {
    firstDay: formatWeekday(firstDay, 'EEEE', language),
    lastDay: formatWeekday(lastDay, 'EEEE', language),
  });
}

/** The schedule publishes the next basket, so republishing this one would duplicate it. */
export function listOccurrenceActions(basket: ShopBasket): ShopBasketAction[] {
  return basket.allowedActions.filter((action) => action !== 'republish');
}

export function isOccurrenceEditable({ status, basket }: Occurrence): boolean {
  if (basket) return listOccurrenceActions(basket).length > 0;
  return status === 'scheduled' || status === 'skipped';
}
