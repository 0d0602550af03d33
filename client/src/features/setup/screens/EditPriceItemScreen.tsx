import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen } from '@/components/ui';

import { ActivationSection } from '../components/ActivationSection';
import { PriceItemForm } from '../components/PriceItemForm';
import { usePriceItem, useUpdatePriceItem } from '../services/priceItems';

export function EditPriceItemScreen() {
  const { t } = useTranslation();
  const { priceItemId } = useLocalSearchParams<{ priceItemId: string }>();
  const priceItemQuery = usePriceItem(priceItemId);
  const updateDetails = useUpdatePriceItem(priceItemId, priceItemQuery.data);
  return (
    <Screen title={t('setup.prices.edit')} subtitle={t('setup.prices.editHint')}>
      <QueryContent query={priceItemQuery}>
        {(priceItem) => (
          <PriceItemForm priceItem={priceItem} onSubmit={updateDetails.mutateAsync}>
            <ActivationSection
              name={priceItem.name}
              isActive={priceItem.active}
              description={t('setup.prices.deactivation')}
              rowUrl={`/price-items/${priceItemId}`}
            />
          </PriceItemForm>
        )}
      </QueryContent>
    </Screen>
  );
}
