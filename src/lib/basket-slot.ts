import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';
import { isSameMinute } from 'date-fns/isSameMinute';
import { max } from 'date-fns/max';

import type { Basket, TimeWindow } from '@/services/api/generated';

import {
  addCalendarDays,
  formatIsoDate,
  formatTime,
  getDayOffset,
  parseLocalDateTime,
} from './dates';

/** The `day` of a slot that starts `NOW_DELAY_MINUTES` after it is submitted. */
export const NOW = 'now';
export const NOW_DELAY_MINUTES = 2;
/** The server accepts a start within 30 × 24 hours, which covers every time of this day. */
export const MAX_DAY_OFFSET = 29;

const DEFAULT_START_TIME = '18:00';
// Leaves time to fill in the form before the default slot starts.
const DEFAULT_LEAD_MINUTES = 15;

/** A slot as the form holds it, in Cayenne time. */
export type SlotValues = {
  /** `NOW`, or a date such as "2027-01-12". */
  day: string;
  startTime: string;
  endTime: string;
  /** Confirms that an `endTime` at or before the start means the next day. */
  endsNextDay: boolean;
};

export function getBasketSlot(basket: Basket): TimeWindow {
  return { start: basket.slotStart, end: basket.slotEnd };
}

/** Returns 18:00 to 19:00 today, or the next whole hour once that is too close. */
export function createDefaultSlot(now: Date): TimeWindow {
  const earliestStartMs = addMinutes(now, DEFAULT_LEAD_MINUTES).getTime();
  const nextHourMs = Math.ceil(earliestStartMs / millisecondsInHour) * millisecondsInHour;
  const start = max([parseLocalDateTime(formatIsoDate(now), DEFAULT_START_TIME), nextHourMs]);
  return { start: start.toISOString(), end: addHours(start, 1).toISOString() };
}

export function toSlotValues({ start, end }: TimeWindow): SlotValues {
  return {
    day: formatIsoDate(start),
    startTime: formatTime(start),
    endTime: formatTime(end),
    endsNextDay: getDayOffset(end, start) > 0,
  };
}

function resolveSlotStart({ day, startTime }: SlotValues, now: Date): Date {
  return day === NOW ? addMinutes(now, NOW_DELAY_MINUTES) : parseLocalDateTime(day, startTime);
}

/** The form has no seconds, and the server would take their loss for a change of the slot. */
function restoreSeconds(instant: Date, savedInstant: string | undefined): string {
  return savedInstant && isSameMinute(instant, savedInstant) ? savedInstant : instant.toISOString();
}

export function resolveSlot(values: SlotValues, now: Date, savedSlot?: TimeWindow): TimeWindow {
  const start = resolveSlotStart(values, now);
  const sameDayEnd = parseLocalDateTime(formatIsoDate(start), values.endTime);
  const end =
    values.endsNextDay && sameDayEnd <= start ? addCalendarDays(sameDayEnd, 1) : sameDayEnd;
  return {
    start: restoreSeconds(start, savedSlot?.start),
    end: restoreSeconds(end, savedSlot?.end),
  };
}
