import { useQueryClient } from '@tanstack/react-query';

import type { operations } from '@/shared/api/generated';
import { useApiStateChange } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Page, Schemas } from '@/shared/api/types';

type Bed = Schemas['Bed'];
type BedFilters = operations['beds_list']['parameters']['query'];

const ACTIVE_BED_FILTERS: BedFilters = { active: true };

export function useBeds(filters: BedFilters) {
  return useApiList<Bed>({ queryKey: ['beds', filters], url: '/beds', params: filters });
}

export function useActiveBeds() {
  return useBeds(ACTIVE_BED_FILTERS);
}

export function useActiveBed(bedId: string): Bed | undefined {
  return useActiveBeds().data?.find(({ id }) => id === bedId);
}

/** While it loads, `data` is the bed as `useActiveBeds` last saw it. */
export function useBed(bedId: string) {
  const activeBeds = useQueryClient().getQueryData<Page<Bed>>(['beds', ACTIVE_BED_FILTERS]);
  return useApiQuery<Bed>({
    queryKey: ['beds', bedId],
    url: `/beds/${bedId}`,
    placeholderData: activeBeds?.results.find((bed) => bed.id === bedId),
    // A response kept from an earlier visit to the screen would be older than the placeholder.
    gcTime: 0,
  });
}

export function useMarkBedFree(bedId: string) {
  return useApiStateChange<void, Bed>({
    rowUrl: `/beds/${bedId}`,
    action: 'mark-free',
    isApplied: (bed) => bed.status === 'free',
  });
}

/** A bed that was blocked before its cleaning returns to `cleaning`. */
export function useUnblockBed(bedId: string) {
  return useApiStateChange<void, Bed>({
    rowUrl: `/beds/${bedId}`,
    action: 'unblock',
    isApplied: (bed) => bed.status === 'free' || bed.status === 'cleaning',
  });
}

export function useBlockBed(bedId: string) {
  return useApiStateChange<Schemas['ReasonRequest'], Bed>({
    rowUrl: `/beds/${bedId}`,
    action: 'block',
    isApplied: (bed, { reason }) => bed.block_reason === reason,
  });
}
