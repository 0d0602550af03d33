import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

import { CLEARED_FILTERS, hasClearableFilter, type WardListFilters } from '../services/filters';

interface EmptyWardListProps {
  filters: WardListFilters;
  onChange: (changes: WardListFilters) => void;
}

export function EmptyWardList({ filters, onChange }: EmptyWardListProps) {
  const { t } = useTranslation();
  if (hasClearableFilter(filters)) {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('wardList.noMatch.title')}
        message={t('wardList.noMatch.message')}
      >
        <Button label={t('wardList.noMatch.action')} onPress={() => onChange(CLEARED_FILTERS)} />
      </EmptyState>
    );
  }
  const isFacilityEmpty = !filters.ward_id && !filters.ward_kind;
  return (
    <EmptyState
      icon={Users}
      title={t(isFacilityEmpty ? 'wardList.empty.facilityTitle' : 'wardList.empty.wardTitle')}
      message={t('wardList.empty.message')}
    >
      <Button
        variant="accent"
        icon={UserPlus}
        label={t('dashboard.admitPatient')}
        onPress={() => router.push('/find-patient')}
      />
    </EmptyState>
  );
}
