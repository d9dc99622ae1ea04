import { normalizeSpaces } from '@/dev/test-utilities/normalize-spaces';

import { flattenWindowGroups, formatUpcomingDay, formatWeeklyWindows } from './weekly-windows';

const createMorningWindow = (weekday: number) => ({ weekday, startMinute: 450, endMinute: 720 });

it('puts the days that share a time range on one line', () => {
  const windows = [3, 7].map(createMorningWindow);

  expect(normalizeSpaces(formatWeeklyWindows(windows, 'fr'))).toBe(
    'Mercredi, dimanche · 07:30 – 12:00',
  );
});

it('abbreviates three days or more', () => {
  const windows = [1, 2, 3].map(createMorningWindow);

  expect(normalizeSpaces(formatWeeklyWindows(windows, 'en'))).toBe('Mon, Tue, Wed · 07:30 – 12:00');
});

it('gives each time range its own line', () => {
  const windows = [createMorningWindow(6), { weekday: 6, startMinute: 840, endMinute: 1080 }];

  expect(normalizeSpaces(formatWeeklyWindows(windows, 'en'))).toBe(
    'Saturday · 07:30 – 12:00\nSaturday · 14:00 – 18:00',
  );
});

it('flattens a group into one window per day', () => {
  expect(flattenWindowGroups([{ weekdays: [3, 6], startTime: '07:30', endTime: '12:00' }])).toEqual(
    [
      { weekday: 3, startMinute: 450, endMinute: 720 },
      { weekday: 6, startMinute: 450, endMinute: 720 },
    ],
  );
});

it.each([
  ['2027-01-13T11:00:00Z', 'demain'],
  ['2027-01-18T11:00:00Z', 'lundi'],
  ['2027-01-19T11:00:00Z', '19 janvier'],
])('names %s "%s" on Tuesday 12 January', (instant, expectedDay) => {
  expect(formatUpcomingDay(instant, '2027-01-12T18:00:00Z', 'fr')).toBe(expectedDay);
});
