import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNotificationStore, type Reminder } from '@/stores/notification-store';
import { usePickupCodeStore } from '@/stores/pickup-code-store';

import { cancelInactiveReminders, createReminder } from './reminders';

/** Undefined until the user has asked for a reminder. */
export function useReminder(orderId: string): Reminder | undefined {
  return useNotificationStore((state) => state.remindersByOrderId[orderId]);
}

export function useCreateReminder() {
  return useMutation({
    mutationFn: createReminder,
    // A second tap waits for the first, and then finds nothing missing.
    scope: { id: 'reminder' },
    // The order can end while a permission prompt is open.
    onSettled: cancelInactiveReminders,
  });
}

/** Cancels an order's reminder as soon as the app learns that the order has ended. */
export function useReminderCancellation(): void {
  useEffect(() => usePickupCodeStore.subscribe(() => void cancelInactiveReminders()), []);
}
