import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { Notice, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { goBack } from '@/shared/navigation';

import { OtCaseFormScreen } from '../components/OtCaseFormScreen';
import { useCancelOtCase, type OtCase } from '../services/otCases';

export function CancelOtCaseScreen() {
  const { t } = useTranslation();
  return (
    <OtCaseFormScreen title={t('ot.cancel.title')}>
      {(otCase) => <CancellationForm otCase={otCase} />}
    </OtCaseFormScreen>
  );
}

function CancellationForm({ otCase }: { otCase: OtCase }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const cancelCase = useCancelOtCase(otCase.id);
  const { name } = otCase.visit.patient;
  return (
    <ReasonForm
      submitLabel={t('ot.cancel.submit')}
      confirmation={{
        title: t('ot.cancel.confirmTitle', { name }),
        message: t('ot.cancel.confirmMessage'),
        confirmLabel: t('ot.cancel.title'),
        cancelLabel: t('ot.cancel.keep'),
      }}
      onSubmit={cancelCase.mutateAsync}
      onSuccess={() => {
        showToast(t('ot.cancel.done', { name }));
        goBack();
      }}
    >
      <PatientBanner visit={otCase.visit} />
      {!!otCase.started_at && <Notice tone="warning" message={t('ot.cancel.started')} />}
    </ReasonForm>
  );
}
