import {
  DEFAULT_SCHEDULE,
  formatScheduleDays,
  scheduleSchema,
  toScheduleValues,
  type ScheduleValues,
} from './basket-schedule';

function parseValues(overrides: Partial<ScheduleValues>) {
  return scheduleSchema.safeParse({ ...toScheduleValues(DEFAULT_SCHEDULE), ...overrides });
}

it.each<[string, Partial<ScheduleValues>]>([
  ['weekdays', { weekdays: [] }],
  ['endTime', { endTime: '18:00' }],
  ['publicationTime', { publicationTime: '17:56' }],
  ['publicationTime', { publicationTime: '20:00' }],
])('reports %s for %j', (expectedField, overrides) => {
  expect(parseValues(overrides).error?.issues).toMatchObject([{ path: [expectedField] }]);
});

it('counts the duration across midnight', () => {
  expect(parseValues({ endTime: '01:00', endsNextDay: true }).data?.schedule.durationMinutes).toBe(
    420,
  );
});

it('ignores publishesPreviousDay for a publication before the start', () => {
  expect(parseValues({ publishesPreviousDay: true }).data?.schedule.leadMinutes).toBe(360);
});

it('converts a schedule that spans three days to form values', () => {
  const schedule = { weekdays: [5], startMinute: 1320, durationMinutes: 120, leadMinutes: 1380 };

  expect(toScheduleValues(schedule)).toEqual({
    weekdays: [5],
    startTime: '22:00',
    endTime: '00:00',
    endsNextDay: true,
    publicationTime: '23:00',
    publishesPreviousDay: true,
  });
});

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[2, 3, 4], 'Tuesday to Thursday'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[6, 7], 'Saturday, Sunday'],
])('formats the weekdays %j as "%s"', (weekdays, expectedLabel) => {
  expect(formatScheduleDays({ ...DEFAULT_SCHEDULE, weekdays }, 'en')).toBe(expectedLabel);
});
