import { useApiList } from '@/shared/api/hooks';
import type { Schemas } from '@/shared/api/types';

export function usePriceItems() {
  return useApiList<Schemas['PriceItem']>({ queryKey: ['price_items'], url: '/price-items' });
}
