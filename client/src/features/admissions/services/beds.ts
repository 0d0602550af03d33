import { useApiList, useApiMutation } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useActiveBeds() {
  return useApiList<Schemas['Bed']>({
    queryKey: ['beds', 'picker'],
    url: '/beds',
    params: { active: true },
  });
}

export function useMarkBedFree() {
  return useApiMutation((api, bedId: string) =>
    api.post<Schemas['Bed']>(`/beds/${bedId}/mark-free`),
  );
}
