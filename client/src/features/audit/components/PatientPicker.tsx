import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, PagedList, QueryContent, SearchInput } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { PatientCard } from '@/features/patients/components/PatientCard';
import { SearchMessage } from '@/features/patients/components/SearchMessage';
import { usePatientSearch } from '@/features/patients/services/patients';
import type { Schemas } from '@/shared/api/types';

interface PatientPickerProps {
  onSelect: (patient: Schemas['Patient']) => void;
}

export function PatientPicker({ onSelect }: PatientPickerProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <Column style={styles.search}>
        <SearchInput
          autoFocus
          label={t('audit.patientSearch')}
          placeholder={t('audit.patientSearch')}
          onSearch={(text) => setSearchText(text.trim())}
        />
      </Column>
      {searchText ? (
        <PatientResults searchText={searchText} onSelect={onSelect} />
      ) : (
        <SearchMessage
          icon={UserSearch}
          title={t('audit.patientSearchTitle')}
          message={t('audit.patientSearchMessage')}
        />
      )}
    </>
  );
}

function PatientResults({ searchText, onSelect }: PatientPickerProps & { searchText: string }) {
  const { t } = useTranslation();
  const hasDigit = /[0-9०-९]/.test(searchText);
  const query = usePatientSearch({ mode: hasDigit ? 'patient_id' : 'name', query: searchText });
  if (query.data?.length === 0) {
    return (
      <SearchMessage
        icon={SearchX}
        title={t('audit.noPatientTitle')}
        message={t('audit.noPatientMessage')}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {(patients) => (
        <PagedList
          query={query}
          data={patients}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PatientCard patient={item} onPress={() => onSelect(item)} />}
          keyboardDismissMode="on-drag"
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
