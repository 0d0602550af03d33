import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { AppText, useToast } from '@/components/ui';
import { ChartEntryContent } from '@/features/visits/components/ChartEntryContent';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';
import { useServerNow } from '@/shared/serverClock';

import { VitalsEntryCard } from '../components/VitalsEntryCard';
import type { VitalsEntry } from '../services/types';
import { useMarkVitalsInError, useVitalsPages } from '../services/vitals';

export function VitalsErrorScreen() {
  const { t } = useTranslation();
  const { visitId, entryId } = useLocalSearchParams<{ visitId: string; entryId: string }>();
  const vitalsQuery = useVitalsPages(visitId);
  return (
    <VisitScreen title={t('vitals.inError.title')}>
      {(visit) => (
        <ChartEntryContent query={vitalsQuery} entryId={entryId}>
          {(entry) => <VitalsErrorForm visit={visit} entry={entry} />}
        </ChartEntryContent>
      )}
    </VisitScreen>
  );
}

function VitalsErrorForm({ visit, entry }: { visit: Schemas['Visit']; entry: VitalsEntry }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const showToast = useToast();
  const markInError = useMarkVitalsInError(entry);
  return (
    <ReasonForm
      submitLabel={t('vitals.inError.submit')}
      confirmation={{
        title: t('vitals.inError.confirmTitle'),
        message: t('vitals.inError.confirmMessage'),
        confirmLabel: t('vitals.inError.submit'),
        cancelLabel: t('common.cancel'),
      }}
      onSubmit={markInError.mutateAsync}
      onSuccess={() => {
        showToast(t('vitals.inError.done', { name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <VitalsEntryCard entry={entry} now={now} />
      <AppText color="textSecondary">{t('vitals.inError.explanation')}</AppText>
    </ReasonForm>
  );
}
