import './mock-api';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/stand-ins/fake-services';
import { configureApiClient } from '@/services/api/api-client';
import type { User } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { serverClock } from '@/services/api/server-clock';
import { setAppServices, type AppServices } from '@/services/app-services';
import {
  expireSession,
  getSessionToken,
  getSessionUserId,
  useSessionStore,
} from '@/stores/session-store';
import { persistedStores, resetStore } from '@/stores/store-lifecycle';

export type AppStateOptions = {
  /** Signs this user in. */
  user?: User;
  /** Replaces some of the fake services. */
  services?: Partial<AppServices>;
};

export function setUpAppState({ user, services }: AppStateOptions = {}): void {
  setAppServices({ ...createFakeServices(), serverOrigin: 'https://katouri.test', ...services });
  if (user) useSessionStore.setState({ user, token: 'test-token' });
}

export function setServerTime(time: string): void {
  act(() => serverClock.setState({ offsetMs: Date.parse(time) - Date.now() }));
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

configure({ asyncUtilTimeout: 20_000 });
// TanStack Query notifies components from a timer, which can fire outside `waitFor`.
notifyManager.setNotifyFunction((notify) => act(notify));
setUpAppState();
configureApiClient({
  getToken: getSessionToken,
  getUserId: getSessionUserId,
  onTokenRejected: expireSession,
});

beforeEach(async () => {
  setUpAppState();
  queryClient.clear();
  persistedStores.forEach(resetStore);
  await AsyncStorage.clear();
  setOnline(true);
  // Tuesday 12 January, 15:00 in Cayenne.
  setServerTime('2027-01-12T18:00:00Z');
});
