import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  Divider,
  EmptyState,
  ListRow,
  QueryContent,
  ScreenFooter,
  ScreenList,
  SearchInput,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { usePriceItems } from '@/features/setup/services/priceItems';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';
import { usePermission } from '@/shared/session/FacilityContext';

import { filterPriceItems } from '../services/filterPriceItems';

type PriceItem = Schemas['PriceItem'];

interface PriceItemPickerProps {
  visit: Schemas['Visit'];
  /** Called without an item when an admin chooses to type a charge. */
  onSelect: (priceItem?: PriceItem) => void;
}

export function PriceItemPicker({ visit, onSelect }: PriceItemPickerProps) {
  const { t } = useTranslation();
  const priceItemsQuery = usePriceItems();
  const canTypeCharge = usePermission('override_charges');
  const [searchText, setSearchText] = useState('');
  const emptyReason = searchText.trim() ? 'noMatch' : 'empty';

  return (
    <>
      <Column gap="md" style={styles.header}>
        <PatientBanner visit={visit} />
        <SearchInput
          label={t('charges.add.search')}
          placeholder={t('charges.add.search')}
          onSearch={setSearchText}
        />
      </Column>
      <QueryContent query={priceItemsQuery}>
        {(priceItems) => (
          <ScreenList
            data={filterPriceItems(priceItems, searchText)}
            keyExtractor={(item) => item.id}
            keyboardDismissMode="on-drag"
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <ListRow
                title={item.name}
                subtitle={item.code}
                trailing={<AppText variant="button">{formatCurrency(item.amount)}</AppText>}
                onPress={() => onSelect(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={ReceiptIndianRupee}
                title={t(`charges.add.${emptyReason}Title`)}
                message={t(`charges.add.${emptyReason}Message`)}
              />
            }
          />
        )}
      </QueryContent>
      {canTypeCharge && (
        <ScreenFooter>
          <Button icon={Pencil} label={t('charges.add.typeCharge')} onPress={onSelect} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
