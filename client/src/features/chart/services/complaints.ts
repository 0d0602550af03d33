import { getChartEntriesKey } from '@/features/visits/services/chartEntries';
import { useApiMutation, useApiPages, useClientId } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useComplaintPages(visitId: string) {
  return useApiPages<Schemas['Complaint']>({
    queryKey: getChartEntriesKey(visitId, 'complaints'),
    url: `/visits/${visitId}/complaints`,
  });
}

export function useAddComplaint(visitId: string) {
  const id = useClientId();
  return useApiMutation((api, body: Schemas['AddComplaintRequest']) =>
    api.post<Schemas['Complaint']>(`/visits/${visitId}/complaints`, { ...body, id }),
  );
}
