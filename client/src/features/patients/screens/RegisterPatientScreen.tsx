import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, useToast } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';

import { PatientForm } from '../components/PatientForm';
import { buildPrefilledValues, type PatientPrefill } from '../services/patientForm';
import { useRegisterPatient } from '../services/patients';
import { usePatientRoutes } from '../services/routes';

export function RegisterPatientScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const prefill = useLocalSearchParams<PatientPrefill>();
  const { getAdmitRoute, getRecordRoute } = usePatientRoutes();
  const registerPatient = useRegisterPatient();
  return (
    <Screen title={t('patients.register.title')}>
      <PatientForm
        defaultValues={buildPrefilledValues(prefill)}
        submitLabel={t('patients.register.submit')}
        patientIdHint={t('patients.register.patientIdHint')}
        onSave={registerPatient.mutateAsync}
        onSaved={(patient) => {
          showToast(t('patients.register.done', { name: patient.name }));
          router.replace(getAdmitRoute(patient.id));
        }}
        onIdentifierConflict={(conflict) => {
          showToast(getErrorMessage(conflict), 'error');
          // The form stays in the stack, in case the identifier was mistyped.
          router.push(getRecordRoute(String(conflict.params.patient_id)));
        }}
      />
    </Screen>
  );
}
