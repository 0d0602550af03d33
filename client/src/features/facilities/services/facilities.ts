import { useApiCreation } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

const INVITE_POLL_INTERVAL_MS = 5000;

export function useFacilities({ isPolling }: { isPolling: boolean }) {
  return useApiList<Schemas['Facility']>({
    queryKey: ['facilities'],
    url: '/facilities',
    staleTime: 0,
    refetchInterval: isPolling && INVITE_POLL_INTERVAL_MS,
  });
}

export function useFacilityDetail(facilityId: string) {
  return useApiQuery<Schemas['Facility']>({
    queryKey: ['facility'],
    url: `/facilities/${facilityId}`,
  });
}

export function useCreateFacility() {
  return useApiCreation<Schemas['CreateFacilityRequest'], Schemas['Facility']>('/facilities');
}
