import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';
import type { Permission } from '@/services/device/permission';

type ServiceName = 'qrScanner' | 'systemNotifications';

function createPermissionQuery(serviceName: ServiceName) {
  return queryOptions({
    queryKey: ['permission', serviceName],
    queryFn: () => getAppServices()[serviceName].getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
}

/** Opens the system prompt if the permission is requestable. */
export async function requestPermission(serviceName: ServiceName): Promise<Permission> {
  await getAppServices()[serviceName].requestPermission();
  return queryClient.fetchQuery(createPermissionQuery(serviceName));
}

/** The permission is read again in the foreground, since the user can change it in Settings. */
export function usePermission(serviceName: ServiceName): Permission | undefined {
  return useQuery(createPermissionQuery(serviceName)).data;
}
