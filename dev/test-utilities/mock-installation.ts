import type { Notification } from '@/services/api/generated';
import { ensureInstallationId } from '@/stores/installation-store';

import { mockApi } from './mock-api';

/** Answers the registration of this installation with the notifications that it has missed. */
export function mockMissedNotifications(notifications: Notification[] | Promise<Notification[]>) {
  return mockApi(`PUT /installations/${ensureInstallationId()}`, async () => ({
    missedNotifications: await notifications,
  }));
}
