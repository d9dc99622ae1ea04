import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/dev/stand-ins/fake-services';
import { queryClient } from '@/services/api/query-client';
import { setAppServices } from '@/services/app-services';

import { clearQueryCache, startQueryPersistence } from './query-persistence';

jest.useFakeTimers();
setAppServices({ ...createFakeServices(), serverOrigin: '', crashReporter: undefined });

async function readSavedCache(): Promise<string> {
  await jest.runAllTimersAsync();
  return (await AsyncStorage.getItem('query-cache')) ?? '';
}

async function simulateRestart(elapsedMs = 0) {
  const savedCache = await readSavedCache();
  queryClient.clear();
  await jest.runAllTimersAsync();
  jest.advanceTimersByTime(elapsedMs);
  await AsyncStorage.setItem('query-cache', savedCache);
  await startQueryPersistence();
}

const listQueryKeys = () => queryClient.getQueriesData({}).map(([queryKey]) => queryKey);

beforeAll(startQueryPersistence);
beforeEach(() => queryClient.clear());

it('restores data that is 30 days old', async () => {
  queryClient.setQueryData(['baskets'], ['basket-1']);

  await simulateRestart(30 * 24 * 3_600_000);

  expect(queryClient.getQueryData(['baskets'])).toEqual(['basket-1']);
});

it('restores the data of a query whose refetch failed', async () => {
  queryClient.setQueryData(['baskets'], ['basket-1']);
  const queryFn = () => Promise.reject(new Error('refetch failed'));
  await queryClient.prefetchQuery({ queryKey: ['baskets'], queryFn });

  await simulateRestart();

  expect(queryClient.getQueryData(['baskets'])).toEqual(['basket-1']);
});

it.each(['pickupCode', 'token'])('never saves a %s', async (propertyName) => {
  queryClient.setQueryData(['orders'], [{ id: 'order-1', [propertyName]: '482913' }]);

  await simulateRestart();

  expect(queryClient.getQueryData(['orders'])).toEqual([{ id: 'order-1' }]);
});

it('never saves a memory-only query', async () => {
  const meta = { isMemoryOnly: true };
  await queryClient.prefetchQuery({ queryKey: ['position'], queryFn: () => 'Cayenne', meta });

  expect(await readSavedCache()).not.toContain('Cayenne');
});

it('drops the oldest query beyond 150', async () => {
  for (let index = 1; index <= 151; index++) {
    queryClient.setQueryData(['basket', index], index, { updatedAt: index });
  }

  await simulateRestart();

  expect(queryClient.getQueryData(['basket', 1])).toBeUndefined();
  expect(queryClient.getQueryData(['basket', 2])).toBe(2);
});

it('drops the oldest query beyond 1.5 MB of UTF-8', async () => {
  queryClient.setQueryData(['older'], 'é'.repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(['newer'], 'é'.repeat(400_000), { updatedAt: 2 });

  await simulateRestart();

  expect(listQueryKeys()).toEqual([['newer']]);
});

it('saves the other queries when one exceeds the size limit', async () => {
  queryClient.setQueryData(['orders'], ['order-1'], { updatedAt: 1 });
  queryClient.setQueryData(['messages'], 'a'.repeat(1_500_000), { updatedAt: 2 });

  await simulateRestart();

  expect(listQueryKeys()).toEqual([['orders']]);
});

it('saves the first five pages of a list', async () => {
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['baskets'],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (pageNumber: number) => pageNumber + 1,
    pages: 6,
  });

  await simulateRestart();

  expect(queryClient.getQueryData(['baskets'])).toEqual({
    pages: [1, 2, 3, 4, 5],
    pageParams: [1, 2, 3, 4, 5],
  });
});

it('keeps a pinned query behind 150 more recent ones', async () => {
  const meta = { isPinned: true };
  await queryClient.prefetchQuery({ queryKey: ['orders'], queryFn: () => 'order-1', meta });
  for (let index = 1; index <= 150; index++) {
    queryClient.setQueryData(['basket', index], index, { updatedAt: Date.now() + index });
  }

  await simulateRestart();

  expect(queryClient.getQueryData(['orders'])).toBe('order-1');
});

it('leaves no data on the disk after the cache is cleared', async () => {
  queryClient.setQueryData(['orders'], ['order-1']);

  await clearQueryCache();

  expect(await readSavedCache()).not.toContain('order-1');
});

it('leaves no initial data on the disk after the cache is cleared', async () => {
  await queryClient.ensureQueryData({ queryKey: ['conversations'], initialData: 'Bonjour' });

  await clearQueryCache();

  expect(await readSavedCache()).not.toContain('Bonjour');
});
