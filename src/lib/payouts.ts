import { daysInWeek } from 'date-fns/constants';

import type { Language, Payout } from '@/services/api/generated';

import {
  formatDate,
  formatDatePattern,
  getDayOffset,
  parseLocalDateTime,
  type Instant,
} from './dates';

/** Returns "4 – 10 janvier", or "28 déc. – 3 janvier" across two months. */
export function formatPayoutPeriod(
  { periodStart, periodEnd }: Pick<Payout, 'periodStart' | 'periodEnd'>,
  now: Instant,
  language: Language,
): string {
  const isOneMonth = periodStart.slice(0, 7) === periodEnd.slice(0, 7);
  const startPattern = isOneMonth ? 'd' : 'd MMM';
  const start = formatDatePattern(parseLocalDateTime(periodStart), startPattern, language);
  return `${start} – ${formatDate(parseLocalDateTime(periodEnd), now, language)}`;
}

/** Returns "mercredi", or "20 janvier" if another Wednesday comes first. */
export function formatPayoutDay(instant: Instant, now: Instant, language: Language): string {
  return getDayOffset(instant, now) < daysInWeek
    ? formatDatePattern(instant, 'EEEE', language)
    : formatDate(instant, now, language);
}
