import { useApiMutation, useApiQuery } from '@/shared/api/hooks';
import type { Page, Schemas } from '@/shared/api/types';

export function useWard(wardId: string) {
  return useApiQuery<Schemas['Ward']>({ queryKey: ['wards', wardId], url: `/wards/${wardId}` });
}

export function useCreateWard() {
  return useApiMutation((api, body: Schemas['CreateWardRequest']) =>
    api.post<Schemas['Ward']>('/wards', body),
  );
}

export function useUpdateWard(wardId: string) {
  return useApiMutation((api, body: Schemas['PatchedUpdateWardRequest']) =>
    api.patch<Schemas['Ward']>(`/wards/${wardId}`, body),
  );
}

export function useCreateBedRange() {
  return useApiMutation((api, body: Schemas['CreateBedRangeRequest']) =>
    api.post<Page<Schemas['Bed']>>('/beds/range', body),
  );
}

export function useUpdateBed(bedId: string) {
  return useApiMutation((api, body: Schemas['PatchedUpdateBedRequest']) =>
    api.patch<Schemas['Bed']>(`/beds/${bedId}`, body),
  );
}
