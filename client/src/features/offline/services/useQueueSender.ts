import { matchQuery, useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createApiClient } from '@/shared/api/client';
import { useIsOnline } from '@/shared/api/connectivity';
import { useSession } from '@/shared/session/SessionProvider';

import { useOfflineContext } from './OfflineContext';
import { postEntry } from './postEntry';
import type { QueuedEntry } from './queuedEntry';
import { QueueSender } from './QueueSender';

/** Sends the user's entries while a facility is open. Returns the result of the last flush. */
export function useQueueSender(): { hasFailures: boolean } {
  const { api, apiUrl, session } = useSession();
  const { syncQueue } = useOfflineContext();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [lastFlush, setLastFlush] = useState({ hasFailures: false });

  useEffect(() => {
    // Another facility has its own client, so that its 401 or 403 does not end this session.
    function getApi(facilityId: string) {
      return facilityId === session?.facilityId
        ? api
        : createApiClient({ apiUrl, token: session?.token, facilityId });
    }

    const queueSender = new QueueSender(syncQueue, {
      postEntry: (entry) => postEntry(getApi(entry.facilityId), entry),
      onFlushEnd: setLastFlush,
    });
    return queueSender.startSending();
  }, [api, apiUrl, session, syncQueue]);

  useEffect(() => {
    const entries = syncQueue.getState().entries.filter(({ status }) => status === 'confirmed');
    if (isOnline && entries.length > 0) {
      // After a failed refetch the entries stay on screen until the next flush or reconnect.
      refetchAffectedQueries(queryClient, entries).then(
        () => syncQueue.evictEntries(entries),
        () => undefined,
      );
    }
  }, [isOnline, lastFlush, queryClient, syncQueue]);

  return lastFlush;
}

/** Refetches the focused screen, and the entries' wards so that they are current offline. */
async function refetchAffectedQueries(queryClient: QueryClient, entries: QueuedEntry[]) {
  const wardIds = [...new Set(entries.map(({ visit }) => visit.ward_id))];
  const wardKeys = wardIds.flatMap((wardId) => [
    ['visits', { ward_id: wardId }],
    ['ward_charts', wardId],
  ]);

  function isAffected(query: Query): boolean {
    const isWardQuery = wardKeys.some((queryKey) => matchQuery({ queryKey }, query));
    // A query restored from storage has no queryFn until a screen uses it.
    return query.isActive() || (isWardQuery && query.options.queryFn !== undefined);
  }

  // A request that started before the confirmation can lack the entry.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await queryClient.refetchQueries({ predicate: isAffected }, { throwOnError: true });
}
