import { router, useLocalSearchParams } from 'expo-router';
import BedIcon from 'lucide-react-native/icons/bed';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryContent, Screen } from '@/components/ui';
import { usePatient } from '@/features/patients/services/patients';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';

import { AdmitForm } from '../components/AdmitForm';
import { useAdmitPatient } from '../services/admissions';

export function AdmitScreen() {
  const { t } = useTranslation();
  const { patientId, bedId } = useLocalSearchParams<{ patientId: string; bedId?: string }>();
  const patientQuery = usePatient(patientId);
  const patient = patientQuery.data;
  return (
    <Screen
      title={
        patient ? t('admissions.admit.title', { name: patient.name }) : t('patients.record.admit')
      }
      subtitle={patient && formatPatientIdentity(patient)}
    >
      <QueryContent query={patientQuery}>
        {(loadedPatient) => <AdmitContent key={patientId} patient={loadedPatient} bedId={bedId} />}
      </QueryContent>
    </Screen>
  );
}

function AdmitContent({ patient, bedId }: { patient: Schemas['Patient']; bedId?: string }) {
  const { t } = useTranslation();
  const admitPatient = useAdmitPatient();
  const visit = patient.active_visit;

  if (visit && visit.id !== admitPatient.id) {
    return <AlreadyAdmitted visit={visit} />;
  }
  if (patient.is_deceased) {
    return (
      <EmptyState
        icon={UserX}
        title={t('admissions.admit.deceasedTitle')}
        message={t('errorCodes.patient_deceased')}
      />
    );
  }
  return (
    <AdmitForm
      patient={patient}
      storedVisit={visit}
      initialBedId={bedId}
      admitPatient={admitPatient}
    />
  );
}

function AlreadyAdmitted({ visit }: { visit: Schemas['PatientVisit'] }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={BedIcon}
      tone="info"
      title={t('admissions.admit.alreadyAdmittedTitle')}
      message={t('admissions.admit.alreadyAdmittedMessage', {
        bed: visit.bed_label,
        ward: visit.ward_name,
      })}
    >
      <Button
        variant="primary"
        label={t('patients.record.openVisit')}
        onPress={() => router.replace(`/visits/${visit.id}`)}
      />
    </EmptyState>
  );
}
