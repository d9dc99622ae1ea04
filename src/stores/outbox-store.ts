import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ErrorBody } from '@/services/api/generated';

/** What can be done offline. `deliverEntry` has one case per `kind`. */
type OutboxOperation = { kind: 'message'; conversationId: string; body: string };

export type OutboxEntry = OutboxOperation & {
  /** The server applies an operation once per ID. */
  id: string;
  /** A rejected entry waits for the user to retry or remove it. */
  rejection?: ErrorBody;
};

export type MessageEntry = Extract<OutboxEntry, { kind: 'message' }>;

type OutboxState = { entries: OutboxEntry[] };

/** The operations that the server has not confirmed, oldest first. */
export const useOutboxStore = create<OutboxState>()(
  persist((): OutboxState => ({ entries: [] }), {
    name: 'outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function updateEntries(update: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

export function addOutboxEntry(operation: OutboxOperation): void {
  updateEntries((entries) => [...entries, { ...operation, id: randomUUID() }]);
}

export function removeOutboxEntry(id: string): void {
  updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}

/** Without a `rejection`, the entry is sent again. */
export function setOutboxRejection(id: string, rejection: ErrorBody | undefined): void {
  updateEntries((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, rejection } : entry)),
  );
}
