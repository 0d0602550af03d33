import { getChartEntriesKey } from '@/features/visits/services/chartEntries';
import { useApiCreation } from '@/shared/api/mutationHooks';
import { useApiPages } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export function useComplaintPages(visitId: string) {
  return useApiPages<Schemas['Complaint']>({
    queryKey: getChartEntriesKey(visitId, 'complaints'),
    url: `/visits/${visitId}/complaints`,
  });
}

export function useAddComplaint(visitId: string) {
  return useApiCreation<Schemas['AddComplaintRequest'], Schemas['Complaint']>(
    `/visits/${visitId}/complaints`,
  );
}
