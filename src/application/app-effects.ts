import { usePreferenceUpload, useProfileRefresh } from '@/hooks/account/use-profile';
import { usePickupCodeSync } from '@/hooks/orders/use-order-lists';
import { useRealtime } from '@/hooks/realtime/use-realtime';

/** Runs the hooks that belong to no screen, in a component whose renders affect no other. */
export function AppEffects() {
  useProfileRefresh();
  usePreferenceUpload();
  usePickupCodeSync();
  useRealtime();
  return null;
}
