import { useApiMutation } from '@/shared/api/mutationHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

export function useUpdateFacility() {
  const { id } = useFacility();
  return useApiMutation((api, body: Schemas['PatchedUpdateFacilityRequest']) =>
    api.patch<Schemas['Facility']>(`/facilities/${id}`, body),
  );
}
