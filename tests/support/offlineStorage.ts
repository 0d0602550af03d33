import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type QueryClient } from '@tanstack/react-query';

import { PersistedCache, shouldPersistQuery } from '@/features/offline/services/PersistedCache';
import type { QueuedEntry } from '@/features/offline/services/queuedEntry';
import { StorageCipher } from '@/features/offline/services/StorageCipher';
import { SyncQueue } from '@/features/offline/services/SyncQueue';
import type { DeviceAdapters } from '@/shared/device/DeviceContext';

export function buildQueuedEntry(overrides: Partial<QueuedEntry> = {}): QueuedEntry {
  const id = randomUUID();
  const queuedAt = new Date().toISOString();
  return {
    id,
    kind: 'vitals',
    body: { id, taken_at: queuedAt, pulse: 88 },
    userId: 'nurse',
    facilityId: 'sunrise',
    facilityName: 'Sunrise Hospital',
    visit: {
      id: 'visit',
      ward_id: 'ward',
      bed_label: 'A-01',
      patient: { name: 'Ramesh Kulkarni' },
    },
    queuedAt,
    status: 'queued',
    ...overrides,
  };
}

/** Reads the queue from storage, as a new start of the app does. */
export async function openSyncQueue(device: DeviceAdapters, userId = 'nurse'): Promise<SyncQueue> {
  const syncQueue = new SyncQueue(new StorageCipher(device), userId);
  await syncQueue.loadEntries();
  return syncQueue;
}

export function openPersistedCache(device: DeviceAdapters, cacheId = 'nurse.sunrise') {
  const cache = new PersistedCache(new StorageCipher(device), cacheId);
  return {
    disableWrites: cache.enableWrites(),
    writeQueries: (queryClient: QueryClient) =>
      cache.persister.persistClient({
        buster: '1.0.0',
        timestamp: Date.now(),
        clientState: dehydrate(queryClient, { shouldDehydrateQuery: shouldPersistQuery }),
      }),
    readJson: async () => JSON.stringify(await cache.persister.restoreClient()),
    readQueryKeys: async () =>
      (await cache.persister.restoreClient())?.clientState.queries.map(({ queryKey }) => queryKey),
  };
}

export async function listStorageKeys(area: 'queue' | 'cache' | 'draft'): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`wardbook.${area}.`));
}

/** Every key and value of AsyncStorage, concatenated. */
export async function dumpStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
