import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SortOrder } from '@/lib/offer-sorting';
import type { Area, Language } from '@/services/api/generated';
import type { ThemePreference } from '@/services/device/native-appearance';

export type Preferences = {
  /** Until the user chooses one, the profile's `lastArea` applies. */
  area?: Area;
  /** Null selects all of French Guiana. Until the user chooses, the profile's applies. */
  municipalityCode?: string | null;
  sortOrder: SortOrder;
  language: Language | 'system';
  theme: ThemePreference;
  isFirstLaunch: boolean;
};

const defaultPreferences: Preferences = {
  sortOrder: 'distance',
  language: 'system',
  theme: 'system',
  isFirstLaunch: true,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => defaultPreferences, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
