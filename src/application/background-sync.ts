import { revokePendingSessions } from '@/hooks/account/use-session-revocation';
import { fetchMissedNotifications, showSystemNotifications } from '@/hooks/notifications/delivery';
import { synchronizePickupCodes } from '@/hooks/orders/use-order-lists';
import { cancelInactiveReminders } from '@/hooks/reminders/reminders';
import { getSessionToken } from '@/stores/session-store';

/** What the system runs, at times of its choosing, while the app is closed. */
export async function runBackgroundSync(): Promise<void> {
  await revokePendingSessions();
  if (!getSessionToken()) return;
  await showSystemNotifications(await fetchMissedNotifications());
  await synchronizePickupCodes();
  await cancelInactiveReminders();
}
