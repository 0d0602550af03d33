import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form, SwitchField, TextField } from '@/components/form';
import { ListGroup, Section, useToast } from '@/components/ui';
import { PatientBanner } from '@/features/visits/components/PatientBanner';
import { VisitScreen } from '@/features/visits/components/VisitScreen';
import type { Schemas } from '@/shared/api/types';
import { goBack } from '@/shared/navigation';
import { usePermission } from '@/shared/session/FacilityContext';

import { useUpdateClinicalDetails } from '../services/clinicalDetails';

interface ClinicalDetailsValues {
  diagnosis: string;
  is_mlc: boolean;
  is_spo2_scale_2: boolean;
  is_news2_excluded: boolean;
}

export function ClinicalDetailsScreen() {
  const { t } = useTranslation();
  return (
    <VisitScreen title={t('chart.actions.names.clinicalDetails')}>
      {(visit) => <ClinicalDetailsForm visit={visit} />}
    </VisitScreen>
  );
}

function ClinicalDetailsForm({ visit }: { visit: Schemas['Visit'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const canSupervise = usePermission('supervise_chart');
  const updateDetails = useUpdateClinicalDetails(visit);
  const form = useForm<ClinicalDetailsValues>({
    defaultValues: {
      diagnosis: visit.diagnosis,
      is_mlc: visit.is_mlc,
      is_spo2_scale_2: visit.spo2_scale === 2,
      is_news2_excluded: visit.is_news2_excluded,
    },
  });

  function saveDetails({ is_spo2_scale_2, ...values }: ClinicalDetailsValues) {
    return updateDetails.mutateAsync({ ...values, spo2_scale: is_spo2_scale_2 ? 2 : 1 });
  }

  return (
    <Form
      form={form}
      submitLabel={t('chart.details.submit')}
      onSubmit={saveDetails}
      onSuccess={() => {
        showToast(t('chart.details.done', { name: visit.patient.name }));
        goBack();
      }}
    >
      <PatientBanner visit={visit} />
      <TextField form={form} name="diagnosis" label={t('chart.details.diagnosis')} multiline />
      <ListGroup>
        <SwitchField
          form={form}
          name="is_mlc"
          label={t('admissions.complaint.mlc')}
          hint={t('admissions.complaint.mlcHint')}
        />
      </ListGroup>
      {canSupervise && (
        <Section title={t('chart.details.news2')}>
          <ListGroup>
            <SwitchField
              form={form}
              name="is_spo2_scale_2"
              label={t('chart.details.spo2Scale2')}
              hint={t('chart.details.spo2Scale2Hint')}
            />
            <SwitchField
              form={form}
              name="is_news2_excluded"
              label={t('chart.details.excluded')}
              hint={t('chart.details.excludedHint')}
            />
          </ListGroup>
        </Section>
      )}
    </Form>
  );
}
