import { useTranslation } from 'react-i18next';

import { Chip, ChipBar, MenuChip } from '@/components/ui';
import { useStaff } from '@/features/staff/services/staff';
import type { Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

import {
  buildStatusFilters,
  getStatusChoice,
  STATUS_CHOICES,
  WARD_KINDS,
  type WardListFilters,
} from '../services/filters';

interface FilterBarProps {
  wards: Schemas['Ward'][];
  filters: WardListFilters;
  overdueCount: number;
  onChange: (changes: WardListFilters) => void;
}

export function FilterBar({ wards, filters, overdueCount, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const canReadChart = usePermission('read_chart');
  // The roles that write charts are those that can be on a care team.
  const canWriteChart = usePermission('write_chart');
  const { data: staff = [] } = useStaff();
  const doctors = staff.filter(({ active, is_treating_doctor }) => active && is_treating_doctor);
  // With one ward of a kind, the kind's entry would repeat that ward's.
  const wardKinds = WARD_KINDS.filter(
    (kind) =>
      kind === filters.ward_kind ||
      wards.filter(({ ward_type }) => ward_type.kind === kind).length > 1,
  );

  function selectWardOrKind(value: string | undefined) {
    const kind = wardKinds.find((wardKind) => wardKind === value);
    onChange({ ward_kind: kind, ward_id: kind ? undefined : value });
  }

  function getToggleProps(name: 'vitals_overdue' | 'my_patients' | 'abnormal') {
    return {
      label: t(`wardList.filters.${name}`),
      isSelected: filters[name],
      onPress: () => onChange({ [name]: !filters[name] }),
    };
  }

  return (
    <ChipBar>
      <MenuChip
        label={t('wardList.filters.ward')}
        clearLabel={t('wardList.filters.allWards')}
        options={[
          ...wardKinds.map((kind) => ({ value: kind, label: t(`wardList.wardKinds.${kind}`) })),
          ...wards.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.ward_id ?? filters.ward_kind}
        onChange={selectWardOrKind}
      />
      <Chip
        {...getToggleProps('vitals_overdue')}
        label={t('wardList.filters.overdueCount', { count: overdueCount })}
      />
      <MenuChip
        label={t('wardList.filters.doctor')}
        clearLabel={t('wardList.filters.allDoctors')}
        options={doctors.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.doctor_id}
        onChange={(doctorId) => onChange({ doctor_id: doctorId })}
      />
      <MenuChip
        label={t('wardList.filters.status')}
        clearLabel={t('wardList.statuses.active')}
        options={STATUS_CHOICES.map((value) => ({ value, label: t(`wardList.statuses.${value}`) }))}
        value={getStatusChoice(filters)}
        onChange={(choice) => onChange(buildStatusFilters(choice))}
      />
      {canWriteChart && <Chip {...getToggleProps('my_patients')} />}
      {canReadChart && <Chip {...getToggleProps('abnormal')} />}
    </ChipBar>
  );
}
