import { createDefaultSlot, NOW, resolveSlot, toSlotValues } from './basket-slot';

// 15:00:30 in Cayenne.
const now = new Date('2027-01-12T18:00:30Z');
const values = { day: '2027-01-12', startTime: '18:00', endTime: '19:00', endsNextDay: false };

it('reads the times in Cayenne', () => {
  expect(resolveSlot(values, now)).toEqual({
    start: '2027-01-12T21:00:00.000Z',
    end: '2027-01-12T22:00:00.000Z',
  });
});

it('starts a "Now" slot two minutes after the current time', () => {
  expect(resolveSlot({ ...values, day: NOW }, now).start).toBe('2027-01-12T18:02:30.000Z');
});

it('moves an earlier end to the next day once that is confirmed', () => {
  expect(resolveSlot({ ...values, endTime: '01:00', endsNextDay: true }, now).end).toBe(
    '2027-01-13T04:00:00.000Z',
  );
});

it('keeps a later end on the same day whatever endsNextDay says', () => {
  expect(resolveSlot({ ...values, endsNextDay: true }, now).end).toBe('2027-01-12T22:00:00.000Z');
});

it('keeps the seconds of a saved slot that was not changed', () => {
  const savedSlot = { start: '2027-01-12T17:02:37Z', end: '2027-01-13T04:00:00Z' };

  expect(resolveSlot(toSlotValues(savedSlot), now, savedSlot)).toEqual(savedSlot);
});

it.each([
  ['15:00', { day: '2027-01-12', startTime: '18:00', endTime: '19:00', endsNextDay: false }],
  ['17:50', { day: '2027-01-12', startTime: '19:00', endTime: '20:00', endsNextDay: false }],
  ['22:10', { day: '2027-01-12', startTime: '23:00', endTime: '00:00', endsNextDay: true }],
])('suggests a future slot at %s', (time, expectedValues) => {
  expect(toSlotValues(createDefaultSlot(new Date(`2027-01-12T${time}-03:00`)))).toEqual(
    expectedValues,
  );
});
