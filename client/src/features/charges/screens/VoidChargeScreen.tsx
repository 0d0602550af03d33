import { useLocalSearchParams } from 'expo-router';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { EmptyState, Notice, QueryContent, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';
import { formatDate } from '@/shared/formatting/time';
import { goBack } from '@/shared/navigation';

import { ChargeDaySection } from '../components/ChargeDaySection';
import { useCharges, useVoidCharge, type ChargeLine } from '../services/charges';

export function VoidChargeScreen() {
  const { t } = useTranslation();
  const { visitId, lineId } = useLocalSearchParams<{ visitId: string; lineId: string }>();
  const chargesQuery = useCharges(visitId);
  return (
    <VisitScreen title={t('charges.void.title')}>
      {(visit) => (
        <QueryContent query={chargesQuery}>
          {(charges) => {
            const line = charges.results.find(({ id }) => id === lineId);
            return line ? (
              <VoidChargeForm visit={visit} line={line} />
            ) : (
              <EmptyState
                icon={ReceiptIndianRupee}
                title={t('charges.void.unavailableTitle')}
                message={t('errorCodes.invalid_state')}
              />
            );
          }}
        </QueryContent>
      )}
    </VisitScreen>
  );
}

function VoidChargeForm({ visit, line }: { visit: Schemas['Visit']; line: ChargeLine }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const voidCharge = useVoidCharge(line);
  return (
    <ReasonForm
      submitLabel={t('charges.void.title')}
      confirmation={{
        title: t('charges.void.confirmTitle'),
        message: t('charges.void.confirmMessage', {
          description: line.description,
          amount: formatCurrency(line.total_amount),
        }),
        confirmLabel: t('charges.void.title'),
      }}
      onSubmit={voidCharge.mutateAsync}
      onSuccess={() => {
        showToast(t('charges.void.done', { name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <ChargeDaySection day={{ date: line.service_date, lines: [line] }} />
      {line.source === 'bed_day' && (
        <Notice message={t('charges.void.bedDayNotice', { date: formatDate(line.service_date) })} />
      )}
    </ReasonForm>
  );
}
