import { useApiMutation } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useUpdateClinicalDetails(visitId: string) {
  return useApiMutation((api, body: Schemas['PatchedUpdateClinicalDetailsRequest']) =>
    api.patch<Schemas['Visit']>(`/visits/${visitId}`, body),
  );
}
