import { router } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Syringe from 'lucide-react-native/icons/syringe';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, EmptyState, ListRow, Screen } from '@/components/ui';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';

import { SetupList } from '../components/SetupList';
import { usePriceItems } from '../services/priceItems';

const CATEGORY_ICONS = { admission: UserPlus, bed: Bed, procedure: Syringe, other: Tag };

export function PriceListScreen() {
  const { t } = useTranslation();
  const priceItemsQuery = usePriceItems();
  return (
    <Screen title={t('setup.prices.title')} subtitle={t('setup.prices.subtitle')}>
      <SetupList
        query={priceItemsQuery}
        addLabel={t('setup.prices.add')}
        addHref="/setup/prices/new"
        emptyState={
          <EmptyState
            icon={IndianRupee}
            title={t('setup.prices.emptyTitle')}
            message={t('setup.prices.emptyMessage')}
          />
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
