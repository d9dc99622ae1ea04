import type { StoreApi } from 'zustand';

import { useApplicationDraftStore } from './application-draft-store';
import type { Session } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';
import { clearQueryCache } from '@/services/storage/query-persistence';

import { useInstallationStore } from './installation-store';
import { useFilterStore } from './filter-store';
import { useMessageDraftStore } from './message-draft-store';
import { useNotificationStore } from './notification-store';
import { useOutboxStore } from './outbox-store';
import { usePickupCodeStore } from './pickup-code-store';
import { setPreferences, usePreferencesStore } from './preferences-store';
import { useRequestDraftStore } from './request-draft-store';
import { useRevocationStore } from './revocation-store';
import { useSessionStore } from './session-store';

type PersistedStore = Pick<StoreApi<object>, 'getInitialState' | 'setState'> & {
  persist: { rehydrate(): Promise<void> | void };
};

/** The persisted stores that hold one account's data. Each is reset when that account leaves. */
const accountStores: Record<string, PersistedStore> = {
  useSessionStore,
  usePickupCodeStore,
  useRequestDraftStore,
  useOutboxStore,
  useMessageDraftStore,
  useFilterStore,
  useNotificationStore,
  useApplicationDraftStore,
};

export const persistedStores: PersistedStore[] = [
  usePreferencesStore,
  useInstallationStore,
  useRevocationStore,
  ...Object.values(accountStores),
];

export async function restoreStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

export function resetStore(store: PersistedStore): void {
  store.setState(store.getInitialState(), true);
}

/** Removes the session and everything else that the phone holds about its account. */
export async function clearAccountData(): Promise<void> {
  Object.values(accountStores).forEach(resetStore);
  setPreferences({ area: undefined, municipalityCode: undefined });
  await clearQueryCache();
  await getAppServices().systemNotifications.cancelAllNotifications();
}

/** Completes every kind of sign-in. An expired session's data is kept only for the same user. */
export async function startSession({ token, user }: Session): Promise<void> {
  const previousUser = useSessionStore.getState().user;
  if (previousUser && previousUser.id !== user.id) await clearAccountData();

  setPreferences({ isFirstLaunch: false });
  useSessionStore.setState({ token, user });
  void queryClient.invalidateQueries();
}
