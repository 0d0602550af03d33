import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/components/form';
import { useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { goBack } from '@/shared/navigation';

import { PendingTransferScreen } from '../components/PendingTransferScreen';
import { useRejectTransfer, type Transfer } from '../services/transfers';

export function RejectTransferScreen() {
  const { t } = useTranslation();
  return (
    <PendingTransferScreen title={t('transfers.reject.title')}>
      {(transfer) => <RejectTransferForm transfer={transfer} />}
    </PendingTransferScreen>
  );
}

function RejectTransferForm({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const rejectTransfer = useRejectTransfer(transfer.id);
  return (
    <ReasonForm
      submitLabel={t('transfers.reject.title')}
      onSubmit={rejectTransfer.mutateAsync}
      onSuccess={({ patient }) => {
        showToast(t('transfers.done.rejected', { name: patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={{ patient: transfer.patient, bed_label: transfer.from_bed_label }} />
    </ReasonForm>
  );
}
