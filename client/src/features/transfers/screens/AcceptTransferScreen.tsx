import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form } from '@/components/form';
import { useToast } from '@/components/ui';
import { BedField } from '@/features/admissions/components/BedField';
import { useActiveBed } from '@/features/beds/services/beds';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { PendingTransferScreen } from '../components/PendingTransferScreen';
import { useAcceptTransfer, type Transfer } from '../services/transfers';

const acceptanceSchema = z.object({ bed_id: requiredText });

export function AcceptTransferScreen() {
  const { t } = useTranslation();
  return (
    <PendingTransferScreen title={t('transfers.accept.title')}>
      {(transfer) => <AcceptTransferForm transfer={transfer} />}
    </PendingTransferScreen>
  );
}

function AcceptTransferForm({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const acceptTransfer = useAcceptTransfer(transfer.id);
  const form = useForm({ resolver: zodResolver(acceptanceSchema), defaultValues: { bed_id: '' } });
  const chosenBed = useActiveBed(useWatch({ control: form.control, name: 'bed_id' }));

  function isTargetWard(ward: Schemas['Ward']): boolean {
    return transfer.target_ward_id
      ? ward.id === transfer.target_ward_id
      : ward.ward_type.kind === transfer.target_kind;
  }

  return (
    <Form
      form={form}
      submitLabel={
        chosenBed
          ? t('transfers.move.submit', { bed: chosenBed.label })
          : t('transfers.move.submitWithoutBed')
      }
      onSubmit={acceptTransfer.mutateAsync}
      onSuccess={({ patient, target_bed_label }) => {
        showToast(t('transfers.done.moved', { name: patient.name, bed: target_bed_label }));
        goBack();
      }}
    >
      <PatientBanner visit={{ patient: transfer.patient, bed_label: transfer.from_bed_label }} />
      <BedField form={form} name="bed_id" filterWard={isTargetWard} />
    </Form>
  );
}
