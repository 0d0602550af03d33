import { useApiList } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useWards() {
  return useApiList<Schemas['Ward']>({ queryKey: ['wards'], url: '/wards' });
}
