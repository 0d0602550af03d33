import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/shared/useRequiredContext';

import type { DraftStore } from './DraftStore';
import type { StorageCipher } from './StorageCipher';
import type { SyncQueue, SyncQueueState } from './SyncQueue';

interface OfflineContextValue {
  storageCipher: StorageCipher;
  syncQueue: SyncQueue;
  draftStore: DraftStore;
}

export const OfflineContext = createContext<OfflineContextValue | null>(null);

export function useOfflineContext(): OfflineContextValue {
  return useRequiredContext(OfflineContext, 'OfflineProvider');
}

export function useSyncQueueState(): SyncQueueState {
  const { syncQueue } = useOfflineContext();
  return useSyncExternalStore(syncQueue.subscribe, syncQueue.getState);
}
