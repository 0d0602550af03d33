import { router } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import SearchX from 'lucide-react-native/icons/search-x';
import Syringe from 'lucide-react-native/icons/syringe';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, EmptyState, ListRow, Screen, SearchInput } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';

import { SetupList } from '../components/SetupList';
import { matchesPriceItemQuery, usePriceItems } from '../services/priceItems';

const CATEGORY_ICONS = { admission: UserPlus, bed: Bed, procedure: Syringe, other: Tag };

export function PriceListScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { data: priceItems, error, refetch } = usePriceItems();
  const matches = priceItems?.filter((item) => matchesPriceItemQuery(item, query));
  const hasItems = !!priceItems?.length;
  return (
    <Screen title={t('setup.prices.title')} subtitle={t('setup.prices.subtitle')}>
      {hasItems && (
        <View style={styles.search}>
          <SearchInput
            label={t('setup.prices.search')}
            placeholder={t('setup.prices.searchPlaceholder')}
            onSearch={setQuery}
          />
        </View>
      )}
      <SetupList
        query={{ data: matches, error, refetch }}
        addLabel={t('setup.prices.add')}
        addHref="/setup/prices/new"
        emptyState={
          hasItems ? (
            <EmptyState
              icon={SearchX}
              title={t('setup.prices.noMatchTitle')}
              message={t('setup.prices.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon={IndianRupee}
              title={t('setup.prices.emptyTitle')}
              message={t('setup.prices.emptyMessage')}
            />
          )
        }
        renderRow={({ id, name, code, category, amount, active }) => (
          <ListRow
            icon={CATEGORY_ICONS[category]}
            tone={active ? 'primary' : 'neutral'}
            title={name}
            subtitle={joinDetails(code, t(`setup.prices.categories.${category}`))}
            trailing={
              active ? (
                <AppText variant="button">{formatCurrency(amount)}</AppText>
              ) : (
                <Badge label={t('setup.activation.status')} />
              )
            }
            onPress={() => router.push(`/setup/prices/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
