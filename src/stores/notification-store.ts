import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Notification } from '@/services/api/generated';

/** The parts of a pickup reminder that exist. `notificationTime` is by the server's clock. */
export type Reminder = { notificationTime?: string; hasCalendarEvent?: boolean };

type NotificationState = {
  /** The notifications that this phone has shown, newest first. */
  presentedIds: string[];
  remindersByOrderId: Record<string, Reminder>;
};

const MAX_PRESENTED_ID_COUNT = 200;

export const useNotificationStore = create<NotificationState>()(
  persist((): NotificationState => ({ presentedIds: [], remindersByOrderId: {} }), {
    name: 'notifications',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns those of `notifications` that no earlier call has returned. */
export function claimNotifications(notifications: Notification[]): Notification[] {
  const { presentedIds } = useNotificationStore.getState();
  const claimed = notifications.filter(({ id }) => !presentedIds.includes(id));
  const claimedIds = claimed.map(({ id }) => id);
  useNotificationStore.setState({
    presentedIds: [...claimedIds, ...presentedIds].slice(0, MAX_PRESENTED_ID_COUNT),
  });
  return claimed;
}

export function updateReminder(orderId: string, changes: Reminder): void {
  useNotificationStore.setState(({ remindersByOrderId: reminders }) => ({
    remindersByOrderId: { ...reminders, [orderId]: { ...reminders[orderId], ...changes } },
  }));
}

export function removeReminder(orderId: string): void {
  const remindersByOrderId = { ...useNotificationStore.getState().remindersByOrderId };
  delete remindersByOrderId[orderId];
  useNotificationStore.setState({ remindersByOrderId });
}
