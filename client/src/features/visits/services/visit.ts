import { useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

/** Every query about one visit starts with this key, so one live event refreshes them all. */
export function getVisitKey(visitId: string, ...parts: unknown[]) {
  return ['visit', visitId, ...parts];
}

export function useVisit(visitId: string) {
  return useApiQuery<Schemas['Visit']>({
    queryKey: getVisitKey(visitId),
    url: `/visits/${visitId}`,
  });
}
