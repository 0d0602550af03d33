import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';

import { useCancelAdmission } from '../services/visitStatus';

export function CancelAdmissionScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('corrections.cancel.title')}>
      {(visit) => <CancelAdmissionForm visit={visit} />}
    </VisitScreen>
  );
}

function CancelAdmissionForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const cancelAdmission = useCancelAdmission(visit.id);
  const { name } = visit.patient;
  return (
    <ReasonForm
      submitLabel={t('corrections.cancel.title')}
      confirmation={{
        title: t('corrections.cancel.confirmTitle', { name }),
        message: t('corrections.cancel.confirmMessage'),
        confirmLabel: t('corrections.cancel.title'),
        cancelLabel: t('corrections.cancel.keep'),
      }}
      onSubmit={cancelAdmission.mutateAsync}
      onSuccess={() => {
        showToast(t('corrections.cancel.done', { name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <Notice tone="warning" message={t('corrections.cancel.notice')} />
    </ReasonForm>
  );
}
