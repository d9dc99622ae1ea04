import { usePreferenceUpload, useProfileRefresh } from '@/hooks/account/use-profile';
import { useSessionRevocation } from '@/hooks/account/use-session-revocation';
import { useFarmOrderSync } from '@/hooks/farm-orders/use-farm-order-sync';
import { useFirstPermissionRequest } from '@/hooks/notifications/use-notification-settings';
import { usePickupCodeSync } from '@/hooks/orders/use-order-lists';
import { useRealtime } from '@/hooks/realtime/use-realtime';
import { useReminderCancellation } from '@/hooks/reminders/use-reminder';

/** Runs the hooks that belong to no screen, in a component whose renders affect no other. */
export function AppEffects() {
  useSessionRevocation();
  useProfileRefresh();
  usePreferenceUpload();
  usePickupCodeSync();
  useFarmOrderSync();
  useReminderCancellation();
  useRealtime();
  useFirstPermissionRequest();
  return null;
}
