import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { monitorConnectivity } from '@/shared/api/connectivity';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { DraftStore } from '../services/DraftStore';
import { OfflineContext } from '../services/OfflineContext';
import { erasePersistedCaches } from '../services/PersistedCache';
import { StorageCipher } from '../services/StorageCipher';
import { SyncQueue } from '../services/SyncQueue';

/** Ties the sync queue, the drafts, the persisted cache and the connection monitor to the session. */
export function OfflineProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const { apiUrl, session } = useSession();
  const userId = session?.userId;
  const hasFacility = !!session?.facilityId;
  const [storageCipher] = useState(() => new StorageCipher(device));
  const contextValue = useMemo(
    () => ({
      storageCipher,
      syncQueue: new SyncQueue(storageCipher, userId),
      draftStore: new DraftStore(storageCipher, userId),
    }),
    [storageCipher, userId],
  );

  useEffect(() => {
    const { syncQueue, draftStore } = contextValue;
    // Only a stored entry shows that its draft was saved, so pruning must precede sending.
    void draftStore.pruneDrafts().then(() => syncQueue.loadEntries());
    return focusManager.subscribe(() => void syncQueue.reloadUnreadableEntries());
  }, [contextValue]);

  // Timers stop in the background, which is where the OS kills an app.
  useEffect(
    () => focusManager.subscribe(() => void contextValue.draftStore.flushWrites()),
    [contextValue],
  );

  useEffect(() => (userId ? monitorConnectivity(apiUrl) : undefined), [apiUrl, userId]);

  // Sign-out and expiry end the session; deactivation removes its facility.
  useEffect(() => {
    if (!hasFacility) {
      void erasePersistedCaches();
    }
  }, [hasFacility]);

  return <OfflineContext value={contextValue}>{children}</OfflineContext>;
}
