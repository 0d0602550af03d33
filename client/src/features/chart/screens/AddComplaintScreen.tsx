import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField, Form, TextField } from '@/components/form';
import { useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { requiredText } from '@/shared/forms/schemas';
import { goBack } from '@/shared/navigation';
import { useServerNow } from '@/shared/serverClock';

import { useAddComplaint } from '../services/complaints';

const complaintSchema = z.object({ text: requiredText, onset: z.string().nullable() });

export function AddComplaintScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('chart.actions.names.addComplaint')}>
      {(visit) => <ComplaintForm visit={visit} />}
    </VisitScreen>
  );
}

function ComplaintForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const showToast = useToast();
  const addComplaint = useAddComplaint(visit.id);
  const form = useForm({
    resolver: zodResolver(complaintSchema),
    defaultValues: { text: '', onset: null },
  });
  return (
    <Form
      form={form}
      submitLabel={t('chart.complaints.submit')}
      onSubmit={addComplaint.mutateAsync}
      onSuccess={() => {
        showToast(t('chart.complaints.done', { name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <TextField
        form={form}
        name="text"
        label={t('chart.complaints.text')}
        placeholder={t('chart.complaints.placeholder')}
        multiline
      />
      <DateTimeField
        form={form}
        name="onset"
        mode="date"
        label={t('chart.complaints.onset')}
        placeholder={t('chart.complaints.unknownOnset')}
        maximumDate={now}
      />
    </Form>
  );
}
