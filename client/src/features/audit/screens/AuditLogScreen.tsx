import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipBar, Column, MenuChip, Screen } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { DateRangeFields } from '@/features/reports/components/DateRangeFields';
import { getPresetRange } from '@/features/reports/services/dateRange';
import { useStaff } from '@/features/staff/services/staff';
import { useServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';

import { AuditEventList } from '../components/AuditEventList';
import { PatientPicker } from '../components/PatientPicker';
import type { AuditFilters } from '../services/auditEvents';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  const now = useServerNow();
  const { data: staff = [] } = useStaff();
  const [filters, setFilters] = useState<AuditFilters>({});
  const [isPickingPatient, setIsPickingPatient] = useState(false);
  const { actorId, patient, dateRange } = filters;
  const isPatientChipSelected = isPickingPatient || !!patient;

  function togglePatientFilter() {
    setIsPickingPatient(!isPatientChipSelected);
    setFilters({ ...filters, patient: undefined });
  }

  function toggleDateFilter() {
    setFilters({ ...filters, dateRange: dateRange ? undefined : getPresetRange('today', now) });
  }

  return (
    <Screen title={t('audit.title')} subtitle={facility.name}>
      <ChipBar>
        <MenuChip
          label={t('audit.person')}
          clearLabel={t('audit.everyone')}
          options={staff.map(({ id, name }) => ({ value: id, label: name }))}
          value={actorId}
          onChange={(selectedId) => setFilters({ ...filters, actorId: selectedId })}
        />
        <Chip
          label={patient?.name ?? t('audit.patient')}
          isSelected={isPatientChipSelected}
          icon={Search}
          trailingIcon={isPatientChipSelected ? X : undefined}
          onPress={togglePatientFilter}
        />
        <Chip
          label={t('audit.dates')}
          isSelected={!!dateRange}
          icon={Calendar}
          trailingIcon={dateRange ? X : undefined}
          onPress={toggleDateFilter}
        />
      </ChipBar>
      {dateRange && !isPickingPatient && (
        <Column style={styles.dates}>
          <DateRangeFields
            range={dateRange}
            maximumDate={now}
            onChange={(range) => setFilters({ ...filters, dateRange: range })}
          />
        </Column>
      )}
      {isPickingPatient ? (
        <PatientPicker
          onSelect={(selectedPatient) => {
            setIsPickingPatient(false);
            setFilters({ ...filters, patient: selectedPatient });
          }}
        />
      ) : (
        // The key resets the scroll position when a filter changes.
        <AuditEventList
          key={JSON.stringify(filters)}
          filters={filters}
          onClearFilters={() => setFilters({})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
