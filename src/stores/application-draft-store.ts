import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApplicationValues, BankAccountValues } from '@/lib/business-schemas';

type ApplicationDraftState = { draft?: Omit<ApplicationValues, keyof BankAccountValues> };

export const useApplicationDraftStore = create<ApplicationDraftState>()(
  persist(() => ({}), {
    name: 'application-draft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Drops the bank details, because AsyncStorage is not encrypted. */
export function saveApplicationDraft({ holderName, iban, ...draft }: ApplicationValues): void {
  useApplicationDraftStore.setState({ draft });
}

export function clearApplicationDraft(): void {
  useApplicationDraftStore.setState({ draft: undefined });
}
