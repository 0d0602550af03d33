import { useApiCreation, useApiEdit } from '@/shared/api/mutationHooks';
import { useApiList, useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { formatAmountInput } from '@/shared/formatting/currency';

export function usePriceItems() {
  return useApiList<Schemas['PriceItem']>({ queryKey: ['price_items'], url: '/price-items' });
}

/** Not cached, so that the edit form starts from the stored values. */
export function usePriceItem(priceItemId: string) {
  return useApiQuery<Schemas['PriceItem']>({
    queryKey: ['price_items', priceItemId],
    url: `/price-items/${priceItemId}`,
    gcTime: 0,
  });
}

export function useCreatePriceItem() {
  return useApiCreation<Schemas['CreatePriceItemRequest'], Schemas['PriceItem']>('/price-items');
}

export function useUpdatePriceItem(priceItemId: string, item: Schemas['PriceItem'] | undefined) {
  return useApiEdit<Schemas['PatchedUpdatePriceItemRequest'], Schemas['PriceItem']>(
    `/price-items/${priceItemId}`,
    item && { ...item, amount: formatAmountInput(item.amount) },
  );
}

/** Whether each word of `query` is part of the item's name or code. */
export function matchesPriceItemQuery(
  { name, code }: Schemas['PriceItem'],
  query: string,
): boolean {
  const itemText = `${name} ${code}`.toLowerCase();
  const words = query.toLowerCase().split(/\s+/);
  return words.every((word) => itemText.includes(word));
}
