import type { StateStorage } from 'zustand/middleware';

import { getAppServices } from '@/services/app-services';

/** Looks up the secure storage on each call, because stores are created before it is provided. */
export const secureStateStorage: StateStorage = {
  getItem: (key) => getAppServices().secureStorage.getItem(key),
  setItem: (key, value) => getAppServices().secureStorage.setItem(key, value),
  removeItem: (key) => getAppServices().secureStorage.removeItem(key),
};
