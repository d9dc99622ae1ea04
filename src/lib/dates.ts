import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import type { Language, TimeWindow } from '@/services/api/generated';

/** Every date is shown and cut in this zone, whatever the zone of the phone. It has no DST. */
export const TIME_ZONE = 'America/Cayenne';

/** A `Date`, an RFC 3339 string or epoch milliseconds. */
export type Instant = Date | string | number;

// A line can break between a dash and a no-break space, so a zero-width one joins the two.
const NO_BREAK_DASH = '\u00a0–\ufeff\u00a0';

const dateLocales = { fr, en: enGB };
const relativeDayLabels: Record<Language, Record<number, string>> = {
  fr: { [-1]: 'hier', 0: 'aujourd’hui', 1: 'demain' },
  en: { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' },
};

// date-fns-tz's `formatInTimeZone` would add all of date-fns to the bundle.
function toLocalTime(instant: Instant): Date {
  return toZonedTime(instant, TIME_ZONE);
}

/** Formats with a date-fns `pattern`, which must have no time zone token. */
export function formatDatePattern(instant: Instant, pattern: string, language: Language): string {
  const localTime = toLocalTime(instant);
  // French writes only the first day of a month as an ordinal: "1er janvier", "2 janvier".
  const dayToken = language === 'fr' && localTime.getDate() === 1 ? 'do' : 'd';
  return format(localTime, pattern.replace(/\bd\b/, dayToken), { locale: dateLocales[language] });
}

/** Returns "18:00". */
export function formatTime(instant: Instant): string {
  return format(toLocalTime(instant), 'HH:mm');
}

/** Returns the calendar day, such as "2027-01-12". */
export function formatIsoDate(instant: Instant): string {
  return format(toLocalTime(instant), 'yyyy-MM-dd');
}

/** Returns the instant at which clocks in Cayenne show `isoDate` and `time` ("18:00"). */
export function parseLocalDateTime(isoDate: string, time = '00:00'): Date {
  return fromZonedTime(`${isoDate}T${time}`, TIME_ZONE);
}

/** Unlike date-fns' `addDays`, this ignores DST in the zone of the phone. */
export function addCalendarDays(instant: Instant, dayCount: number): Date {
  return new Date(new Date(instant).getTime() + dayCount * millisecondsInDay);
}

/** Returns 0 for the day of `now`, 1 for the next day and -1 for the previous one. */
export function getDayOffset(instant: Instant, now: Instant): number {
  return (Date.parse(formatIsoDate(instant)) - Date.parse(formatIsoDate(now))) / millisecondsInDay;
}

/** Returns "5 janvier", with the year if it differs from the year of `now`. */
export function formatDate(instant: Instant, now: Instant, language: Language): string {
  const isCurrentYear = formatIsoDate(instant).slice(0, 4) === formatIsoDate(now).slice(0, 4);
  return formatDatePattern(instant, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy', language);
}

/** Returns "mardi 12 janvier", for shared text that can be read on another day. */
export function formatAbsoluteDay(instant: Instant, language: Language): string {
  return formatDatePattern(instant, 'EEEE d MMMM', language);
}

/** Returns "demain" or "mardi 12 janvier", in the case used inside a sentence. */
export function formatInlineDay(instant: Instant, now: Instant, language: Language): string {
  return (
    relativeDayLabels[language][getDayOffset(instant, now)] ??
    `${formatDatePattern(instant, 'EEEE', language)} ${formatDate(instant, now, language)}`
  );
}

/** Returns "Demain" or "Mardi 12 janvier". */
export function formatDay(instant: Instant, now: Instant, language: Language): string {
  return capitalizeFirstLetter(formatInlineDay(instant, now, language));
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "Aujourd’hui, 18:00". */
export function formatDateTime(instant: Instant, now: Instant, language: Language): string {
  return `${formatDay(instant, now, language)}, ${formatTime(instant)}`;
}

/** Joins two times such as "18:00" into a range that does not wrap. */
export function joinTimes(startTime: string, endTime: string): string {
  return `${startTime}${NO_BREAK_DASH}${endTime}`;
}

/** Returns "18:00 – 19:00", which does not wrap. */
export function formatTimeRange({ start, end }: TimeWindow): string {
  return joinTimes(formatTime(start), formatTime(end));
}

/** Returns "18:00 – 19:00" with ordinary spaces, for text that the system or another app shows. */
export function formatPlainTimeRange({ start, end }: TimeWindow): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** Returns "Aujourd’hui, 18:00 – 19:00", or "Aujourd’hui, 23:00 – demain, 01:00" across midnight. */
export function formatTimeWindow(window: TimeWindow, now: Instant, language: Language): string {
  const { start, end } = window;
  if (getDayOffset(end, start) === 0) {
    return `${formatDay(start, now, language)}, ${formatTimeRange(window)}`;
  }
  const endDay = formatInlineDay(end, now, language);
  return `${formatDateTime(start, now, language)} – ${endDay}, ${formatTime(end)}`;
}
