import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';
import type { Permission } from '@/services/device/permission';

type ServiceName = 'qrScanner' | 'systemNotifications';

/** Opens the system prompt if the permission is requestable. */
export async function requestPermission(serviceName: ServiceName): Promise<Permission> {
  const service = getAppServices()[serviceName];
  await service.requestPermission();
  const permission = await service.getPermission();
  queryClient.setQueryData(['permission', serviceName], permission);
  return permission;
}

/** The permission is read again in the foreground, since the user can change it in Settings. */
export function usePermission(serviceName: ServiceName): Permission | undefined {
  return useQuery({
    queryKey: ['permission', serviceName],
    queryFn: () => getAppServices()[serviceName].getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  }).data;
}
