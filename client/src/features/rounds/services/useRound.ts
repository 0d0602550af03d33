import { useState } from 'react';

import type { Schemas } from '@/shared/api/types';

type Visit = Schemas['Visit'];

/**
 * Steps through `visits`, which a refetch can change at any time. Only `selectVisit` changes the
 * current patient, so that typed values never pass to another one.
 */
export function useRound(visits: Visit[]) {
  const [selection, setSelection] = useState({ visit: visits[0], index: 0 });
  const [recordedIds, setRecordedIds] = useState<string[]>([]);

  const currentIndex = visits.findIndex(({ id }) => id === selection.visit?.id);
  const hasLeftWard = currentIndex === -1;
  const laterVisits = visits.slice(hasLeftWard ? selection.index : currentIndex + 1);
  const totalCount = visits.length + (hasLeftWard ? 1 : 0);

  return {
    /** Undefined once the round has ended. */
    currentVisit: visits[currentIndex] ?? selection.visit,
    nextVisit: laterVisits.find(({ id }) => !recordedIds.includes(id)),
    hasLeftWard,
    position: totalCount - laterVisits.length,
    totalCount,
    recordedIds,
    markRecorded: (visit: Visit) => setRecordedIds([...recordedIds, visit.id]),
    selectVisit: (visit: Visit | undefined) =>
      setSelection({ visit, index: visits.findIndex(({ id }) => id === visit?.id) }),
  };
}
