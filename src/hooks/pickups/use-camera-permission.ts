import { useQuery } from '@tanstack/react-query';

import { getAppServices } from '@/services/app-services';

/** The permission is read again in the foreground, since the user can change it in Settings. */
export function useCameraPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['camera-permission'],
    queryFn: () => getAppServices().qrScanner.getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });

  async function requestPermission() {
    await getAppServices().qrScanner.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
