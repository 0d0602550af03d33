import { useApiEdit } from '@/shared/api/mutationHooks';
import type { Schemas } from '@/shared/api/types';

export function useUpdateClinicalDetails(visit: Schemas['Visit']) {
  return useApiEdit<Schemas['PatchedUpdateClinicalDetailsRequest'], Schemas['Visit']>(
    `/visits/${visit.id}`,
    visit,
  );
}
