import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { getApiBaseUrl } from './server-url';

/** Feeds TanStack Query's `onlineManager`. The app is online when our health endpoint answers. */
export function monitorConnectivity(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${getApiBaseUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => {
      onlineManager.setOnline(response.ok);
      return response.ok;
    },
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      // On Android, true can be the system's own value, even without `useNativeReachability`.
      if (isInternetReachable === false) setOnline(false);
    }),
  );
}

/** Probes the server now instead of at NetInfo's next interval. */
export function checkConnectivity(): void {
  void NetInfo.refresh();
}
