import { useApiCreation, useApiEdit, useApiMutation } from '@/shared/api/mutationHooks';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Page, Schemas } from '@/shared/api/types';

export function useWard(wardId: string) {
  return useApiQuery<Schemas['Ward']>({ queryKey: ['wards', wardId], url: `/wards/${wardId}` });
}

export function useCreateWard() {
  return useApiCreation<Schemas['CreateWardRequest'], Schemas['Ward']>('/wards');
}

export function useUpdateWard(wardId: string, ward: Schemas['Ward'] | undefined) {
  return useApiEdit<Schemas['PatchedUpdateWardRequest'], Schemas['Ward']>(`/wards/${wardId}`, ward);
}

export function useCreateBedRange() {
  return useApiCreation<Schemas['CreateBedRangeRequest'], Page<Schemas['Bed']>>('/beds/range');
}

export function useUpdateBed(bedId: string) {
  return useApiMutation((api, body: Schemas['PatchedUpdateBedRequest']) =>
    api.patch<Schemas['Bed']>(`/beds/${bedId}`, body),
  );
}
