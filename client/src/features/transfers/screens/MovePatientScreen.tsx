import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { useToast } from '@/components/ui';
import { useWards } from '@/features/beds/services/wards';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { BedField } from '../components/BedField';
import { bedSchema } from '../services/bedSchema';
import { useRequestTransfer } from '../services/transfers';

const moveSchema = z.object({ bed: bedSchema, reason: requiredText });

export function MovePatientScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('transfers.move.title')}>
      {(visit) => <MovePatientForm visit={visit} />}
    </VisitScreen>
  );
}

function MovePatientForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestTransfer = useRequestTransfer();
  const { data: wards } = useWards();
  const form = useForm({ resolver: zodResolver(moveSchema), defaultValues: { reason: '' } });
  const chosenBed = useWatch({ control: form.control, name: 'bed' });

  function movePatient({ bed, reason }: z.output<typeof moveSchema>) {
    const wardKind = wards?.find((ward) => ward.id === bed.ward_id)?.ward_type.kind;
    return requestTransfer.mutateAsync({
      visit_id: visit.id,
      target_kind: wardKind === 'ventilator' ? 'ventilator' : 'icu',
      urgency: 'urgent',
      bed_id: bed.id,
      reason,
    });
  }

  return (
    <Form
      form={form}
      submitLabel={
        chosenBed
          ? t('transfers.move.submit', { bed: chosenBed.label })
          : t('transfers.move.submitWithoutBed')
      }
      onSubmit={movePatient}
      onSuccess={({ patient, target_bed_label }) => {
        showToast(t('transfers.done.moved', { name: patient.name, bed: target_bed_label }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <BedField form={form} name="bed" filterWard={(ward) => ward.ward_type.kind !== 'general'} />
      <TextField form={form} name="reason" label={t('common.reason')} />
    </Form>
  );
}
