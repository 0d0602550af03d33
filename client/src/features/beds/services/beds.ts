import type { operations } from '@/shared/api/generated';
import { useApiList, useApiMutation, useApiQuery } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

type Bed = Schemas['Bed'];
type BedFilters = operations['beds_list']['parameters']['query'];

export function useBeds(filters: BedFilters) {
  return useApiList<Bed>({ queryKey: ['beds', filters], url: '/beds', params: filters });
}

export function useBed(bedId: string) {
  return useApiQuery<Bed>({ queryKey: ['beds', bedId], url: `/beds/${bedId}` });
}

export function useFreeBed({ id, status }: Bed) {
  const action = status === 'blocked' ? 'unblock' : 'mark-free';
  return useApiMutation((api) => api.post<Bed>(`/beds/${id}/${action}`));
}

export function useBlockBed(bedId: string) {
  return useApiMutation((api, body: Schemas['ReasonRequest']) =>
    api.post<Bed>(`/beds/${bedId}/block`, body),
  );
}
