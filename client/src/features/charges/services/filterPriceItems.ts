import type { Schemas } from '@/shared/api/types';

type PriceItem = Schemas['PriceItem'];

/** The admission item is left out, because admitting the patient has charged it. */
export function filterPriceItems(priceItems: PriceItem[], searchText: string): PriceItem[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return priceItems.filter((item) => {
    const itemText = `${item.name} ${item.code}`.toLowerCase();
    const isChargeable = item.active && item.category !== 'admission';
    return isChargeable && words.every((word) => itemText.includes(word));
  });
}
