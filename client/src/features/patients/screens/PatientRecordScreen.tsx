import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  IconButton,
  PagedList,
  QueryContent,
  Screen,
  ScreenFooter,
  Section,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { formatPatientIdentity } from '@/shared/formatting/patient';

import { PatientDetails } from '../components/PatientDetails';
import { VisitCard } from '../components/VisitCard';
import { usePatient, usePatientVisits } from '../services/patients';
import { usePatientRoutes } from '../services/routes';

export function PatientRecordScreen() {
  const { t } = useTranslation();
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const patientQuery = usePatient(patientId);
  const visitsQuery = usePatientVisits(patientId);
  return (
    <Screen
      title={patientQuery.data?.name ?? t('patients.record.title')}
      subtitle={patientQuery.data && formatPatientIdentity(patientQuery.data)}
      actions={
        patientQuery.data && (
          <IconButton
            icon={Pencil}
            label={t('patients.edit.title')}
            onPress={() => router.push(`/patient/${patientId}/edit`)}
          />
        )
      }
    >
      <QueryContent query={patientQuery}>
        {(patient) => (
          <>
            <PagedList
              query={visitsQuery}
              data={visitsQuery.data}
              keyExtractor={(visit) => visit.id}
              renderItem={({ item }) => <VisitCard visit={item} />}
              onRefresh={() => Promise.all([patientQuery.refetch(), visitsQuery.refetch()])}
              ListHeaderComponent={
                <Column gap="lg" style={styles.listHeader}>
                  <PatientDetails patient={patient} />
                  <Section title={t('patients.record.visits')} />
                </Column>
              }
              ListEmptyComponent={
                <QueryContent isInline query={visitsQuery}>
                  {() => <AppText color="textSecondary">{t('patients.record.noVisits')}</AppText>}
                </QueryContent>
              }
            />
            <RecordFooter patient={patient} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function RecordFooter({ patient }: { patient: Schemas['Patient'] }) {
  const { t } = useTranslation();
  const { getAdmitRoute, getPatientRoute } = usePatientRoutes();
  if (patient.is_deceased) {
    return null;
  }
  return (
    <ScreenFooter>
      {patient.active_visit ? (
        <Button
          variant="primary"
          icon={ClipboardList}
          label={t('patients.record.openVisit')}
          onPress={() => router.push(getPatientRoute(patient))}
        />
      ) : (
        <Button
          variant="accent"
          icon={UserPlus}
          label={t('patients.record.admit')}
          onPress={() => router.push(getAdmitRoute(patient.id))}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.sm },
});
