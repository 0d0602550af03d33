import { randomBytes } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import {
  dumpStorage,
  listStorageKeys,
  openPersistedCache,
} from '../../../../../tests/support/offlineStorage';

beforeEach(() => AsyncStorage.clear());

/** Each key counts as fetched later than the one before it. */
function createFilledClient(queryKeys, data = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryKeys.forEach((queryKey, index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  return queryClient;
}

function getChartsKey(wardId) {
  return ['ward_charts', { ward_id: wardId }];
}

test('a query outside the allowlist is not stored', async () => {
  const cache = openPersistedCache(createFakeAdapters());

  await cache.writeQueries(
    createFilledClient([['dashboard'], ['reports'], ['visit', '1', 'charges']]),
  );

  expect(await cache.readQueryKeys()).toEqual([['dashboard']]);
});

test('only the charts of the three most recent wards are stored', async () => {
  const cache = openPersistedCache(createFakeAdapters());

  await cache.writeQueries(createFilledClient(['A', 'B', 'C', 'D'].map(getChartsKey)));

  expect(await cache.readQueryKeys()).toEqual(['D', 'C', 'B'].map(getChartsKey));
});

test('a list stays stored after its refetch fails', async () => {
  const cache = openPersistedCache(createFakeAdapters());
  const queryClient = createFilledClient([['dashboard']]);
  await queryClient.prefetchQuery({
    queryKey: ['dashboard'],
    queryFn: () => Promise.reject(new Error('Network error.')),
  });

  await cache.writeQueries(queryClient);

  expect(await cache.readQueryKeys()).toEqual([['dashboard']]);
});

test('past 1.5 MB the older ward is dropped', async () => {
  const cache = openPersistedCache(createFakeAdapters());
  const incompressibleData = randomBytes(600_000).toString('base64');

  await cache.writeQueries(createFilledClient(['A', 'B'].map(getChartsKey), incompressibleData));

  expect((await dumpStorage()).length).toBeLessThan(1_500_000);
  expect(await cache.readQueryKeys()).toEqual([getChartsKey('B')]);
});

test('the cache of a newly loaded facility replaces the previous one', async () => {
  const device = createFakeAdapters();
  await openPersistedCache(device, 'nurse.sunrise').writeQueries(
    createFilledClient([['facility']]),
  );

  await openPersistedCache(device, 'nurse.riverside').writeQueries(
    createFilledClient([['facility']]),
  );

  expect(await listStorageKeys('cache')).toEqual(['wardbook.cache.nurse.riverside']);
});

test('a facility that could not be loaded leaves the previous cache', async () => {
  const device = createFakeAdapters();
  await openPersistedCache(device, 'nurse.sunrise').writeQueries(
    createFilledClient([['facility']]),
  );

  await openPersistedCache(device, 'nurse.riverside').writeQueries(createFilledClient([]));

  expect(await listStorageKeys('cache')).toEqual(['wardbook.cache.nurse.sunrise']);
});

test('a write that is in progress at sign-out stores nothing', async () => {
  const cache = openPersistedCache(createFakeAdapters());
  const pendingWrite = cache.writeQueries(createFilledClient([['facility']]));

  cache.disableWrites();
  await pendingWrite;

  expect(await listStorageKeys('cache')).toEqual([]);
});
