import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { configureApiClient } from '@/services/api/api-client';
import { checkConnectivity, monitorConnectivity } from '@/services/api/connectivity';
import { getAppServices } from '@/services/app-services';
import { startQueryPersistence } from '@/services/storage/query-persistence';
import { expireSession, getSessionToken, getSessionUserId } from '@/stores/session-store';
import { restoreStores } from '@/stores/store-lifecycle';

import { loadFonts } from './load-fonts';

function handleAppStateChange(status: AppStateStatus): void {
  focusManager.setFocused(status === 'active');
  if (status === 'active') checkConnectivity();
}

/** Resolves when the first screen can render. It waits for no request and never rejects. */
export async function startApp(): Promise<void> {
  configureApiClient({
    getToken: getSessionToken,
    getUserId: getSessionUserId,
    onTokenRejected: expireSession,
  });
  monitorConnectivity();
  // Bugsnag subscribes to NetInfo, which probes a Google address until it is configured.
  getAppServices().crashReporter?.startMonitoring();
  AppState.addEventListener('change', handleAppStateChange);

  const results = await Promise.allSettled([loadFonts(), restoreStores(), startQueryPersistence()]);
  for (const result of results) {
    if (result.status === 'rejected') getAppServices().crashReporter?.reportError(result.reason);
  }
}
