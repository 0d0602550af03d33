import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { monitorConnectivity } from '@/shared/api/connectivity';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { OfflineContext } from '../services/OfflineContext';
import { StorageCipher } from '../services/StorageCipher';
import { SyncQueue } from '../services/SyncQueue';

/** Opens the signed-in user's sync queue and monitors the connection. */
export function OfflineProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const { apiUrl, session } = useSession();
  const userId = session?.userId;
  const [storageCipher] = useState(() => new StorageCipher(device));
  const contextValue = useMemo(
    () => ({ storageCipher, syncQueue: new SyncQueue(storageCipher, userId) }),
    [storageCipher, userId],
  );

  useEffect(() => {
    void contextValue.syncQueue.loadEntries();
  }, [contextValue]);

  useEffect(() => (userId ? monitorConnectivity(apiUrl) : undefined), [apiUrl, userId]);

  return <OfflineContext value={contextValue}>{children}</OfflineContext>;
}
