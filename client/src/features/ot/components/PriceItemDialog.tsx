import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Dialog, ListRow, QueryContent, SearchInput } from '@/components/ui';
import { usePriceItems } from '@/features/setup/services/priceItems';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';

type PriceItem = Schemas['PriceItem'];

const MAX_VISIBLE_ITEMS = 30;
const BILLABLE_CATEGORIES: PriceItem['category'][] = ['procedure', 'other', 'bed'];

interface PriceItemDialogProps {
  onSelect: (item: PriceItem) => void;
  onClose: () => void;
}

export function PriceItemDialog({ onSelect, onClose }: PriceItemDialogProps) {
  const { t } = useTranslation();
  const itemsQuery = usePriceItems();
  const [searchText, setSearchText] = useState('');
  const matchingItems = itemsQuery.data && findBillableItems(itemsQuery.data, searchText);
  return (
    <Dialog title={t('ot.priceList.title')} onClose={onClose}>
      <Column gap="sm" style={styles.content}>
        <SearchInput
          label={t('ot.priceList.search')}
          placeholder={t('ot.priceList.search')}
          onSearch={setSearchText}
        />
        <QueryContent isInline query={{ ...itemsQuery, data: matchingItems }}>
          {(items) => (
            <Column>
              {items.slice(0, MAX_VISIBLE_ITEMS).map((item) => (
                <ListRow
                  key={item.id}
                  title={item.name}
                  subtitle={item.code}
                  trailing={<AppText variant="button">{formatCurrency(item.amount)}</AppText>}
                  hasChevron={false}
                  onPress={() => onSelect(item)}
                />
              ))}
              {items.length === 0 && (
                <AppText color="textSecondary">{t('ot.priceList.noMatch')}</AppText>
              )}
              {items.length > MAX_VISIBLE_ITEMS && (
                <AppText color="textSecondary">{t('ot.priceList.hasMore')}</AppText>
              )}
            </Column>
          )}
        </QueryContent>
      </Column>
    </Dialog>
  );
}

/** Procedures come first. */
function findBillableItems(items: PriceItem[], searchText: string): PriceItem[] {
  const query = searchText.trim().toLowerCase();
  const matches = items.filter(
    ({ active, name, code }) => active && `${name} ${code}`.toLowerCase().includes(query),
  );
  return BILLABLE_CATEGORIES.flatMap((category) =>
    matches.filter((item) => item.category === category),
  );
}

const styles = StyleSheet.create({
  // Keeps the search field and the first matches above the keyboard as the list shrinks.
  content: { minHeight: 420 },
});
