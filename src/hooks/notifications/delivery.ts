import { registerInstallation, type Notification } from '@/services/api/generated';
import { getAppServices } from '@/services/app-services';
import type { NotificationTarget } from '@/services/device/system-notifications';
import { ensureInstallationId } from '@/stores/installation-store';
import { claimNotifications } from '@/stores/notification-store';
import { getSessionToken } from '@/stores/session-store';

export function getNotificationTarget({ id, path }: Notification): NotificationTarget {
  return { path, notificationId: id };
}

/** Registers this installation, and returns its unseen notifications, newest first. */
export async function fetchMissedNotifications(): Promise<Notification[]> {
  const token = getSessionToken();
  const { data } = await registerInstallation({ path: { installationId: ensureInstallationId() } });
  // The response can arrive after sign-out.
  return token === getSessionToken() ? data.missedNotifications : [];
}

/** Without the permission it claims none, so that they show as a toast when the app next opens. */
export async function showSystemNotifications(notifications: Notification[]): Promise<void> {
  const { systemNotifications } = getAppServices();
  if ((await systemNotifications.getPermission()) !== 'granted') return;

  for (const notification of claimNotifications(notifications).reverse()) {
    const { id, kind, title, body, conversationId } = notification;
    await systemNotifications.showNotification({
      key: kind === 'message' ? `conversation-${conversationId}` : id,
      title,
      body,
      target: getNotificationTarget(notification),
    });
  }
}
