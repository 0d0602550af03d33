import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createApiClient } from '@/shared/api/client';
import { useIsOnline } from '@/shared/api/connectivity';
import { useSession } from '@/shared/session/SessionProvider';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { useOfflineContext } from '../services/OfflineContext';
import { postEntry } from '../services/postEntry';
import { QueueSender } from '../services/QueueSender';
import { refetchAffectedQueries } from '../services/refetchAffectedQueries';

interface QueueSenderContextValue {
  queueSender: QueueSender;
  /** Whether the last flush left an entry queued. */
  hasFailures: boolean;
}

const QueueSenderContext = createContext<QueueSenderContextValue | null>(null);

export function useQueueSender(): QueueSenderContextValue {
  return useRequiredContext(QueueSenderContext, 'QueueSenderProvider');
}

/** Sends the user's entries of all facilities while one facility is open. */
export function QueueSenderProvider({ children }: PropsWithChildren) {
  const { api, apiUrl, session } = useSession();
  const { syncQueue } = useOfflineContext();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const [lastFlush, setLastFlush] = useState({ hasFailures: false });

  const queueSender = useMemo(() => {
    // Another facility has its own client, so that its 401 or 403 does not end this session.
    function getApi(facilityId: string) {
      return facilityId === session?.facilityId
        ? api
        : createApiClient({ apiUrl, token: session?.token, facilityId });
    }

    return new QueueSender(syncQueue, {
      postEntry: (entry) => postEntry(getApi(entry.facilityId), entry),
      onFlushEnd: setLastFlush,
    });
  }, [api, apiUrl, session, syncQueue]);

  useEffect(() => queueSender.startSending(), [queueSender]);

  useEffect(() => {
    const entries = syncQueue.getState().entries.filter(({ status }) => status === 'confirmed');
    // The next run cancels this refetch, which then resolves without having fetched the entries.
    let isSuperseded = false;
    if (isOnline && !isRestoring && entries.length > 0) {
      // After a failed refetch the entries stay on screen until the next flush or reconnect.
      refetchAffectedQueries(queryClient, api, entries).then(
        () => !isSuperseded && syncQueue.evictEntries(entries),
        () => undefined,
      );
    }
    return () => {
      isSuperseded = true;
    };
  }, [api, isOnline, isRestoring, lastFlush, queryClient, syncQueue]);

  return <QueueSenderContext value={{ queueSender, ...lastFlush }}>{children}</QueueSenderContext>;
}
