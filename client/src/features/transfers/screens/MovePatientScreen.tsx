import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Form, TextField } from '@/components/form';
import { useToast } from '@/components/ui';
import { BedField } from '@/features/admissions/components/BedField';
import { useActiveBed } from '@/features/beds/services/beds';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';

import { useRequestTransfer } from '../services/transfers';

const moveSchema = z.object({ bed_id: requiredText, reason: requiredText });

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
  const form = useForm({
    resolver: zodResolver(moveSchema),
    defaultValues: { bed_id: '', reason: '' },
  });
  const chosenBed = useActiveBed(useWatch({ control: form.control, name: 'bed_id' }));

  function movePatient(values: z.output<typeof moveSchema>) {
    return requestTransfer.mutateAsync({
      ...values,
      visit_id: visit.id,
      target_kind: chosenBed?.ward_kind === 'ventilator' ? 'ventilator' : 'icu',
      urgency: 'urgent',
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
      <BedField
        form={form}
        name="bed_id"
        filterWard={(ward) => ward.ward_type.kind !== 'general'}
      />
      <TextField form={form} name="reason" label={t('common.reason')} multiline />
    </Form>
  );
}
