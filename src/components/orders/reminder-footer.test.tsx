import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeCalendar } from '@/dev/stand-ins/fake-calendar';
import { FakeSystemNotifications } from '@/dev/stand-ins/fake-system-notifications';
import { setOnline, setServerTime } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import {
  createFinishedOrder,
  createHeldOrder,
  createPaidOrder,
} from '@/dev/test-utilities/fixtures/orders';
import { renderScreen } from '@/dev/test-utilities/render-screen';
import { useReminderCancellation } from '@/hooks/reminders/use-reminder';
import { serverClock } from '@/services/api/server-clock';
import { updatePickupCode } from '@/stores/pickup-code-store';

import { useReminderFooter } from './reminder-footer';

let calendar: FakeCalendar;
let systemNotifications: FakeSystemNotifications;

function Footer() {
  useReminderCancellation();
  return useReminderFooter('order-1');
}

async function renderFooter(order = createPaidOrder()) {
  await renderScreen(Footer, { user: createUser(), services: { calendar, systemNotifications } });
  act(() => updatePickupCode(order));
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function requestReminder(expectedTitle = 'Reminder set for today at 17:00') {
  await renderFooter();
  pressButton('Remind me');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
}

function getScheduledServerTimes(): string[] {
  return [...systemNotifications.scheduled.values()].map(({ date }) =>
    new Date(date.getTime() + serverClock.getState().offsetMs).toISOString(),
  );
}

beforeEach(() => {
  calendar = new FakeCalendar();
  systemNotifications = new FakeSystemNotifications('requestable');
});

it('schedules the notification 60 minutes before the slot', async () => {
  await requestReminder();

  expect(getScheduledServerTimes()).toEqual(['2027-01-12T20:00:00.000Z']);
});

it('schedules it at the start of a slot that is less than 60 minutes away', async () => {
  setServerTime('2027-01-12T20:30:00Z');

  await requestReminder('Reminder set for today at 18:00');

  expect(getScheduledServerTimes()).toEqual(['2027-01-12T21:00:00.000Z']);
});

it('adds the slot to the calendar, without the pickup code', async () => {
  await requestReminder();

  expect(calendar.events).toEqual([
    {
      title: 'Pickup: Fournil des Palmistes',
      notes: '1 × Panier boulangerie. Your pickup code is in the Katouri app.',
      location: '12 place des Palmistes, Cayenne',
      startDate: new Date('2027-01-12T21:00:00Z'),
      endDate: new Date('2027-01-12T22:00:00Z'),
    },
  ]);
});

it('works offline', async () => {
  setOnline(false);

  await requestReminder();

  expect(systemNotifications.scheduled.size).toBe(1);
});

it('schedules the notification without the calendar permission', async () => {
  calendar.hasPermission = false;

  await requestReminder();

  expect(systemNotifications.scheduled.size).toBe(1);
});

it('adds the event without the notification permission', async () => {
  systemNotifications.permission = 'blocked';

  await requestReminder('Added to your calendar');

  expect(calendar.events).toHaveLength(1);
});

it('offers the settings when both permissions are denied', async () => {
  systemNotifications.permission = 'blocked';
  calendar.hasPermission = false;

  await requestReminder('No reminder set');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('adds no second event when a retry completes the reminder', async () => {
  systemNotifications.permission = 'blocked';
  await requestReminder('Added to your calendar');
  systemNotifications.permission = 'granted';

  pressButton('Try again');

  await screen.findByText('Reminder set for today at 17:00');
  expect(calendar.events).toHaveLength(1);
});

it('adds one event for a double tap', async () => {
  await renderFooter();

  pressButton('Remind me');
  pressButton('Remind me');

  await screen.findByText('Reminder set for today at 17:00');
  expect(calendar.events).toHaveLength(1);
});

it.each(['refunded', 'collected'] as const)('cancels the notification once %s', async (status) => {
  await requestReminder();

  act(() => updatePickupCode(createFinishedOrder({ status })));

  await waitFor(() => expect(systemNotifications.scheduled.size).toBe(0));
});

it('offers no reminder before payment', async () => {
  await renderFooter(createHeldOrder());

  expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
});

it('offers no reminder once the slot has started', async () => {
  setServerTime('2027-01-12T21:00:00Z');

  await renderFooter();

  expect(screen.queryByText('Remind me')).not.toBeOnTheScreen();
});
