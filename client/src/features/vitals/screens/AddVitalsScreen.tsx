import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useEnqueueEntry } from '@/features/offline/services/useEnqueueEntry';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import { goBack } from '@/shared/navigation';

import { VitalsForm } from '../components/VitalsForm';

export function AddVitalsScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const enqueueEntry = useEnqueueEntry();
  return (
    <VisitScreen title={t('vitals.add.title')}>
      {(visit) => (
        <VitalsForm
          visit={visit}
          submitLabel={t('vitals.add.submit')}
          onSubmit={(body) => enqueueEntry({ kind: 'vitals', visit, body })}
          onSuccess={() => {
            showToast(t('vitals.add.done', { name: visit.patient.name }));
            goBack();
          }}
        />
      )}
    </VisitScreen>
  );
}
