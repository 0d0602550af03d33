import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';

import { ChargeForm } from '../components/ChargeForm';
import { PriceItemPicker } from '../components/PriceItemPicker';
import { useAddCharge } from '../services/charges';

export function AddChargeScreen() {
  const { t } = useTranslation();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  // Each item's id outlives the form, so choosing it again after a lost response bills it once.
  const addCharge = useAddCharge(visitId);
  // A selection without `priceItem` is a typed charge.
  const [selection, setSelection] = useState<{ priceItem?: Schemas['PriceItem'] }>();
  return (
    <VisitScreen title={t('charges.add.title')}>
      {(visit) =>
        selection ? (
          <ChargeForm
            visit={visit}
            priceItem={selection.priceItem}
            onSubmit={addCharge.mutateAsync}
            onBack={() => setSelection(undefined)}
          />
        ) : (
          <PriceItemPicker visit={visit} onSelect={(priceItem) => setSelection({ priceItem })} />
        )
      }
    </VisitScreen>
  );
}
