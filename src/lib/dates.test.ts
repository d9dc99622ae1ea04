import { normalizeSpaces } from '@/dev/test-utilities/normalize-spaces';

import {
  addCalendarDays,
  formatDate,
  formatDateTime,
  formatDay,
  formatTimeRange,
  formatTimeWindow,
  parseLocalDateTime,
} from './dates';

const SATURDAY_NOON = '2027-01-09T15:00:00Z';

describe('formatDateTime', () => {
  it('shows the day and the time of Cayenne, not those of UTC', () => {
    expect(formatDateTime('2027-01-13T00:30:00Z', SATURDAY_NOON, 'en')).toBe(
      'Tuesday 12 January, 21:30',
    );
  });
});

describe('formatDay', () => {
  it.each([
    ['2027-01-09T02:59:00Z', 'Hier'],
    ['2027-01-10T02:59:00Z', 'Aujourd’hui'],
    ['2027-01-10T03:00:00Z', 'Demain'],
    ['2027-01-11T03:00:00Z', 'Lundi 11 janvier'],
  ])('cuts days at midnight in Cayenne: %s is "%s"', (instant, expectedText) => {
    expect(formatDay(instant, SATURDAY_NOON, 'fr')).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it('adds the year to a date of another year', () => {
    expect(formatDate('2027-01-01T02:00:00Z', SATURDAY_NOON, 'fr')).toBe('31 décembre 2026');
  });

  it.each([
    ['fr', '1er février'],
    ['en', '1 February'],
  ] as const)('writes the first day of a month in %s as "%s"', (language, expectedText) => {
    expect(formatDate('2027-02-01T15:00:00Z', SATURDAY_NOON, language)).toBe(expectedText);
  });
});

describe('formatTimeRange', () => {
  it('allows no line break between the two times', () => {
    const window = { start: '2027-01-09T21:00:00Z', end: '2027-01-09T22:00:00Z' };

    expect(formatTimeRange(window)).toBe('18:00\u00a0–\ufeff\u00a019:00');
  });
});

describe('formatTimeWindow', () => {
  it('names the day once for a window within one day', () => {
    const window = { start: '2027-01-09T21:00:00Z', end: '2027-01-09T22:00:00Z' };

    expect(normalizeSpaces(formatTimeWindow(window, SATURDAY_NOON, 'fr'))).toBe(
      'Aujourd’hui, 18:00 – 19:00',
    );
  });

  it('names both days of a window that crosses midnight', () => {
    const window = { start: '2027-01-10T02:00:00Z', end: '2027-01-10T04:00:00Z' };

    expect(formatTimeWindow(window, SATURDAY_NOON, 'en')).toBe('Today, 23:00 – tomorrow, 01:00');
  });
});

describe('parseLocalDateTime', () => {
  it('reads the time in the zone of Cayenne', () => {
    expect(parseLocalDateTime('2027-01-12', '21:30')).toEqual(new Date('2027-01-13T00:30:00Z'));
  });
});

describe('addCalendarDays', () => {
  it('keeps the time of day across a European DST change', () => {
    expect(addCalendarDays('2027-03-27T21:00:00Z', 2)).toEqual(new Date('2027-03-29T21:00:00Z'));
  });
});
