import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from '@/services/api/query-client';
import { serverClock } from '@/services/api/server-clock';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isMemoryOnly?: boolean };
  }
}

// AsyncStorage is not encrypted. These values belong in the secure storage.
const SECRET_PROPERTY_NAMES = new Set(['pickupCode', 'token']);
const MAX_QUERY_COUNT = 150;

function serializeCache(cache: PersistedClient): string {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } }, (name, value) =>
    SECRET_PROPERTY_NAMES.has(name) ? undefined : value,
  );
}

// TanStack Query's default would drop the data of a query whose latest refetch failed.
function isPersisted(query: Query): boolean {
  return query.state.data !== undefined && !query.meta?.isMemoryOnly;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeCache,
});

/** Restores the query cache, then saves it after each change. */
export async function startQueryPersistence(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    // Another version of the app can expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  });
  await restoration;
}

export async function clearQueryCache(): Promise<void> {
  await persister.removeClient();
  // Unlike `clear`, this also empties the screens that are mounted.
  void queryClient.resetQueries();
}

/** Returns when the newest cached response arrived, by the server's clock. */
export function getCacheUpdateTime(): Date | undefined {
  const queries = queryClient.getQueryCache().findAll({ predicate: isPersisted });
  if (queries.length === 0) return undefined;
  const phoneTimeMs = Math.max(...queries.map((query) => query.state.dataUpdatedAt));
  return new Date(phoneTimeMs + serverClock.getState().offsetMs);
}
