import { daysInWeek, minutesInHour } from 'date-fns/constants';

import type { Language, WeeklyWindow } from '@/services/api/generated';

import {
  addCalendarDays,
  capitalizeFirstLetter,
  formatDate,
  formatDatePattern,
  formatInlineDay,
  getDayOffset,
  joinTimes,
  type Instant,
} from './dates';

/** From Monday to Sunday, as the API numbers them. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const REFERENCE_MONDAY = '2024-01-01T12:00:00Z';

/** The weekly windows that share one time range. The times have the form "08:00". */
export type WindowGroup = { weekdays: number[]; startTime: string; endTime: string };

export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function groupWeeklyWindows(windows: WeeklyWindow[]): WindowGroup[] {
  const groups: WindowGroup[] = [];
  for (const { weekday, startMinute, endMinute } of windows) {
    const startTime = formatMinuteOfDay(startMinute);
    const endTime = formatMinuteOfDay(endMinute);
    const group = groups.find(
      (other) => other.startTime === startTime && other.endTime === endTime,
    );
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], startTime, endTime });
  }
  return groups;
}

export function flattenWindowGroups(groups: WindowGroup[]): WeeklyWindow[] {
  return groups.flatMap(({ weekdays, startTime, endTime }) =>
    weekdays.map((weekday) => ({
      weekday,
      startMinute: parseMinuteOfDay(startTime),
      endMinute: parseMinuteOfDay(endTime),
    })),
  );
}

/** Returns "samedi" for the `pattern` EEEE, and "sam." for EEE. */
export function formatWeekday(
  weekday: number,
  pattern: 'EEE' | 'EEEE',
  language: Language,
): string {
  return formatDatePattern(addCalendarDays(REFERENCE_MONDAY, weekday - 1), pattern, language);
}

/** Returns "Mercredi, samedi", and abbreviates three days or more. */
export function formatWeekdays(weekdays: number[], language: Language): string {
  const pattern = weekdays.length > 2 ? 'EEE' : 'EEEE';
  const names = weekdays.map((weekday) => formatWeekday(weekday, pattern, language));
  return capitalizeFirstLetter(names.join(', '));
}

/** Returns one line per time range, such as "Mercredi, samedi · 07:00 – 13:00". */
export function formatWeeklyWindows(windows: WeeklyWindow[], language: Language): string {
  return groupWeeklyWindows(windows)
    .map(
      ({ weekdays, startTime, endTime }) =>
        `${formatWeekdays(weekdays, language)} · ${joinTimes(startTime, endTime)}`,
    )
    .join('\n');
}

/** Returns the shortest unambiguous name of a window's day: "demain", "samedi" or "30 janvier". */
export function formatUpcomingDay(instant: Instant, now: Instant, language: Language): string {
  const dayOffset = getDayOffset(instant, now);
  if (dayOffset <= 1) return formatInlineDay(instant, now, language);
  if (dayOffset < daysInWeek) return formatDatePattern(instant, 'EEEE', language);
  return formatDate(instant, now, language);
}
