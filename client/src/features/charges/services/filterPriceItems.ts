import { matchesPriceItemQuery } from '@/features/setup/services/priceItems';
import type { Schemas } from '@/shared/api/types';

type PriceItem = Schemas['PriceItem'];

/** The admission item is left out, because admitting the patient has charged it. */
export function filterPriceItems(priceItems: PriceItem[], query: string): PriceItem[] {
  return priceItems.filter(
    (item) => item.active && item.category !== 'admission' && matchesPriceItemQuery(item, query),
  );
}
