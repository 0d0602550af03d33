import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

export type Dashboard = Schemas['Dashboard'];

export function useDashboard() {
  return useApiQuery<Dashboard>({
    queryKey: ['dashboard'],
    url: `/facilities/${useFacility().id}/dashboard`,
  });
}
