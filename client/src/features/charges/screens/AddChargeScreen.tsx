import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';

import { ChargeForm } from '../components/ChargeForm';
import { PriceItemPicker } from '../components/PriceItemPicker';

export function AddChargeScreen() {
  const { t } = useTranslation();
  // A selection without `priceItem` is a typed charge.
  const [selection, setSelection] = useState<{ priceItem?: Schemas['PriceItem'] }>();
  return (
    <VisitScreen title={t('charges.add.title')}>
      {(visit) =>
        selection ? (
          <ChargeForm
            visit={visit}
            priceItem={selection.priceItem}
            onBack={() => setSelection(undefined)}
          />
        ) : (
          <PriceItemPicker visit={visit} onSelect={(priceItem) => setSelection({ priceItem })} />
        )
      }
    </VisitScreen>
  );
}
