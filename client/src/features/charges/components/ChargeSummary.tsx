import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';

import { groupLinesByDate } from '../services/chargeDays';
import { ChargeDaySection } from './ChargeDaySection';
import { TotalPanel } from './TotalPanel';

/** A visit's total above its lines by date, for use inside a scrolling form. */
export function ChargeSummary({ charges }: { charges: Schemas['VisitCharges'] }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <TotalPanel label={t('charges.total')} amount={charges.total_amount} />
      {groupLinesByDate(charges.results).map((day) => (
        <ChargeDaySection key={day.date} day={day} />
      ))}
    </Column>
  );
}
