import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility, usePermission } from '@/shared/session/FacilityContext';

/** Sends no request for a role that may not manage the set-up. */
export function useSetupSummary() {
  return useApiQuery<Schemas['SetupSummary']>({
    queryKey: ['setup_summary'],
    url: `/facilities/${useFacility().id}/setup-summary`,
    enabled: usePermission('manage_setup'),
  });
}
