import { useApiCreation, useApiList, useApiMutation, useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useWardTypes() {
  return useApiList<Schemas['WardType']>({ queryKey: ['ward_types'], url: '/ward-types' });
}

/** Not cached, so that the edit form starts from the stored values. */
export function useWardType(wardTypeId: string) {
  return useApiQuery<Schemas['WardTypeDetail']>({
    queryKey: ['ward_types', wardTypeId],
    url: `/ward-types/${wardTypeId}`,
    gcTime: 0,
  });
}

export function useCreateWardType() {
  return useApiCreation<Schemas['CreateWardTypeRequest'], Schemas['WardType']>('/ward-types');
}

export function useUpdateWardType(wardTypeId: string) {
  return useApiMutation((api, body: Schemas['PatchedSaveWardTypeRequest']) =>
    api.patch<Schemas['WardType']>(`/ward-types/${wardTypeId}`, body),
  );
}
