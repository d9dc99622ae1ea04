import * as Notifications from 'expo-notifications';

import { i18n } from '@/lib/i18n';

import { toPermission, type PermissionSource } from './permission';

export type NotificationTarget = {
  /** The linking path of the screen to open. */
  path: string;
  /** The server's notification, which a tap marks as seen. */
  notificationId?: string;
};

export type SystemNotification = {
  /** A notification replaces an earlier one with the same key. */
  key: string;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type SystemNotifications = PermissionSource & {
  showNotification(notification: SystemNotification): Promise<void>;
  /** `date` is by the phone's clock. */
  scheduleNotification(notification: SystemNotification, date: Date): Promise<void>;
  /** Removes a notification, whether it is scheduled or shown. */
  cancelNotification(key: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
};

/** Creates or renames an Android channel. It does nothing on iOS. */
async function ensureChannel(channelId: 'updates' | 'reminders'): Promise<string> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t(`notifications.channels.${channelId}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channelId;
}

async function submitNotification(
  { key, title, body, target }: SystemNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

// A reminder that fires while the app is open is otherwise dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const systemNotifications: SystemNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android opens no prompt before a channel exists.
    await ensureChannel('updates');
    await Notifications.requestPermissionsAsync();
  },

  async showNotification(notification) {
    await submitNotification(notification, { channelId: await ensureChannel('updates') });
  },

  async scheduleNotification(notification, date) {
    await submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: await ensureChannel('reminders'),
    });
  },

  async cancelNotification(key) {
    await Notifications.cancelScheduledNotificationAsync(key);
    await Notifications.dismissNotificationAsync(key);
  },

  async cancelAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data as NotificationTarget);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
