import AsyncStorage from '@react-native-async-storage/async-storage';

import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createUser } from '@/dev/test-utilities/fixtures/common';
import { queryClient } from '@/services/api/query-client';
import { getAppServices } from '@/services/app-services';

import { setPreferences, usePreferencesStore } from './preferences-store';
import { expireSession, getSessionToken } from './session-store';
import { clearAccountData, restoreStores, startSession } from './store-lifecycle';

const readSavedSession = () => getAppServices().secureStorage.getItem('session');

beforeEach(() => {
  setUpAppState({ user: createUser() });
  queryClient.setQueryData(['orders'], ['order-1']);
});

describe('restoreStores', () => {
  it('restores the token from the secure storage', async () => {
    const savedSession = JSON.stringify({ state: { token: 'saved-token' }, version: 1 });
    await getAppServices().secureStorage.setItem('session', savedSession);

    await restoreStores();

    expect(getSessionToken()).toBe('saved-token');
  });

  it('restores the last area', async () => {
    const savedPreferences = JSON.stringify({ state: { area: 'farm' }, version: 1 });
    await AsyncStorage.setItem('preferences', savedPreferences);

    await restoreStores();

    expect(usePreferencesStore.getState().area).toBe('farm');
  });
});

describe('clearAccountData', () => {
  it('removes the session from the secure storage', async () => {
    await clearAccountData();

    expect(await readSavedSession()).toBe('{"state":{},"version":1}');
  });

  it('empties the query cache', async () => {
    await clearAccountData();

    expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  });

  it("keeps the phone's theme", async () => {
    setPreferences({ theme: 'dark' });

    await clearAccountData();

    expect(usePreferencesStore.getState().theme).toBe('dark');
  });
});

describe('startSession', () => {
  beforeEach(expireSession);

  it('saves the token in the secure storage', async () => {
    await startSession({ token: 'new-token', user: createUser() });

    expect(await readSavedSession()).toContain('new-token');
  });

  it('keeps the cache for the same user', async () => {
    await startSession({ token: 'new-token', user: createUser() });

    expect(queryClient.getQueryData(['orders'])).toEqual(['order-1']);
  });

  it('empties the cache for another user', async () => {
    await startSession({ token: 'new-token', user: createUser({ id: 'user-2' }) });

    expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  });
});
