import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Notice, PagedList, QueryContent, ScreenBody } from '@/components/ui';
import { getErrorMessage, hasErrorCode } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';

import { usePatientSearch, type PatientSearch } from '../services/patients';
import { usePatientRoutes } from '../services/routes';
import { PatientCard } from './PatientCard';
import { SearchMessage } from './SearchMessage';

export function SearchResults({ search }: { search: PatientSearch }) {
  const { t } = useTranslation();
  const searchQuery = usePatientSearch(search);

  if (hasErrorCode(searchQuery.error, 'validation_error')) {
    return (
      <ScreenBody>
        <Notice tone="danger" message={getErrorMessage(searchQuery.error)} />
      </ScreenBody>
    );
  }
  if (searchQuery.data?.length === 0) {
    return (
      <SearchMessage
        icon={SearchX}
        title={t('patients.find.noMatchTitle')}
        message={t('patients.find.noMatchMessage', { query: search.query })}
      />
    );
  }
  return (
    <QueryContent query={searchQuery}>
      {(patients) => (
        <PagedList
          query={searchQuery}
          data={patients}
          keyExtractor={(patient) => patient.id}
          renderItem={({ item }) => <SearchResult patient={item} />}
          keyboardDismissMode="on-drag"
        />
      )}
    </QueryContent>
  );
}

function SearchResult({ patient }: { patient: Schemas['Patient'] }) {
  const { t } = useTranslation();
  const { getAdmitRoute, getPatientRoute } = usePatientRoutes();
  const isAdmissible = !patient.active_visit && !patient.is_deceased;

  function openAdmitSheet() {
    Keyboard.dismiss();
    router.push(getAdmitRoute(patient.id));
  }

  return (
    <PatientCard
      patient={patient}
      onPress={() => router.push(getPatientRoute(patient))}
      action={isAdmissible && <Button label={t('patients.find.admit')} onPress={openAdmitSheet} />}
    />
  );
}
