import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { FarmAnswer } from '@/lib/farm-orders';
import type { ErrorBody, Order } from '@/services/api/generated';

type FarmOrderChange = { kind: 'farmAnswer'; answer: FarmAnswer } | { kind: 'farmCompletion' };

/** What can be done offline. `deliverEntry` has one case per `kind`. */
type OutboxOperation =
  | { kind: 'message'; conversationId: string; body: string }
  | (FarmOrderChange & { orderId: string; customerName: string });

export type OutboxEntry = OutboxOperation & {
  /** The server applies an operation once per ID. */
  id: string;
  /** A rejected entry waits for the user to retry or remove it. */
  rejection?: ErrorBody;
};

export type MessageEntry = Extract<OutboxEntry, { kind: 'message' }>;
export type FarmOrderEntry = Exclude<OutboxEntry, MessageEntry>;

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

function findOrderEntry({ entries }: OutboxState, orderId: string): FarmOrderEntry | undefined {
  return entries
    .filter((entry) => entry.kind !== 'message')
    .find((entry) => entry.orderId === orderId);
}

/** An order has at most one entry: `change` replaces a rejected one, and never an unsent one. */
export function queueOrderChange(
  { id: orderId, customerName }: Order,
  change: FarmOrderChange,
): void {
  const previousEntry = findOrderEntry(useOutboxStore.getState(), orderId);
  if (previousEntry && !previousEntry.rejection) return;
  if (previousEntry) removeOutboxEntry(previousEntry.id);
  addOutboxEntry({ ...change, orderId, customerName });
}

export function useFarmOrderEntries(): FarmOrderEntry[] {
  return useOutboxStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.kind !== 'message')),
  );
}

export function useOrderEntry(orderId: string): FarmOrderEntry | undefined {
  return useOutboxStore((state) => findOrderEntry(state, orderId));
}

export function useUnsentOrderEntry(orderId: string): FarmOrderEntry | undefined {
  const entry = useOrderEntry(orderId);
  return entry?.rejection ? undefined : entry;
}
