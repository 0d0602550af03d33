import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Section } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatDate } from '@/shared/formatting/time';

/** What was entered on the discharge form. */
export function DischargeCard({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="md">
        <Section title={t('chart.discharge.notes')}>
          <AppText selectable>{visit.discharge_notes || t('chart.discharge.noNotes')}</AppText>
        </Section>
        {!!visit.discharge_advice && (
          <Section title={t('chart.discharge.advice')}>
            <AppText selectable>{visit.discharge_advice}</AppText>
          </Section>
        )}
        {visit.follow_up_date !== null && (
          <Section title={t('chart.discharge.followUp')}>
            <AppText>{formatDate(visit.follow_up_date)}</AppText>
          </Section>
        )}
      </Column>
    </Card>
  );
}
