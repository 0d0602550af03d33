import { MAX_PAGE_SIZE, useApiList } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

/** The dashboard holds the same count, but every tab would then refetch it on each vitals entry. */
export function usePendingTransferCount(): number {
  const { data: transfers = [] } = useApiList<Schemas['Transfer']>({
    queryKey: ['transfers', 'pending'],
    url: '/transfers',
    params: { status: 'pending', limit: MAX_PAGE_SIZE },
    // Events and polling invalidate it, so a change of tab need not refetch it.
    staleTime: Infinity,
  });
  return transfers.length;
}
