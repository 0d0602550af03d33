import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  Dialog,
  DividedRows,
  ListRow,
  QueryContent,
  SearchInput,
} from '@/components/ui';
import { filterPriceItems } from '@/features/charges/services/filterPriceItems';
import { usePriceItems } from '@/features/setup/services/priceItems';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';

type PriceItem = Schemas['PriceItem'];

const MAX_VISIBLE_ITEMS = 30;

interface PriceItemDialogProps {
  onSelect: (item: PriceItem) => void;
  onClose: () => void;
}

export function PriceItemDialog({ onSelect, onClose }: PriceItemDialogProps) {
  const { t } = useTranslation();
  const itemsQuery = usePriceItems();
  const [searchText, setSearchText] = useState('');
  const matchingItems =
    itemsQuery.data && sortProceduresFirst(filterPriceItems(itemsQuery.data, searchText));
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
              <DividedRows>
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
              </DividedRows>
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

function sortProceduresFirst(items: PriceItem[]): PriceItem[] {
  return [
    ...items.filter((item) => item.category === 'procedure'),
    ...items.filter((item) => item.category !== 'procedure'),
  ];
}

const styles = StyleSheet.create({
  // Keeps the search field and the first matches above the keyboard as the list shrinks.
  content: { minHeight: 420 },
});
