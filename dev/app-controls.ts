import { onlineManager } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';
import { create } from 'zustand';

import type { Session } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { usePreferencesStore, type Preferences } from '@/stores/preferences-store';
import { expireSession, useSessionStore } from '@/stores/session-store';
import { clearAccountData } from '@/stores/store-lifecycle';

export type LaunchOptions = {
  path: string;
  session?: Session;
  preferences: Partial<Preferences>;
  fontScale: number;
  isOnline: boolean;
};

const useIsMounted = create(() => true);

export function MountSwitch({ children }: PropsWithChildren) {
  return useIsMounted() ? children : null;
}

const appControls = {
  unmountApp: () => useIsMounted.setState(false),

  /** Starts the app on empty stores, at a fraction of the cost of a page load. */
  async mountApp({ path, session, preferences, fontScale, isOnline }: LaunchOptions) {
    await clearAccountData();
    useSessionStore.setState({ token: session?.token, user: session?.user });
    usePreferencesStore.setState(
      { ...usePreferencesStore.getInitialState(), ...preferences },
      true,
    );
    Dimensions.get('window').fontScale = fontScale;
    onlineManager.setOnline(isOnline);
    history.replaceState(null, '', path);
    useIsMounted.setState(true);
  },

  setOffline: () => onlineManager.setOnline(false),

  expireSession,

  countPendingRequests: () => queryClient.isFetching() + queryClient.isMutating(),
};

declare global {
  interface Window {
    appControls: typeof appControls;
  }
}

/** Lets `npm run screenshots` drive the app in a browser through `window.appControls`. */
export function exposeAppControls(): void {
  window.appControls = appControls;
}
