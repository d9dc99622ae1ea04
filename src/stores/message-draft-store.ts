import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The text in each conversation's composer, by conversation ID. */
export const useMessageDraftStore = create<Record<string, string | undefined>>()(
  persist(() => ({}), {
    name: 'message-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useMessageDraft(conversationId: string): string {
  return useMessageDraftStore((drafts) => drafts[conversationId] ?? '');
}

export function setMessageDraft(conversationId: string, text: string): void {
  useMessageDraftStore.setState({ [conversationId]: text || undefined });
}
