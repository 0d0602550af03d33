import { router, useLocalSearchParams } from 'expo-router';
import BedIcon from 'lucide-react-native/icons/bed';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryContent, Screen } from '@/components/ui';
import { usePatient } from '@/features/patients/services/patients';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';

import { AdmitForm } from '../components/AdmitForm';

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
        {({ active_visit, is_deceased }) => {
          if (active_visit) {
            return <AlreadyAdmitted visit={active_visit} />;
          }
          if (is_deceased) {
            return (
              <EmptyState
                icon={UserX}
                title={t('admissions.admit.deceasedTitle')}
                message={t('errorCodes.patient_deceased')}
              />
            );
          }
          return <AdmitForm key={patientId} patientId={patientId} initialBedId={bedId} />;
        }}
      </QueryContent>
    </Screen>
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
