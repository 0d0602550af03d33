import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, useToast } from '@/components/ui';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { useListedVisit } from '@/features/offline/services/useListedVisit';
import { useVisit } from '@/features/visits/services/visit';
import { joinDetails } from '@/shared/formatting/text';
import { goBack } from '@/shared/navigation';

import { VitalsForm } from '../components/VitalsForm';

export function AddVitalsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueEntry = useEnqueueEntry();
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const { data: header, error, refetch } = useVisit(visitId);
  const listedVisit = useListedVisit(visitId);
  const loadedVisit = header ?? listedVisit;
  return (
    <Screen
      title={
        loadedVisit
          ? joinDetails(loadedVisit.bed_label, loadedVisit.patient.name)
          : t('vitals.add.title')
      }
      subtitle={loadedVisit && t('vitals.add.title')}
    >
      <QueryContent query={{ data: loadedVisit, error, refetch }}>
        {(visit) => (
          <VitalsForm
            visit={visit}
            submitLabel={t('vitals.add.submit')}
            onSubmit={(body, draftId) => enqueueEntry({ kind: 'vitals', visit, body }, draftId)}
            onSuccess={() => {
              showToast(t('vitals.add.done', { name: visit.patient.name }));
              goBack();
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
