import { getVisitKey } from '@/features/visits/services/visit';
import { useApiPages } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export function useTimeline(visitId: string, params: { include_vitals: boolean }) {
  return useApiPages<Schemas['TimelineEvent']>({
    queryKey: getVisitKey(visitId, 'timeline', params),
    url: `/visits/${visitId}/timeline`,
    params,
  });
}
