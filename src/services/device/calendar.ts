import * as ExpoCalendar from 'expo-calendar';
import { Platform } from 'react-native';

import { TIME_ZONE } from '@/lib/dates';

export type CalendarEvent = {
  title: string;
  notes: string;
  location?: string;
  startDate: Date;
  endDate: Date;
};

export type CalendarService = {
  /** Asks for permission if needed. Resolves to false without it, or without a writable calendar. */
  addEvent(event: CalendarEvent): Promise<boolean>;
};

async function findWritableCalendar(): Promise<ExpoCalendar.ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return ExpoCalendar.getDefaultCalendarSync();

  const calendars = await ExpoCalendar.getCalendars();
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
}

export const calendar: CalendarService = {
  async addEvent(event) {
    const isWriteOnly = true;
    const { granted } = await ExpoCalendar.requestCalendarPermissions(isWriteOnly);
    const writableCalendar = granted && (await findWritableCalendar());
    if (!writableCalendar) return false;

    await writableCalendar.createEvent({ ...event, timeZone: TIME_ZONE });
    return true;
  },
};
