import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { createApiClient } from '@/shared/api/client';
import { useIsOnline } from '@/shared/api/connectivity';
import { useSession } from '@/shared/session/SessionProvider';
import { useRequiredContext } from '@/shared/useRequiredContext';

import { useOfflineContext } from '../services/OfflineContext';
import { postEntry } from '../services/postEntry';
import type { QueuedEntry } from '../services/queuedEntry';
import { QueueSender } from '../services/QueueSender';
import { getQueryWardId } from '../services/wardCharts';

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
    if (isOnline && entries.length > 0) {
      // After a failed refetch the entries stay on screen until the next flush or reconnect.
      refetchAffectedQueries(queryClient, entries).then(
        () => !isSuperseded && syncQueue.evictEntries(entries),
        () => undefined,
      );
    }
    return () => {
      isSuperseded = true;
    };
  }, [isOnline, lastFlush, queryClient, syncQueue]);

  return <QueueSenderContext value={{ queueSender, ...lastFlush }}>{children}</QueueSenderContext>;
}

/** Refetches the focused screen, and the entries' wards so that they are current offline. */
async function refetchAffectedQueries(queryClient: QueryClient, entries: QueuedEntry[]) {
  const wardIds = new Set<unknown>(entries.map(({ visit }) => visit.ward_id));

  function isAffected(query: Query): boolean {
    const isWardQuery = wardIds.has(getQueryWardId(query.queryKey));
    // A query restored from storage has no queryFn until a screen uses it.
    const isFetchable = query.options.queryFn !== undefined && !query.isStatic();
    return isFetchable && (query.isActive() || isWardQuery);
  }

  // A request that started before the confirmation can lack the entry.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // `refetchQueries` would skip the queries of a covered screen.
  const queries = queryClient.getQueryCache().findAll({ predicate: isAffected });
  await Promise.all(queries.map((query) => query.fetch()));
}
