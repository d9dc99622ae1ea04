import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type InstallationState = { installationId?: string; hasRequestedNotifications?: boolean };

/** What belongs to this copy of the app, whoever is signed in. */
export const useInstallationStore = create<InstallationState>()(
  persist(() => ({}), {
    name: 'installation',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns the push token, and creates it on first use. */
export function ensureInstallationId(): string {
  const installationId = useInstallationStore.getState().installationId ?? randomUUID();
  useInstallationStore.setState({ installationId });
  return installationId;
}
