import { useApiList } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function useStaff() {
  return useApiList<Schemas['Staff']>({ queryKey: ['staff'], url: '/staff' });
}
