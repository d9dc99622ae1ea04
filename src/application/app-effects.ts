import { usePreferenceUpload, useProfileRefresh } from '@/hooks/account/use-profile';

/** Runs the hooks that belong to no screen, in a component whose renders affect no other. */
export function AppEffects() {
  useProfileRefresh();
  usePreferenceUpload();
  return null;
}
