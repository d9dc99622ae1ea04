import type { PermissionResponse } from 'expo';

/** Only the system settings can change `blocked`. */
export type Permission = 'granted' | 'requestable' | 'blocked';

export type PermissionSource = {
  /** Opens no prompt. */
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<void>;
};

export function toPermission({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
