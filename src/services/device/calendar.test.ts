import { getCalendars, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import { calendar } from './calendar';

const mockCreateEvent = jest.fn();

jest.mock('expo-calendar', () => ({
  getCalendars: jest.fn(),
  getDefaultCalendarSync: () => ({ createEvent: mockCreateEvent }),
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
}));

const event = {
  title: 'Pickup',
  notes: 'Panier boulangerie',
  startDate: new Date('2027-01-12T21:00:00Z'),
  endDate: new Date('2027-01-12T22:00:00Z'),
};

function setAndroidCalendars(calendars: object[]) {
  Platform.OS = 'android';
  (getCalendars as jest.Mock).mockResolvedValue(calendars);
}

beforeEach(() => {
  Platform.OS = 'ios';
});

it('asks for write-only access', async () => {
  await calendar.addEvent(event);

  expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
});

it('writes to the default calendar on iOS, in the time zone of Cayenne', async () => {
  expect(await calendar.addEvent(event)).toBe(true);
  expect(mockCreateEvent).toHaveBeenCalledWith({ ...event, timeZone: 'America/Cayenne' });
});

it('prefers the primary writable calendar on Android', async () => {
  setAndroidCalendars([
    { allowsModifications: false, isPrimary: true },
    { allowsModifications: true, isPrimary: false },
    { allowsModifications: true, isPrimary: true, createEvent: mockCreateEvent },
  ]);

  await calendar.addEvent(event);

  expect(mockCreateEvent).toHaveBeenCalledTimes(1);
});

it('adds nothing without a writable calendar', async () => {
  setAndroidCalendars([{ allowsModifications: false }]);

  expect(await calendar.addEvent(event)).toBe(false);
});

it('adds nothing without permission', async () => {
  (requestCalendarPermissions as jest.Mock).mockResolvedValueOnce({ granted: false });

  expect(await calendar.addEvent(event)).toBe(false);
  expect(mockCreateEvent).not.toHaveBeenCalled();
});
