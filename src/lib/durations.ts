import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInDay,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';

import type { Language } from '@/services/api/generated';

import { NO_BREAK_SPACE } from './numbers';

const dayUnits = { fr: 'jours', en: 'days' };

/** Returns "45 min", "3 h 20" or, from 48 hours, "3 jours". Minutes are rounded up. */
export function formatDuration(durationMs: number, language: Language): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / millisecondsInMinute));
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;

  if (days >= 2) return `${days} ${dayUnits[language]}`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`;
}

/** Returns "9 min 42 s" or "42 s", on one line. Seconds are rounded down. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / millisecondsInSecond));
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = totalSeconds % secondsInMinute;
  const parts = minutes === 0 ? [seconds, 's'] : [minutes, 'min', padTwoDigits(seconds), 's'];
  return parts.join(NO_BREAK_SPACE);
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
