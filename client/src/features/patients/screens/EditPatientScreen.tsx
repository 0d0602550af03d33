import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, useToast } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';
import { joinDetails } from '@/shared/formatting/text';
import { goBack } from '@/shared/navigation';

import { PatientForm } from '../components/PatientForm';
import { buildPatientBody, buildStoredValues } from '../services/patientForm';
import { useUncachedPatient, useUpdatePatient } from '../services/patients';

export function EditPatientScreen() {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patientQuery = useUncachedPatient(patientId);
  return (
    <Screen
      title={t('patients.edit.title')}
      subtitle={patientQuery.data && describePatient(patientQuery.data)}
    >
      <QueryContent query={patientQuery}>
        {(patient) => <EditPatientForm patient={patient} />}
      </QueryContent>
    </Screen>
  );
}

function describePatient(patient: Schemas['Patient']): string {
  return joinDetails(patient.name, formatPatientIdentity(patient), patient.active_visit?.bed_label);
}

function EditPatientForm({ patient }: { patient: Schemas['Patient'] }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const storedValues = buildStoredValues(patient);
  const updatePatient = useUpdatePatient(patient.id, buildPatientBody(storedValues));
  return (
    <PatientForm
      defaultValues={storedValues}
      submitLabel={t('patients.edit.submit')}
      onSave={updatePatient.mutateAsync}
      onSaved={({ name }) => {
        showToast(t('patients.edit.done', { name }));
        goBack();
      }}
    />
  );
}
