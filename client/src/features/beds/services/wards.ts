import { useApiList } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export function useWards() {
  return useApiList<Schemas['Ward']>({ queryKey: ['wards'], url: '/wards' });
}

export function useActiveGeneralWards(): Schemas['Ward'][] {
  return useWards().data?.filter((ward) => ward.active && ward.ward_type.kind === 'general') ?? [];
}
