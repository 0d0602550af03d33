import { useApiCreation, useApiEdit } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput } from '@/shared/formatting/currency';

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

export function useUpdateWardType(wardTypeId: string, wardType: Schemas['WardType'] | undefined) {
  return useApiEdit<Schemas['PatchedSaveWardTypeRequest'], Schemas['WardType']>(
    `/ward-types/${wardTypeId}`,
    wardType && { ...wardType, daily_rate: formatAmountInput(wardType.daily_rate) },
  );
}
