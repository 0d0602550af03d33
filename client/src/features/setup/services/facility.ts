import { useApiEdit } from '@/shared/api/mutationHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

type FacilityDetails = Omit<Schemas['PatchedUpdateFacilityRequest'], 'settings'>;

export function useUpdateFacilityDetails() {
  const facility = useFacility();
  return useApiEdit<FacilityDetails, Schemas['Facility']>(`/facilities/${facility.id}`, facility);
}

export function useUpdateFacilitySettings() {
  const { id, settings } = useFacility();
  return useApiEdit<Schemas['UpdateFacilitySettingsRequest'], Schemas['Facility']>(
    `/facilities/${id}`,
    settings,
    (changes) => ({ settings: changes }),
  );
}
