import * as Notifications from 'expo-notifications';

import { systemNotifications } from './system-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(Notifications);
const foregroundHandler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];
const target = { path: '/orders/order-1' };
const notification = { key: 'reminder-1', title: 'Pickup', body: '18:00', target };
const tapResponse = {
  notification: { request: { content: { data: target } } },
} as unknown as Notifications.NotificationResponse;

it('shows a notification that fires while the app is open', async () => {
  const behavior = await foregroundHandler?.handleNotification(tapResponse.notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('reports a permission that cannot be requested again as blocked', async () => {
  expect(await systemNotifications.getPermission()).toBe('blocked');
});

it('creates the Android channel before it prompts', async () => {
  await systemNotifications.requestPermission();

  const [channelCallIndex] = expoNotifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex = 0] = expoNotifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

it('shows a notification at once, with its target as data', async () => {
  await systemNotifications.showNotification(notification);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'Pickup', body: '18:00', data: target, sound: true },
    trigger: { channelId: 'updates' },
  });
});

it('schedules with a date trigger on the reminder channel', async () => {
  const date = new Date('2027-01-12T20:00:00Z');

  await systemNotifications.scheduleNotification(notification, date);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date, channelId: 'reminders' } }),
  );
});

it('cancels a scheduled notification by its key', async () => {
  await systemNotifications.cancelNotification('reminder-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
});

it('removes both the scheduled and the shown notifications', async () => {
  await systemNotifications.cancelAllNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  expoNotifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

  systemNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(target);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  systemNotifications.subscribeToTaps(listener);

  expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](tapResponse);

  expect(listener.mock.calls).toEqual([[target]]);
});
