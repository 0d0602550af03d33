import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { PriceItemForm } from '../components/PriceItemForm';
import { useCreatePriceItem } from '../services/priceItems';

export function AddPriceItemScreen() {
  const { t } = useTranslation();
  const createPriceItem = useCreatePriceItem();
  return (
    <Screen title={t('setup.prices.add')}>
      <PriceItemForm onSubmit={createPriceItem.mutateAsync} />
    </Screen>
  );
}
