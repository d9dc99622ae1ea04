import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { queryClient } from '@/services/api/query-client';
import { serverClock } from '@/services/api/server-clock';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      isMemoryOnly?: boolean;
      /** Saved before any query that is not pinned, however recent. */
      isPinned?: boolean;
    };
  }
}

// AsyncStorage is not encrypted. These values belong in the secure storage.
const SECRET_PROPERTY_NAMES = new Set(['pickupCode', 'token']);
const MAX_QUERY_COUNT = 150;
const MAX_PAGE_COUNT = 5;
// The cache is one AsyncStorage row, and Android cannot read a row above 2 MiB.
const MAX_CACHE_BYTES = 1_500_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function comparePriorities(first: SavedQuery, second: SavedQuery): number {
  const pinDifference = Number(!!second.meta?.isPinned) - Number(!!first.meta?.isPinned);
  return pinDifference || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function truncatePages(query: SavedQuery): SavedQuery {
  if (query.queryType !== 'infinite') return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

function serializeQuery(query: SavedQuery): string {
  return JSON.stringify(truncatePages(query), (name, value) =>
    SECRET_PROPERTY_NAMES.has(name) ? undefined : value,
  );
}

/** Returns a JSON array of the most recent `queries` that fit in `MAX_CACHE_BYTES`. */
function serializeQueries(queries: SavedQuery[]): string {
  const recentQueries = [...queries].sort(comparePriorities).slice(0, MAX_QUERY_COUNT);
  const serializedQueries = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const json of recentQueries.map(serializeQuery)) {
    const byteCount = new TextEncoder().encode(json).length;
    if (byteCount > remainingBytes) continue;
    serializedQueries.push(json);
    remainingBytes -= byteCount;
  }
  return `[${serializedQueries.join()}]`;
}

function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  const state = `{"mutations":[],"queries":${serializeQueries(clientState.queries)}}`;
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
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
  // A reset keeps a query's `initialData`.
  queryClient.removeQueries({ predicate: (query) => query.state.data !== undefined });
}

/** Returns when the newest cached response arrived, by the server's clock. */
export function getCacheUpdateTime(): Date | undefined {
  const queries = queryClient.getQueryCache().findAll({ predicate: isPersisted });
  if (queries.length === 0) return undefined;
  const phoneTimeMs = Math.max(...queries.map((query) => query.state.dataUpdatedAt));
  return new Date(phoneTimeMs + serverClock.getState().offsetMs);
}
